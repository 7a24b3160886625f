import { useNavigation } from '@react-navigation/native';
import type { Preorder } from '@samobranka/core/contract/preorders';
import { lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Row, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';
import { VisitHeading } from '../../bills/VisitHeading';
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
  const navigation = useNavigation();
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
      <VisitHeading
        venue={venue}
        caption={dotted([day, formatRoubles(order.total)])}
        badge={<Badge tone={TONES[ending]} label={t(`orders.mine.ended.${ending}`)} />}
        onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
      />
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
