import type { Preorder } from '@samobranka/core/contract/preorders';
import { lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Row, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { VenueLink } from '../../bookings/my-bookings/VenueLink';
import { RatePrompt } from '../../reviews/RatePrompt';
import { ReceiptButton } from './buttons';
import { useRefill } from './useRefill';

const TONES = {
  collected: 'good',
  refunding: 'waiting',
  cancelled: 'neutral',
  refunded: 'neutral',
} as const;

interface PastOrderProps {
  order: Preorder;
  state: 'collected' | 'cancelled' | 'refunded';
}

export function PastOrder({ order, state }: PastOrderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { orderAgain } = useRefill(order);
  const { id, venue, cancelCause } = order;
  const wasPaid = order.number !== null;
  const ending = state === 'cancelled' && wasPaid ? 'refunding' : state;
  const day = format.day(
    state === 'collected' ? order.pickupAt : order.createdAt,
    venue.utcOffsetMinutes,
  );

  return (
    <Card aria-label={`${venue.name}, ${day}`}>
      <Row>
        <VenueLink venue={venue} caption={`${day} · ${formatRoubles(order.total)}`} />
        <Badge tone={TONES[ending]} label={t(`orders.mine.ended.${ending}`)} />
      </Row>
      <Text variant="caption" lines={2}>
        {order.lines.map(lineTitle).join(', ')}
      </Text>
      {cancelCause && cancelCause !== 'guest' && (
        <Text variant="caption" tone="accent">
          {t(`orders.mine.cause.${cancelCause}`, { reason: order.cancelReason })}
        </Text>
      )}
      <Row wrap>
        {wasPaid && <ReceiptButton order={order} />}
        <Button
          variant="secondary"
          compact
          grow
          icon="repeat"
          label={t('orders.mine.again')}
          onPress={orderAgain}
        />
      </Row>
      {state === 'collected' && (
        <RatePrompt visitRef={`preorder:${id}`} venue={venue} review={order.review} />
      )}
    </Card>
  );
}
