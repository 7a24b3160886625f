import { after } from '@samobranka/core/rules/time';
import { and, eq, isNotNull } from 'drizzle-orm';
import { payments, type PaymentRow } from '../../db/tables/payments';
import { isKeyExpired, SERVICE_TIME } from '../../gateways/payment-service';
import { answerIn, applyAnswer, type Turn } from './apply-answer';
import { endPayment } from './end-payment';
import { withTargetLocked } from './payable';
import { reloadPayment } from './store-payment';

/** Fails a payment whose first send certainly had no effect, unless it has been resent since. */
function failUnsentPayment(turn: Turn, { id, targetId }: PaymentRow): Promise<PaymentRow> {
  return withTargetLocked(turn, turn.payable, targetId, async (tx, now) => {
    const { rowCount } = await tx
      .update(payments)
      .set({ charge: null, checkAt: null })
      .where(and(eq(payments.id, id), eq(payments.inDoubt, false)));
    if (rowCount === 1) {
      await endPayment(tx, turn.payable, { paymentId: id, reason: 'service_unavailable' }, now);
    }
    return reloadPayment(tx, id);
  });
}

/** Sends a new payment's charge for the first time, and applies the outcome. */
export async function sendCharge(turn: Turn, payment: PaymentRow): Promise<PaymentRow> {
  if (!payment.charge) return payment;
  const reply = await turn.paymentService.createPayment(payment.charge, turn.deadline);
  const answer = answerIn(reply, turn, payment.id);
  if (answer) return applyAnswer(turn, payment, answer);
  if (reply.outcome !== 'unknown') return failUnsentPayment(turn, payment);
  await turn.db.update(payments).set({ inDoubt: true }).where(eq(payments.id, payment.id));
  return payment;
}

/** Without a `providerRef`, the only way to get a payment's status is to send its charge again. */
export async function resendCharge(turn: Turn, payment: PaymentRow): Promise<PaymentRow> {
  const { db, clock, paymentService, deadline } = turn;
  const { id, createdAt } = payment;
  // A resend during the first send would set `inDoubt`, and so disable `failUnsentPayment`.
  if (!payment.inDoubt && clock.now() < after(createdAt, SERVICE_TIME)) return payment;

  // An expired charge is left to the operator: see `hasOrphanedCharge`.
  if (!payment.charge) return payment;
  if (isKeyExpired(createdAt, clock.now())) {
    await db.update(payments).set({ charge: null }).where(eq(payments.id, id));
    return payment;
  }

  const [stored] = await db
    .update(payments)
    .set({ inDoubt: true })
    .where(and(eq(payments.id, id), isNotNull(payments.charge)))
    .returning({ charge: payments.charge });
  if (!stored?.charge) return payment;

  const answer = answerIn(await paymentService.createPayment(stored.charge, deadline), turn, id);
  return answer ? applyAnswer(turn, payment, answer) : payment;
}
