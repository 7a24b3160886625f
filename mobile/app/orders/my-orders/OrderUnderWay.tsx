import { useNavigation } from '@react-navigation/native';
import type { Preorder } from '@samobranka/core/contract/preorders';
import { lineTitle } from '@samobranka/core/rules/line-status';
import { guestCancelStep } from '@samobranka/core/rules/preorders';
import { allows } from '@samobranka/core/rules/steps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Money, Row, StepTrack, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { usePickupWords } from '../usePickupWords';
import { CancelButton, ReceiptButton } from './buttons';
import { useRefill } from './useRefill';

const STEPS = ['paid', 'accepted', 'ready', 'collected'] as const;

interface OrderUnderWayProps {
  order: Preorder;
  state: 'pending_payment' | 'paid' | 'accepted' | 'ready';
}

export function OrderUnderWay({ order, state }: OrderUnderWayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venue, number } = order;
  const zoneNote = useFormat().zoneNote(venue.utcOffsetMinutes);
  const pickupWords = usePickupWords(venue.utcOffsetMinutes);
  const { payAgain } = useRefill(order);
  const isUnpaid = state === 'pending_payment';
  const title = isUnpaid ? venue.name : `${venue.name} · ${t('orders.mine.number', { number })}`;

  return (
    <Card variant={isUnpaid ? 'plain' : 'deep'} padding="l" aria-label={title}>
      <Row align="flex-start">
        <Text variant="caption" grow>
          {title}
        </Text>
        {!isUnpaid && <Text variant="caption">{pickupWords(order.pickupAt)}</Text>}
      </Row>
      <Text variant="headline" role="heading" aria-live="polite">
        {t(`orders.mine.headline.${state}`, { name: order.pickupName })}
      </Text>
      {isUnpaid ? (
        <Text variant="caption" tone="accent">
          {t('orders.mine.unpaidHint')}
        </Text>
      ) : (
        <StepTrack
          steps={STEPS.map((step) => t(`orders.mine.steps.${step}`))}
          current={STEPS.indexOf(state)}
        />
      )}
      <Row gap="m">
        <Text variant="caption" lines={3} grow>
          {order.lines.map(lineTitle).join(', ')}
        </Text>
        <Money amount={order.total} />
      </Row>
      {zoneNote && !isUnpaid && <Text variant="caption">{zoneNote}</Text>}
      {!isUnpaid && (
        <ListRow
          icon="map-pin"
          title={venue.address}
          onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
        />
      )}
      <Row wrap>
        {isUnpaid ? (
          <Button compact grow needsNetwork label={t('orders.mine.pay')} onPress={payAgain} />
        ) : (
          <ReceiptButton order={order} />
        )}
        {allows(guestCancelStep, order.state) && <CancelButton order={order} />}
      </Row>
    </Card>
  );
}
