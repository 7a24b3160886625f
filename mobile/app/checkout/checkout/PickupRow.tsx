import type { PreorderTarget } from '@samobranka/core/contract/preorders';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import { readyAt, soonestPickup } from '@samobranka/core/rules/preorders';
import { SECOND } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Icon, Notice, Row, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import { useMenu } from '../../orders/menu/useMenu';
import { usePickupWords } from '../../orders/usePickupWords';

interface PickupRowProps {
  order: PreorderTarget;
  venue: VenueBrief;
}

export function PickupRow({ order, venue }: PickupRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pickupWords = usePickupWords(venue.utcOffsetMinutes);
  const kitchen = useMenu(venue.id).data?.venue;
  const { pickupAt, pickupName: name } = order;

  // Near closing time, "as soon as possible" can turn into tomorrow while this screen is open.
  const now = useNow(SECOND);
  const soonest = kitchen && !pickupAt ? soonestPickup(kitchen, now) : null;
  const waitsForOpening = kitchen && soonest && soonest > readyAt(kitchen, now);
  const promised = soonest
    ? t('orders.pickup.readyBy', { when: pickupWords(soonest) })
    : t('orders.pickup.soonest');
  const when = pickupAt ? format.dayTime(pickupAt, venue.utcOffsetMinutes) : promised;
  const words = name ? t('orders.pickup.under', { when, name }) : when;

  if (waitsForOpening)
    return <Notice icon="clock" title={t('orders.pickup.onceOpen')} text={words} />;
  return (
    <>
      <Divider />
      <Row>
        <Icon name="clock" size={14} tone="quiet" />
        <Text variant="caption" grow>
          {words}
        </Text>
      </Row>
    </>
  );
}
