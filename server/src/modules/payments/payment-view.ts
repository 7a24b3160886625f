import type { Language } from '@samobranka/core/contract/common';
import type { Payment, Purchase } from '@samobranka/core/contract/payments';
import { sum } from '@samobranka/core/rules/money';
import type { PaymentRow, RefundRow } from '../../db/tables/payments';
import { toVenueBrief, type VenueBriefRow } from '../venues/venue-brief';
import { failureMessage } from './failure-messages';

/** All that a payment's reply is made from. */
export interface PaymentRecord {
  payment: PaymentRow;
  venue: VenueBriefRow;
  refund: RefundRow | null;
}

export function toPurchase(
  { table, lines, subtotal }: Pick<PaymentRow, 'table' | 'lines' | 'subtotal'>,
  venue: VenueBriefRow,
  at: Date,
): Purchase {
  const adjustment = subtotal - sum(lines.map((line) => line.amount));
  return { venue: toVenueBrief(venue, at), table, lines, adjustment, subtotal };
}

export function toPayment({ payment, venue, refund }: PaymentRecord, language: Language): Payment {
  const { state, confirmationUrl, failureReason } = payment;
  return {
    ...toPurchase(payment, venue, payment.createdAt),
    id: payment.id,
    userId: payment.userId,
    venueId: payment.venueId,
    targetType: payment.targetType,
    targetId: payment.targetId,
    state,
    method: payment.method,
    amount: payment.amount,
    pointsUsed: payment.pointsUsed,
    tip: payment.tip,
    total: payment.amount + payment.tip,
    pointsEarned: state === 'failed' ? 0 : payment.pointsEarned,
    providerRef: payment.providerRef,
    ...(state === 'created' && confirmationUrl && { confirmationUrl }),
    ...(failureReason && {
      failureReason,
      failureMessage: failureMessage(failureReason, language),
    }),
    refund: refund && {
      state: refund.state,
      cause: refund.cause,
      reason: refund.reason,
      createdAt: refund.createdAt.toISOString(),
    },
    createdAt: payment.createdAt.toISOString(),
    expiresAt: payment.expiresAt.toISOString(),
    capturedAt: payment.capturedAt?.toISOString() ?? null,
  };
}
