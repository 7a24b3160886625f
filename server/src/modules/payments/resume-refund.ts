import { and, eq, ne } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { refunds, type RefundRow } from '../../db/tables/payments';
import { OUTCOME_UNKNOWN, nextAttemptChanges } from './store-refund';

async function lockUnfinishedRefund(tx: Transaction, paymentId: string): Promise<RefundRow> {
  const [refund] = await tx
    .select()
    .from(refunds)
    .where(and(eq(refunds.paymentId, paymentId), ne(refunds.state, 'succeeded')))
    .for('no key update');
  if (!refund) throw new Error(`Payment ${paymentId} has no failed or pending refund.`);
  return refund;
}

/** Makes the refund due for the next sweep. */
async function resumeRefund(
  tx: Transaction,
  { id }: RefundRow,
  changes: PgUpdateSetSource<typeof refunds>,
  now: Date,
): Promise<void> {
  await tx
    .update(refunds)
    .set({ ...changes, state: 'pending', checkAt: now, finishedAt: null })
    .where(eq(refunds.id, id));
}

/** Sends a failed refund again with a new key. One with an unknown outcome needs `force`. */
export function retryRefund(
  { db, clock }: DataContext,
  paymentId: string,
  { force = false }: { force?: boolean } = {},
): Promise<void> {
  return db.transaction(async (tx) => {
    const refund = await lockUnfinishedRefund(tx, paymentId);
    if (refund.state === 'pending')
      throw new Error(`The refund of payment ${paymentId} is still pending.`);
    if (refund.failureReason === OUTCOME_UNKNOWN && !force) {
      throw new Error(
        'The service may have made this refund. If it lists one, run: payments link-refund. If not, add --force.',
      );
    }
    await resumeRefund(tx, refund, nextAttemptChanges, clock.now());
  });
}

/** Makes the server poll the service's refund `providerRef` instead of creating one. */
export function linkRefund(
  { db, clock }: DataContext,
  paymentId: string,
  providerRef: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const refund = await lockUnfinishedRefund(tx, paymentId);
    await resumeRefund(tx, refund, { providerRef }, clock.now());
  });
}
