import { and, eq, notExists } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { payments, refunds } from '../../db/tables/payments';
import { clearPendingPoints } from '../loyalty/points';

/** Lets the guest spend what a captured payment earned. A second call changes nothing. */
export async function makePointsSpendable(tx: Transaction, paymentId: string): Promise<void> {
  const [payment] = await tx
    .update(payments)
    .set({ pointsPending: false })
    .where(
      and(
        eq(payments.id, paymentId),
        eq(payments.state, 'captured'),
        eq(payments.pointsPending, true),
        notExists(tx.select().from(refunds).where(eq(refunds.paymentId, paymentId))),
      ),
    )
    .returning();
  if (payment) await clearPendingPoints(tx, payment);
}
