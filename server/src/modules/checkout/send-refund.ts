import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments, refunds } from '../../db/tables/payments';
import { refreshRefund } from '../payments/refresh-refund';
import { payables } from './payables';

/** Takes one refund a step on, if it is still pending. */
export async function sendRefund(context: Context, which: SQL): Promise<void> {
  const [pending] = await context.db
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(which, eq(refunds.state, 'pending')));
  if (pending) await refreshRefund(context, payables[pending.payment.targetType], pending);
}
