import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Bone,
  Card,
  Illustration,
  Row,
  Stack,
  Text,
  type IllustrationName,
} from '../../../src/components';

const ILLUSTRATION_SIZE = 40;

interface ShortcutProps {
  screen: 'MenuEditor' | 'StaffReviews' | 'Money' | 'Team';
  illustration: IllustrationName;
  title: string;
  hint: string;
}

function Shortcut({ screen, illustration, title, hint }: ShortcutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.tile} onPress={() => navigation.navigate(screen)}>
      <Illustration name={illustration} size={ILLUSTRATION_SIZE} />
      <Stack gap="none">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption">{hint}</Text>
      </Stack>
    </Card>
  );
}

/** Tiles for the screens that staff open most often. */
export function Shortcuts({ isManager }: { isManager: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="m" align="stretch">
        <Shortcut
          screen="MenuEditor"
          illustration="pancakes"
          title={t('menu.title')}
          hint={t(isManager ? 'manage.hub.menuHint' : 'manage.hub.stopListHint')}
        />
        <Shortcut
          screen="StaffReviews"
          illustration="star"
          title={t('manage.hub.reviews')}
          hint={t('manage.hub.reviewsHint')}
        />
      </Row>
      {isManager && (
        <Row gap="m" align="stretch">
          <Shortcut
            screen="Money"
            illustration="coin"
            title={t('reports.title')}
            hint={t('manage.hub.moneyHint')}
          />
          <Shortcut
            screen="Team"
            illustration="serviceBell"
            title={t('team.title')}
            hint={t('manage.hub.teamHint')}
          />
        </Row>
      )}
    </>
  );
}

export function ShortcutSkeleton(): ReactElement {
  return (
    <Row gap="m">
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} style={styles.tile}>
          <Bone round width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} />
          <Bone width="50%" height={17} />
          <Bone width="85%" />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
