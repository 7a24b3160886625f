import { hash } from 'node:crypto';
import type { NewSettlement, StaffBill } from '@samobranka/core/contract/staff-bills';
import { standingOf } from '@samobranka/core/rules/bill-standing';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { settlements } from '../../db/tables/bills';
import type { StaffCaller } from '../../http/caller';
import { notFound } from '../../refusal';
import { isMember } from './access';
import { changeAsStaff } from './change-bill';
import { cover, uncover } from './cover';
import type { LoadedBill } from './load-bill';
import {
  beingPaid,
  idTaken,
  moreThanFree,
  requireUnclosed,
  requireUnpaid,
  settlementReliedOn,
} from './refusals';

function namesOnlyWhatExists(bill: LoadedBill, { userId, lineIds = [] }: NewSettlement): boolean {
  if (userId && !isMember(bill, userId)) return false;
  return lineIds.every((lineId) => bill.lines.some((line) => line.id === lineId));
}

export function recordSettlement(
  context: Context,
  staff: StaffCaller,
  billId: string,
  request: NewSettlement,
): Promise<StaffBill> {
  const { id, method, amount, userId, lineIds } = request;
  const requestHash = hash('sha256', JSON.stringify([billId, request]), 'base64url');

  return changeAsStaff(context, staff, billId, async (tx, bill, now) => {
    const [earlier] = await tx.select().from(settlements).where(eq(settlements.id, id));
    if (earlier?.requestHash === requestHash) return [];
    if (earlier) throw idTaken();

    requireUnpaid(bill);
    if (!namesOnlyWhatExists(bill, request)) throw notFound();
    const standing = standingOf(bill);
    if (standing.free === 0 && standing.reserved > 0) throw beingPaid();
    if (amount > standing.free) throw moreThanFree(standing.free);

    const author = { billId, venueId: bill.venueId, madeBy: staff.id, createdAt: now };
    const { rowCount } = await tx
      .insert(settlements)
      .values({ id, method, amount, userId, requestHash, ...author })
      .onConflictDoNothing();
    // A request for another bill holds another lock, and may have just taken the id.
    if (!rowCount) throw idTaken();
    await cover(tx, { settlementId: id }, { bill, standing, purpose: { userId, lineIds } });
    return [{ kind: `${method}_recorded`, amount }];
  });
}

export function undoSettlement(
  context: Context,
  staff: StaffCaller,
  { id: billId, settlementId }: { id: string; settlementId: string },
): Promise<StaffBill> {
  const stored = and(eq(settlements.id, settlementId), eq(settlements.billId, billId));

  return changeAsStaff(context, staff, billId, async (tx, bill, now) => {
    if (!(await tx.$count(settlements, stored))) throw notFound();
    const money = bill.contributions.find(
      ({ id, method }) => id === settlementId && method !== 'online',
    );
    if (!money) return [];
    requireUnclosed(bill);
    if (!money.reversible) throw settlementReliedOn();

    await tx.update(settlements).set({ undoneAt: now }).where(stored);
    await uncover(tx, { settlementId });
    return [{ kind: 'settlement_undone', amount: money.amount }];
  });
}
