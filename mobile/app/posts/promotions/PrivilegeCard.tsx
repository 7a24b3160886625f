import { useNavigation } from '@react-navigation/native';
import type { Privilege } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Row, Stack, Text, VenuePicture } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';

export function PrivilegeCard({ privilege }: { privilege: Privilege }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, bonusRatePct, maxPointsPct } = privilege;
  return (
    <Card padding="m" onPress={() => navigation.navigate('Venue', { venueId: id })}>
      <Row gap="m">
        <VenuePicture venue={privilege} size={72} />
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
            label={t('posts.offers.earn', { percent: format.percent(bonusRatePct) })}
          />
        </Stack>
      </Row>
    </Card>
  );
}
