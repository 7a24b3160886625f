import { isUnresolved } from '@samobranka/core/rules/payments';
import { after, HOUR } from '@samobranka/core/rules/time';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments, type PaymentRow } from '../../db/tables/payments';
import { SERVICE_TIME, type Answer, type ServicePayment } from '../../gateways/payment-service';
import { answerIn, applyAnswer, takeTurn, type Turn } from './apply-answer';
import { stopPayment } from './end-payment';
import type { Payable } from './payable';

// The service remembers a key for 24 hours. After that, a repeat would be a second payment.
const RESEND_TIME = 23 * HOUR;

/** Until the service has named the payment, the only way to ask is to send the charge again. */
async function resendCharge(
  { db, clock, paymentService, deadline }: Turn,
  payment: PaymentRow,
): Promise<Answer<ServicePayment> | undefined> {
  // A repeat beside the first try would keep a certain failure of that try from being the end.
  if (!payment.inDoubt && clock.now() < after(payment.createdAt, SERVICE_TIME)) return undefined;

  const isTooLate = clock.now() > after(payment.createdAt, RESEND_TIME);
  const [stored] = await db
    .update(payments)
    .set(isTooLate ? { charge: null, checkAt: null } : { inDoubt: true })
    .where(and(eq(payments.id, payment.id), isNotNull(payments.charge)))
    .returning({ charge: payments.charge });
  return stored?.charge ? paymentService.createPayment(stored.charge, deadline) : undefined;
}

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
  const reply = payment.providerRef
    ? await turn.paymentService.readPayment(payment.providerRef, turn.deadline)
    : await resendCharge(turn, payment);
  const answer = reply && answerIn(reply, turn, payment.id);
  return answer ? applyAnswer(turn, payment, answer) : payment;
}

/** For a guest who is waiting: what may still become of a failed payment is left to the sweep. */
export async function refreshIfUnresolved(
  context: Context,
  payable: Payable,
  payment: PaymentRow,
): Promise<PaymentRow> {
  return isUnresolved(payment.state) ? refreshPayment(context, payable, payment) : payment;
}
