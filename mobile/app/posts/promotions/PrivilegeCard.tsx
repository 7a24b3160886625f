import { useNavigation } from '@react-navigation/native';
import type { Privilege } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Bone, Card, Row, Stack, Text, VenuePicture } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { scaled } from '../../../src/theme';

const PICTURE_SIZE = 72;

export function PrivilegeCard({ privilege }: { privilege: Privilege }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, bonusRatePct, maxPointsPct } = privilege;
  return (
    <Card padding="m" onPress={() => navigation.navigate('Venue', { venueId: id })}>
      <Row gap="m">
        <VenuePicture venue={privilege} size={PICTURE_SIZE} />
        <Stack gap="xs" grow>
          <Text variant="subheading" lines={2}>
            {name}
          </Text>
          {maxPointsPct > 0 && (
            <Text variant="caption">
              {t('posts.offers.spend', { percent: format.percent(maxPointsPct) })}
            </Text>
          )}
          <Badge
            tone="waiting"
            label={t('discovery.venue.pointsBack', { percent: format.percent(bonusRatePct) })}
          />
        </Stack>
      </Row>
    </Card>
  );
}

export function PrivilegeSkeleton(): ReactElement[] {
  return Array.from({ length: 5 }, (_, index) => (
    <Card key={index} padding="m">
      <Row gap="m">
        <Bone width={scaled(PICTURE_SIZE)} height={scaled(PICTURE_SIZE)} />
        <Stack gap="s" grow>
          <Bone width="55%" height={16} />
          <Bone width="85%" height={12} />
          <Bone round width={88} height={22} />
        </Stack>
      </Row>
    </Card>
  ));
}
