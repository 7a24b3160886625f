import type { Payment } from '@samobranka/core/contract/payments';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Money, Notice, Stack, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { PurchaseLines } from '../PurchaseLines';
import { Sums } from '../Sums';
import { SuccessMark } from './SuccessMark';

export const REFUND_TONES = { pending: 'waiting', succeeded: 'neutral', failed: 'bad' } as const;

export function RefundNotice({ payment }: { payment: Payment }): ReactElement | null {
  const { t } = useTranslation();
  const { refund, total, pointsUsed, capturedAt } = payment;
  if (!refund) return null;

  // A payment that was never captured took no points, and a bank can refuse only the money.
  const count = capturedAt && refund.state !== 'failed' ? pointsUsed : 0;
  const amount = [total > 0 && formatRoubles(total), count > 0 && t('loyalty.points', { count })]
    .filter(Boolean)
    .join(t('checkout.refund.and'));
  return (
    <Notice
      icon="corner-up-left"
      tone={REFUND_TONES[refund.state]}
      title={t(`checkout.refund.${refund.state}`, { amount })}
      text={refund.reason ?? t(`checkout.refund.${refund.cause}`)}
    />
  );
}

interface ReceiptProps {
  payment: Payment;
  isJustPaid: boolean;
}

export function Receipt({ payment, isJustPaid }: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { refund, venue } = payment;
  return (
    <>
      <Card variant="deep" padding="xl">
        <Stack gap="xs" align="center">
          {!refund && <SuccessMark animated={isJustPaid} />}
          <Text variant="subheading" role="heading">
            {t(refund ? 'checkout.wasPaid' : 'checkout.paid')}
          </Text>
          <Money amount={payment.total} variant="title" />
          <Text variant="caption">
            {format.dayTime(payment.capturedAt ?? payment.createdAt, venue.utcOffsetMinutes)}
          </Text>
        </Stack>
      </Card>
      <PurchaseLines purchase={payment} />
      <Sums
        paid
        subtotalLabel={t(`checkout.subtotal.${payment.targetType}`)}
        figures={refund ? { ...payment, pointsEarned: 0 } : payment}
      />
      <Text variant="caption" align="center" selectable>
        {t('checkout.paymentId', { id: payment.id })}
      </Text>
    </>
  );
}
