import { isUnresolved } from '@samobranka/core/rules/payments';
import type { Context } from '../../context';
import type { PaymentRow } from '../../db/tables/payments';
import { answerIn, applyAnswer, takeTurn } from './apply-answer';
import { stopPayment } from './end-payment';
import { unlinkCharge } from './orphaned-charges';
import type { Payable } from './payable';
import { resendCharge } from './send-charge';

/** Takes a payment as far as the clock and the service allow. Any number may do so at once. */
export async function refreshPayment(
  context: Context,
  payable: Payable,
  known: PaymentRow,
): Promise<PaymentRow> {
  const isOverdue = known.state === 'created' && known.expiresAt <= context.clock.now();
  const payment = isOverdue ? await stopPayment(context, payable, known, 'expired') : known;
  if (!payment.checkAt) return payment;

  const turn = takeTurn(context, payable);
  if (!payment.providerRef) return resendCharge(turn, payment);

  const reply = await turn.paymentService.readPayment(payment.providerRef, turn.deadline);
  const answer = answerIn(reply, turn, payment.id);
  if (!answer) return payment;

  // The operator may have passed `linkCharge` the id of another payment's charge.
  if (answer.paymentId && answer.paymentId !== payment.id) {
    await unlinkCharge(context, payment);
    return payment;
  }
  return applyAnswer(turn, payment, answer);
}

/** For a guest who is waiting: what may still become of a failed payment is left to the sweep. */
export async function refreshIfUnresolved(
  context: Context,
  payable: Payable,
  payment: PaymentRow,
): Promise<PaymentRow> {
  return isUnresolved(payment.state) ? refreshPayment(context, payable, payment) : payment;
}
