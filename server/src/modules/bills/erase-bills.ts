import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { billMembers, bills, claims, settlements } from '../../db/tables/bills';
import { signal } from '../../live/signal';
import { isUncovered } from './cover';

/**
 * Frees a person's unpaid claims. What they paid or reserved stays covered, in nobody's name.
 * The caller holds the locks of the person's unclosed bills.
 */
export async function eraseBills(tx: Transaction, user: { id: string }): Promise<void> {
  await tx.delete(claims).where(and(eq(claims.userId, user.id), isUncovered));
  await tx.update(settlements).set({ requestHash: null }).where(eq(settlements.userId, user.id));

  const joinedBillIds = tx
    .select({ id: billMembers.billId })
    .from(billMembers)
    .where(eq(billMembers.userId, user.id));
  const members = await tx
    .select({ userId: billMembers.userId, venueId: bills.venueId })
    .from(bills)
    .innerJoin(billMembers, eq(billMembers.billId, bills.id))
    .where(and(inArray(bills.id, joinedBillIds), ne(bills.state, 'closed')));
  for (const { userId, venueId } of members) {
    await signal(tx, 'bills', { userIds: [userId], staffOf: venueId });
  }
}
