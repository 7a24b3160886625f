import type { Transaction } from '../../db/connection';
import { refunds, type RefundRow } from '../../db/tables/payments';
import { enqueue, jobName } from '../../jobs/job';
import { signal } from '../../live/signal';
import { reversePoints } from '../loyalty/points';
import { lockPayment } from './store-payment';

export const SEND_REFUND = jobName<{ refundId: string }>('send-refund');

type RefundRequest = Pick<typeof refunds.$inferInsert, 'paymentId' | 'cause' | 'reason' | 'madeBy'>;

/**
 * Reverses a payment's points now, and queues the return of its whole card charge. Resolves to
 * nothing when that was already asked for. The caller holds the target's lock.
 */
export async function requestRefund(
  tx: Transaction,
  request: RefundRequest,
  now: Date,
): Promise<RefundRow | undefined> {
  const payment = await lockPayment(tx, request.paymentId);
  const [refund] = await tx
    .insert(refunds)
    .values({
      ...request,
      venueId: payment.venueId,
      amount: payment.amount + payment.tip,
      state: 'pending',
      checkAt: now,
      createdAt: now,
    })
    .onConflictDoNothing({ target: refunds.paymentId })
    .returning();
  if (!refund) return undefined;

  if (payment.capturedAt) await reversePoints(tx, payment, now);
  await enqueue(tx, SEND_REFUND, { refundId: refund.id });
  await signal(tx, 'payments', { userIds: [payment.userId], staffOf: payment.venueId });
  return refund;
}
