import { after, MINUTE, SECOND } from '@samobranka/core/rules/time';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments, refunds } from '../../db/tables/payments';
import { stopPayment } from '../payments/end-payment';
import { refreshPayment } from '../payments/refresh-payment';
import { payables } from './payables';
import { sendRefund } from './send-refund';

export const SWEEP_PERIOD = 5 * SECOND;

const BATCH = 40;
const UNRESOLVED_PAUSE = 10 * SECOND;
/** A failed payment stays payable at the service for an hour, and nobody is waiting for it. */
const FAILED_PAUSE = MINUTE;
const REFUND_PAUSE = 15 * SECOND;

/**
 * Works through batches until none is left or the next run is due, so that a slow service cannot
 * tie up every worker. One row's failure holds up no other row.
 */
async function drain<Row extends { id: string }>(
  { log }: Context,
  nextBatch: () => Promise<Row[]>,
  work: (row: Row) => Promise<unknown>,
): Promise<void> {
  const timeUp = AbortSignal.timeout(SWEEP_PERIOD);
  let batch: Row[];
  do {
    batch = await nextBatch();
    await Promise.all(
      batch.map((row) =>
        work(row).catch((err: unknown) => log.error({ err, id: row.id }, 'A sweep left a row')),
      ),
    );
  } while (batch.length === BATCH && !timeUp.aborted);
}

/** Apart from `checkPayments`, so that shares come free on time while the service is down. */
export function expirePayments(context: Context): Promise<void> {
  const { db, clock } = context;
  const isOverdue = and(
    isNotNull(payments.checkAt),
    eq(payments.state, 'created'),
    lte(payments.expiresAt, clock.now()),
  );
  return drain(
    context,
    () => db.select().from(payments).where(isOverdue).limit(BATCH),
    (payment) => stopPayment(context, payables[payment.targetType], payment, 'expired'),
  );
}

/**
 * Moving `checkAt` on is what takes a row, so copies of the server share the work. The ids go
 * through an array because `in` may run its subquery again and take more than a batch.
 */
export function checkPayments(context: Context): Promise<void> {
  const { db } = context;
  const now = context.clock.now();
  const due = db
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.checkAt, now))
    .orderBy(payments.checkAt)
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  const checkAt = sql`case when ${payments.state} = 'failed'
    then ${after(now, FAILED_PAUSE)}::timestamptz else ${after(now, UNRESOLVED_PAUSE)} end`;
  return drain(
    context,
    () =>
      db
        .update(payments)
        .set({ checkAt })
        .where(sql`${payments.id} = any(array${due})`)
        .returning(),
    (payment) => refreshPayment(context, payables[payment.targetType], payment),
  );
}

export function checkRefunds(context: Context): Promise<void> {
  const { db } = context;
  const now = context.clock.now();
  const due = db
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(eq(refunds.state, 'pending'), lte(refunds.checkAt, now)))
    .orderBy(refunds.checkAt)
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  const checkAt = after(now, REFUND_PAUSE);
  return drain(
    context,
    () =>
      db
        .update(refunds)
        .set({ checkAt })
        .where(sql`${refunds.id} = any(array${due})`)
        .returning(),
    (refund) => sendRefund(context, eq(refunds.id, refund.id)),
  );
}
