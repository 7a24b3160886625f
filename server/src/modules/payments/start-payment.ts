import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments, type PaymentRow } from '../../db/tables/payments';
import { answerIn, applyAnswer, takeTurn, type Turn } from './apply-answer';
import { capturePayment } from './capture-payment';
import { endPayment, neverStarted } from './end-payment';
import { findOwnPayment } from './find-payments';
import { withTargetLocked } from './payable';
import type { PaymentRecord } from './payment-view';
import { refreshIfUnresolved } from './refresh-payment';
import { serviceUnavailable } from './refusals';
import { reservePayment, type Attempt } from './reserve-payment';
import { reloadPayment } from './store-payment';

/** The first try certainly did nothing, so unless the charge was also sent again, that is the end. */
function giveUp(turn: Turn, { id, targetId }: PaymentRow): Promise<PaymentRow> {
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

async function sendCharge(turn: Turn, payment: PaymentRow): Promise<PaymentRow> {
  if (!payment.charge) return payment;
  const reply = await turn.paymentService.createPayment(payment.charge, turn.deadline);
  const answer = answerIn(reply, turn, payment.id);
  if (answer) return applyAnswer(turn, payment, answer);
  if (reply.outcome !== 'unknown') return giveUp(turn, payment);
  await turn.db.update(payments).set({ inDoubt: true }).where(eq(payments.id, payment.id));
  return payment;
}

/** Record, call, record: the service is called between two transactions, with no lock held. */
export async function startPayment(context: Context, attempt: Attempt): Promise<PaymentRecord> {
  const { payable, payer, request } = attempt;

  const created = await withTargetLocked(context, payable, request.target.id, async (tx, now) => {
    const record = await reservePayment(tx, context.settings, attempt, now);
    if (!record || record.payment.charge) return record;
    const paidWithPoints = await capturePayment(tx, payable, { paymentId: request.id }, now);
    return { ...record, payment: paidWithPoints };
  });

  const record = created ?? (await findOwnPayment(context.db, payer.id, request.id));
  const payment = created
    ? await sendCharge(takeTurn(context, payable), record.payment)
    : await refreshIfUnresolved(context, payable, record.payment);
  if (neverStarted(payment)) throw serviceUnavailable();
  return { ...record, payment };
}
