import { and, eq, isNull, ne, notInArray } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { billMembers, bills, claims, settlements } from '../../db/tables/bills';
import { enqueue, job, jobName } from '../../jobs/job';
import { signalBill, withLockedBill } from './change-bill';
import { isUncovered } from './cover';

const DROP_OWNERLESS_CLAIMS = jobName<{ billId: string }>('drop-ownerless-claims');

/**
 * Deleting the user unseats them and leaves their unpaid claims with no owner, which frees those
 * at once. The rows go afterwards, under each bill's lock: taking it here, while the user is
 * locked, could deadlock with a payment. What they paid or reserved stays covered.
 */
export async function eraseBills(tx: Transaction, user: { id: string }): Promise<void> {
  await tx.update(settlements).set({ requestHash: null }).where(eq(settlements.userId, user.id));

  const joined = await tx
    .select({ billId: bills.id })
    .from(billMembers)
    .innerJoin(bills, and(eq(bills.id, billMembers.billId), ne(bills.state, 'closed')))
    .where(eq(billMembers.userId, user.id));
  for (const bill of joined) await enqueue(tx, DROP_OWNERLESS_CLAIMS, bill);

  // A closed bill never changes again, so it needs no lock.
  const stillOpen = joined.map(({ billId }) => billId);
  await tx
    .delete(claims)
    .where(and(eq(claims.userId, user.id), notInArray(claims.billId, stillOpen), isUncovered));
}

export const dropOwnerlessClaims = job(DROP_OWNERLESS_CLAIMS, (context, { billId }) =>
  withLockedBill(context, billId, async (tx, bill) => {
    await tx
      .delete(claims)
      .where(and(eq(claims.billId, billId), isNull(claims.userId), isUncovered));
    await signalBill(tx, bill);
  }),
);
