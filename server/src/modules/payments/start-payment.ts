import type { Context } from '../../context';
import { takeTurn } from './apply-answer';
import { capturePayment } from './capture-payment';
import { neverStarted } from './end-payment';
import { findOwnPayment } from './find-payments';
import { withTargetLocked } from './payable';
import type { PaymentRecord } from './payment-view';
import { refreshIfUnresolved } from './refresh-payment';
import { serviceUnavailable } from './refusals';
import { reservePayment, type Attempt } from './reserve-payment';
import { sendCharge } from './send-charge';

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
