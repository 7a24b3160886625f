import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { payments, refunds } from '../../db/tables/payments';

/** Payments stay for the accounts, tied to nobody. Those under way finish, and earn nothing. */
export async function erasePayments(tx: Transaction, user: { id: string }): Promise<void> {
  const isTheirs = eq(payments.userId, user.id);
  const theirs = tx.select({ id: payments.id }).from(payments).where(isTheirs);
  // What staff typed may name the guest.
  await tx.update(refunds).set({ reason: null }).where(inArray(refunds.paymentId, theirs));
  await tx
    .update(payments)
    .set({
      userId: null,
      requestHash: null,
      pointsEarned: sql`case when ${payments.capturedAt} is null then 0 else ${payments.pointsEarned} end`,
    })
    .where(isTheirs);
}
