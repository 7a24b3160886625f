import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments, type PaymentRow } from '../../db/tables/payments';
import { capturePayment } from './capture-payment';
import { endPayment, neverStarted } from './end-payment';
import { findOwnPayment } from './find-payments';
import {
  applyAnswer,
  follow,
  refreshIfUnresolved,
  valueOf,
  type Following,
} from './follow-payment';
import { reloadPayment } from './store-payment';
import { withTargetLocked } from './payable';
import type { PaymentRecord } from './payment-view';
import { serviceUnavailable } from './refusals';
import { reservePayment, type Attempt } from './reserve-payment';

/** The first try certainly did nothing, so unless the charge was also sent again, that is the end. */
function giveUp(
  { context, payable }: Following,
  { id, targetId }: PaymentRow,
): Promise<PaymentRow> {
  return withTargetLocked(context, payable, targetId, async (tx, now) => {
    const { rowCount } = await tx
      .update(payments)
      .set({ charge: null, checkAt: null })
      .where(and(eq(payments.id, id), eq(payments.resent, false)));
    if (rowCount === 1) {
      await endPayment(tx, payable, { paymentId: id, reason: 'service_unavailable' }, now);
    }
    return reloadPayment(tx, id);
  });
}

async function sendCharge(following: Following, payment: PaymentRow): Promise<PaymentRow> {
  if (!payment.charge) return payment;
  const { context, deadline } = following;
  const reply = await context.paymentService.createPayment(payment.charge, deadline);
  const answer = valueOf(context, payment, reply);
  if (answer) return applyAnswer(following, payment, answer);
  return reply.outcome === 'unknown' ? payment : giveUp(following, payment);
}

/** Record, call, record: the service is called between two transactions, with no lock held. */
export async function startPayment(context: Context, attempt: Attempt): Promise<PaymentRecord> {
  const { payable, payer, request } = attempt;

  const created = await withTargetLocked(context, payable, request.target.id, async (tx, now) => {
    const record = await reservePayment(tx, context.settings, attempt, now);
    if (!record || record.payment.charge) return record;
    // Points paid for everything.
    return {
      ...record,
      payment: await capturePayment(tx, payable, { paymentId: request.id }, now),
    };
  });

  const record = created ?? (await findOwnPayment(context.db, payer.id, request.id));
  const payment = created
    ? await sendCharge(follow(context, payable), record.payment)
    : await refreshIfUnresolved(context, payable, record.payment);
  if (neverStarted(payment)) throw serviceUnavailable();
  return { ...record, payment };
}
