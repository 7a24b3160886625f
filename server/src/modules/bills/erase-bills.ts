import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { billMembers, bills, claims, settlements } from '../../db/tables/bills';
import { signalBill } from './change-bill';
import { isUncovered } from './cover';
import { loadBill } from './load-bill';

/** Frees a person's unpaid claims. What they paid or reserved stays covered, in nobody's name. */
export async function eraseBills(tx: Transaction, user: { id: string }): Promise<void> {
  const stillOpen = await tx
    .select({ id: bills.id })
    .from(billMembers)
    .innerJoin(bills, and(eq(bills.id, billMembers.billId), ne(bills.state, 'closed')))
    .where(eq(billMembers.userId, user.id))
    .orderBy(bills.id)
    .for('no key update', { of: bills });

  await tx.delete(claims).where(and(eq(claims.userId, user.id), isUncovered));
  await tx.update(settlements).set({ requestHash: null }).where(eq(settlements.userId, user.id));
  for (const { id } of stillOpen) await signalBill(tx, await loadBill(tx, id));
}
