import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import { payments } from '../../db/tables/payments';

/** Nothing unless it was a visitor who made the payment. */
export async function billOfVisitorPayment(
  db: Executor,
  paymentId: string,
): Promise<string | undefined> {
  const [payment] = await db
    .select({ billId: payments.targetId })
    .from(payments)
    .innerJoin(users, and(eq(users.id, payments.userId), eq(users.kind, 'visitor')))
    .where(eq(payments.id, paymentId));
  return payment?.billId;
}
