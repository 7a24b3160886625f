import type { PreorderTarget } from '@samobranka/core/contract/preorders';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Icon, Row, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';

export function PickupRow({
  order,
  venue,
}: {
  order: PreorderTarget;
  venue: VenueBrief;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickupAt, pickupName: name } = order;
  const when = pickupAt
    ? format.dayTime(pickupAt, venue.utcOffsetMinutes)
    : t('orders.pickup.soonest');
  return (
    <>
      <Divider />
      <Row>
        <Icon name="clock" size={14} tone="quiet" />
        <Text variant="caption" grow>
          {name ? t('orders.pickup.under', { when, name }) : when}
        </Text>
      </Row>
    </>
  );
}
