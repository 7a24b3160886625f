import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { payments } from '../../db/tables/payments';

/** Payments stay for the accounts, tied to nobody. Those under way finish, and earn nothing. */
export async function erasePayments(tx: Transaction, user: { id: string }): Promise<void> {
  await tx
    .update(payments)
    .set({
      userId: null,
      requestHash: null,
      pointsEarned: sql`case when ${payments.capturedAt} is null then 0 else ${payments.pointsEarned} end`,
    })
    .where(eq(payments.userId, user.id));
}
