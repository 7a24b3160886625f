import type { VenuePayment } from '@samobranka/core/contract/payments';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconButton, Money, Row, Stack, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';
import { tableTitle } from '../../bills/wording';
import { REFUND_TONES } from '../../checkout/receipt/Receipt';

interface PaymentCardProps {
  payment: VenuePayment;
  onRefund: () => void;
}

export function PaymentCard({ payment, onRefund }: PaymentCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { table, tip, refund } = payment;
  const title = dotted([
    table === null ? t('checkout.preorder') : tableTitle(t, table),
    payment.payerName,
  ]);
  const paidAt = format.dayTime(
    payment.capturedAt ?? payment.createdAt,
    payment.venue.utcOffsetMinutes,
  );

  return (
    <Card aria-label={title}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong" lines={1}>
            {title}
          </Text>
          <Text variant="caption">{paidAt}</Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Money amount={payment.total} decoration={refund ? 'line-through' : undefined} />
          {tip > 0 && (
            <Text variant="caption">{t('reports.withTip', { tip: formatRoubles(tip) })}</Text>
          )}
        </Stack>
        {!refund && (
          <IconButton
            icon="corner-up-left"
            variant="muted"
            label={t('reports.refund.title')}
            onPress={onRefund}
          />
        )}
      </Row>
      {refund && (
        <Row wrap>
          <Badge label={t(`reports.refund.${refund.state}`)} tone={REFUND_TONES[refund.state]} />
          <Text variant="caption">{dotted([payment.refundedByName, refund.reason])}</Text>
        </Row>
      )}
    </Card>
  );
}
