import type { Transaction } from '../../db/connection';
import type { PaymentRow } from '../../db/tables/payments';
import { signal } from '../../live/signal';
import { notify } from '../inbox/notify';
import { settlePoints } from '../loyalty/points';
import { movePayment, noteAnswer, type Happening } from './store-payment';
import type { Payable } from './payable';
import { requestRefund } from './request-refund';
import { saveCard } from './saved-cards';

/**
 * The money is ours: applies it to the payment, the points, the target and the inbox, once. Money
 * for a payment that has already failed goes back. The caller holds the target's lock, and has no
 * `answer` when there was nothing to charge.
 */
export async function capturePayment(
  tx: Transaction,
  payable: Pick<Payable, 'settle'>,
  happening: Happening,
  now: Date,
): Promise<PaymentRow> {
  const { paymentId, answer } = happening;
  const payment = await movePayment.capture(tx, happening, now);
  if (!payment) {
    const resolved = await noteAnswer(tx, happening);
    if (resolved.state === 'failed') {
      await requestRefund(tx, { paymentId, cause: 'late_money' }, now);
    }
    return resolved;
  }

  const { userId, venueId, pointsEarned } = payment;
  await settlePoints(tx, payment, now);
  await payable.settle(tx, payment, now);
  if (userId && payment.savesCard && answer?.savedCard) {
    await saveCard(tx, userId, answer.savedCard, now);
  }

  const charge = payment.amount + payment.tip;
  await notify(
    tx,
    { type: 'payment_captured', subjectId: paymentId, venueId, charge, pointsEarned },
    { userIds: [userId] },
    now,
  );
  await signal(tx, 'payments', { userIds: [userId], staffOf: venueId });
  return payment;
}
