import type { Bill, MyBill } from '@samobranka/core/contract/bills';
import type { Page, PageQuery } from '@samobranka/core/contract/common';
import { mayReview } from '@samobranka/core/rules/bills';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { billMembers, bills } from '../../db/tables/bills';
import { reviewOfVisit } from '../../db/tables/reviews';
import { venues } from '../../db/tables/venues';
import type { Caller } from '../../http/caller';
import { isMember, requireMember, runsBill } from './access';
import { loadBill, wholeBill } from './load-bill';
import { toBill } from './present-bill';

export async function readBill(context: Context, caller: Caller, billId: string): Promise<Bill> {
  const bill = await loadBill(context.db, billId);
  if (!runsBill(bill, caller)) requireMember(bill, caller);
  return toBill(context, bill);
}

export async function listMyBills(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MyBill>> {
  const page = byTime('newest', [billMembers.joinedAt, billMembers.billId], cursor);
  const rows = await context.db
    .select({
      ...wholeBill,
      joinedAt: billMembers.joinedAt,
      review: reviewOfVisit('bill', bills.id, userId),
    })
    .from(billMembers)
    .innerJoin(bills, eq(bills.id, billMembers.billId))
    .innerJoin(venues, eq(venues.id, bills.venueId))
    .where(and(eq(billMembers.userId, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: (row) => ({ ...toBill(context, row), review: row.review }),
    key: (row) => [row.joinedAt, row.id],
  });
}

/** Nothing for someone who is not a member. */
export async function reviewableBill(
  db: Executor,
  billId: string,
  userId: string,
): Promise<{ venueId: string; finished: boolean } | undefined> {
  const bill = await loadBill(db, billId);
  if (!isMember(bill, userId)) return undefined;
  return { venueId: bill.venueId, finished: mayReview(bill, userId) };
}
