import { after, MINUTE, SECOND } from '@samobranka/core/rules/time';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { payments, refunds, type PaymentRow, type RefundRow } from '../../db/tables/payments';
import { processBatches } from '../../jobs/process-batches';
import { stopPayment } from '../payments/end-payment';
import { refreshPayment } from '../payments/refresh-payment';
import { payables } from './payables';
import { sendRefund } from './send-refund';

export const SWEEP_PERIOD = 5 * SECOND;

const BATCH_LIMITS = { batchSize: 40, timeoutMs: SWEEP_PERIOD };
const UNRESOLVED_POLL_INTERVAL = 10 * SECOND;
/** A failed payment stays payable at the service for an hour, and nobody is waiting for it. */
const FAILED_POLL_INTERVAL = MINUTE;
const REFUND_POLL_INTERVAL = 15 * SECOND;

/** Apart from `checkPayments`, so that shares come free on time while the service is down. */
export function expirePayments(context: Context): Promise<void> {
  const isOverdue = and(
    isNotNull(payments.checkAt),
    eq(payments.state, 'created'),
    lte(payments.expiresAt, context.clock.now()),
  );
  return processBatches(context, {
    ...BATCH_LIMITS,
    readBatch: (limit) => context.db.select().from(payments).where(isOverdue).limit(limit),
    processRow: (payment) => stopPayment(context, payables[payment.targetType], payment, 'expired'),
  });
}

/**
 * Advancing `checkAt` claims a row, so copies of the server share the work. The ids go through an
 * array because `in` may run its subquery again and claim more than `limit` rows.
 */
function claimDuePayments(db: Database, now: Date, limit: number): Promise<PaymentRow[]> {
  const dueIds = db
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.checkAt, now))
    .orderBy(payments.checkAt)
    .limit(limit)
    .for('no key update', { skipLocked: true });
  const checkAt = sql`case when ${payments.state} = 'failed'
    then ${after(now, FAILED_POLL_INTERVAL)}::timestamptz
    else ${after(now, UNRESOLVED_POLL_INTERVAL)} end`;
  return db
    .update(payments)
    .set({ checkAt })
    .where(sql`${payments.id} = any(array${dueIds})`)
    .returning();
}

export function checkPayments(context: Context): Promise<void> {
  const now = context.clock.now();
  return processBatches(context, {
    ...BATCH_LIMITS,
    readBatch: (limit) => claimDuePayments(context.db, now, limit),
    processRow: (payment) => refreshPayment(context, payables[payment.targetType], payment),
  });
}

function claimDueRefunds(db: Database, now: Date, limit: number): Promise<RefundRow[]> {
  const dueIds = db
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(eq(refunds.state, 'pending'), lte(refunds.checkAt, now)))
    .orderBy(refunds.checkAt)
    .limit(limit)
    .for('no key update', { skipLocked: true });
  return db
    .update(refunds)
    .set({ checkAt: after(now, REFUND_POLL_INTERVAL) })
    .where(sql`${refunds.id} = any(array${dueIds})`)
    .returning();
}

export function checkRefunds(context: Context): Promise<void> {
  const now = context.clock.now();
  return processBatches(context, {
    ...BATCH_LIMITS,
    readBatch: (limit) => claimDueRefunds(context.db, now, limit),
    processRow: (refund) => sendRefund(context, eq(refunds.id, refund.id)),
  });
}
