import { useNavigation } from '@react-navigation/native';
import { postRoutes } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Illustration, Row, Stack, Text } from '../../../src/components';
import { useRead } from '../../../src/hooks/requests';
import { makeStyles } from '../../../src/theme';

/** It stands before it is counted, so that the list under it does not jump. */
export function PromotionsStrip({ city }: { city: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data } = useRead(postRoutes.offerCounts, { query: { city } }, { keepOffline: true });
  const count = data && data.promotions + data.privileges;
  if (count === 0) return null;

  return (
    <Card
      variant="accent"
      style={styles.strip}
      onPress={() => navigation.navigate('Promotions', { city })}
    >
      <Row gap="m">
        <Illustration name="cake" size={44} />
        <Stack gap="none" grow>
          <Text variant="subheading" tone="onAccent">
            {t('posts.offers.title')}
          </Text>
          <Text variant="caption" tone="onAccent">
            {count ? t('posts.offers.count', { count }) : t('posts.offers.uncounted')}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="onAccent" />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({ strip: { paddingVertical: space.s } }));
