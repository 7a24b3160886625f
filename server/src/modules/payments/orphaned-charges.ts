import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { payments, type PaymentRow } from '../../db/tables/payments';

/**
 * The service may have accepted the payment's charge but never answered, and the charge cannot be
 * resent because its key has expired. Only the operator can find out the outcome.
 */
export const hasOrphanedCharge = and(
  isNotNull(payments.checkAt),
  eq(payments.state, 'failed'),
  isNull(payments.providerStatus),
  isNull(payments.charge),
);

async function updateOrphanedCharge(
  db: Executor,
  paymentId: string,
  changes: Pick<PaymentRow, 'providerRef' | 'checkAt'>,
): Promise<void> {
  const { rowCount } = await db
    .update(payments)
    .set(changes)
    .where(and(eq(payments.id, paymentId), hasOrphanedCharge));
  if (rowCount === 0) throw new Error(`Payment ${paymentId} has no orphaned charge.`);
}

/** The next sweep reads the service's payment `providerRef`, and cancels or refunds it. */
export function linkCharge(
  { db, clock }: DataContext,
  paymentId: string,
  providerRef: string,
): Promise<void> {
  return updateOrphanedCharge(db, paymentId, { providerRef, checkAt: clock.now() });
}

/** Undoes `linkCharge`, so that both the payment and its `providerRef` can be linked again. */
export function unlinkCharge({ db }: DataContext, { id, checkAt }: PaymentRow): Promise<void> {
  return updateOrphanedCharge(db, id, { providerRef: null, checkAt });
}

/** Records that the charge never reached the service. */
export function dismissCharge({ db }: DataContext, paymentId: string): Promise<void> {
  return updateOrphanedCharge(db, paymentId, { providerRef: null, checkAt: null });
}
