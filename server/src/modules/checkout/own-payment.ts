import type { Context } from '../../context';
import { findOwnPayment } from '../payments/find-payments';
import { stopPayment } from '../payments/end-payment';
import { refreshIfUnresolved } from '../payments/refresh-payment';
import type { PaymentRecord } from '../payments/payment-view';
import { payables } from './payables';

export async function readPayment(
  context: Context,
  userId: string,
  id: string,
): Promise<PaymentRecord> {
  const record = await findOwnPayment(context.db, userId, id);
  const payable = payables[record.payment.targetType];
  return { ...record, payment: await refreshIfUnresolved(context, payable, record.payment) };
}

export async function abandonPayment(
  context: Context,
  userId: string,
  id: string,
): Promise<PaymentRecord> {
  const record = await findOwnPayment(context.db, userId, id);
  const payable = payables[record.payment.targetType];
  return { ...record, payment: await stopPayment(context, payable, record.payment, 'abandoned') };
}
