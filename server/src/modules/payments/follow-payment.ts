import { isUnresolved } from '@samobranka/core/rules/payments';
import { after, HOUR } from '@samobranka/core/rules/time';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context, DataContext } from '../../context';
import { payments, type PaymentRow } from '../../db/tables/payments';
import { serviceDeadline, type Answer, type ServicePayment } from '../../gateways/payment-service';
import { capturePayment } from './capture-payment';
import { declinePayment, endPayment, type EndReason } from './end-payment';
import { movePayment, noteAnswer, reloadPayment } from './store-payment';
import { withTargetLocked, type Payable } from './payable';

// The service remembers a key for 24 hours. After that, a repeat would be a second payment.
const RESEND_TIME = 23 * HOUR;

/** One turn with the service about one payment. */
export interface Following {
  context: Context;
  payable: Payable;
  deadline: AbortSignal;
}

export function follow(context: Context, payable: Payable): Following {
  return { context, payable, deadline: serviceDeadline() };
}

export function valueOf<Value>(
  { log }: Context,
  payment: PaymentRow,
  reply: Answer<Value>,
): Value | undefined {
  if (reply.outcome === 'answered') return reply.value;
  log.warn({ paymentId: payment.id, ...reply }, 'The payment service gave no answer');
  return undefined;
}

/** A hold is captured while its reservation stands, and released when that is gone. */
async function endHold(
  following: Following,
  { id }: PaymentRow,
  hold: ServicePayment,
): Promise<PaymentRow> {
  const { context, deadline } = following;
  const held = { paymentId: id, answer: hold };
  const authorised = await movePayment.authorise(context.db, held, context.clock.now());
  const payment = authorised ?? (await noteAnswer(context.db, held));
  if (!payment.checkAt) return payment;

  const action = payment.state === 'authorised' ? 'capture' : 'cancel';
  const reply = await context.paymentService.endHold(
    { paymentId: id, ref: hold.ref },
    action,
    deadline,
  );
  const answer = valueOf(context, payment, reply);
  return answer && answer.status !== hold.status
    ? applyAnswer(following, payment, answer)
    : payment;
}

/** Answers may be stale or arrive twice. Each step holds only from the state that it expects. */
export async function applyAnswer(
  following: Following,
  payment: PaymentRow,
  answer: ServicePayment,
): Promise<PaymentRow> {
  const { context, payable } = following;
  if (answer.status === 'waiting_for_capture') return endHold(following, payment, answer);

  const happening = { paymentId: payment.id, answer };
  if (answer.status === 'pending') {
    return payment.confirmationUrl ? payment : noteAnswer(context.db, happening);
  }
  const resolve = answer.status === 'succeeded' ? capturePayment : declinePayment;
  return withTargetLocked(context, payable, payment.targetId, (tx, now) =>
    resolve(tx, payable, happening, now),
  );
}

/** Until the service has named the payment, the only way to ask is to send the charge again. */
async function askService(
  { context, deadline }: Following,
  payment: PaymentRow,
): Promise<ServicePayment | undefined> {
  const { db, clock, paymentService } = context;
  if (payment.providerRef) {
    return valueOf(
      context,
      payment,
      await paymentService.readPayment(payment.providerRef, deadline),
    );
  }
  const isTooLate = clock.now() > after(payment.createdAt, RESEND_TIME);
  const [stored] = await db
    .update(payments)
    .set(isTooLate ? { charge: null, checkAt: null } : { resent: true })
    .where(and(eq(payments.id, payment.id), isNotNull(payments.charge)))
    .returning({ charge: payments.charge });
  if (!stored?.charge) return undefined;
  return valueOf(context, payment, await paymentService.createPayment(stored.charge, deadline));
}

/** Ends a payment if it still can be ended, and resolves to it either way. */
export function stopPayment(
  context: DataContext,
  payable: Payable,
  { id, targetId }: PaymentRow,
  reason: EndReason,
): Promise<PaymentRow> {
  return withTargetLocked(context, payable, targetId, async (tx, now) => {
    return (await endPayment(tx, payable, { paymentId: id, reason }, now)) ?? reloadPayment(tx, id);
  });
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

  const following = follow(context, payable);
  const answer = await askService(following, payment);
  return answer ? applyAnswer(following, payment, answer) : payment;
}

/** For a guest who is waiting: what may still become of a failed payment is left to the sweep. */
export async function refreshIfUnresolved(
  context: Context,
  payable: Payable,
  payment: PaymentRow,
): Promise<PaymentRow> {
  return isUnresolved(payment.state) ? refreshPayment(context, payable, payment) : payment;
}
