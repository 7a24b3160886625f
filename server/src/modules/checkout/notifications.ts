import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments, refunds } from '../../db/tables/payments';
import { refreshPayment } from '../payments/refresh-payment';
import { payables } from './payables';
import { sendRefund } from './send-refund';

/** Anybody can send a notification, so all that it tells us is what to ask the service about. */
export async function heedNotification(
  context: Context,
  { event, object }: { event: string; object: { id: string } },
): Promise<void> {
  if (event.startsWith('refund.')) return sendRefund(context, eq(refunds.providerRef, object.id));

  const [payment] = await context.db
    .select()
    .from(payments)
    .where(eq(payments.providerRef, object.id));
  if (payment) await refreshPayment(context, payables[payment.targetType], payment);
}
