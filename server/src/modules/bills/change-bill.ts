import type { Bill } from '@samobranka/core/contract/bills';
import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { balanceOf, stateOf } from '@samobranka/core/rules/bills';
import { eq } from 'drizzle-orm';
import type { Context, DataContext } from '../../context';
import type { Executor, Transaction } from '../../db/connection';
import { bills } from '../../db/tables/bills';
import type { Caller, StaffCaller } from '../../http/caller';
import { signal } from '../../live/signal';
import { notify } from '../inbox/notify';
import { withTargetLocked } from '../payments/payable';
import { requireMember, requireStaff } from './access';
import { recordChanges, type Change } from './history';
import { loadBill, lockBill, type LoadedBill } from './load-bill';
import { toBill, toStaffBill } from './present-bill';
import { requireUnpaid } from './refusals';

const memberIds = (bill: LoadedBill): string[] => bill.members.map((member) => member.userId);

export function signalBill(db: Executor, bill: LoadedBill): Promise<void> {
  return signal(db, 'bills', { userIds: memberIds(bill), staffOf: bill.venueId });
}

async function announcePaid(tx: Transaction, bill: LoadedBill, now: Date): Promise<void> {
  const about = { subjectId: bill.id, venueId: bill.venueId, table: bill.table };
  await notify(tx, { type: 'bill_paid', ...about }, { userIds: memberIds(bill) }, now);
  await notify(tx, { type: 'staff_bill_paid', ...about }, { staffOf: bill.venueId }, now);
}

/** Ends every change: brings the bill's state into line with its money, and tells its screens. */
export async function restateBill(tx: Transaction, billId: string, now: Date): Promise<LoadedBill> {
  const bill = await loadBill(tx, billId);
  await signalBill(tx, bill);

  const balance = balanceOf(bill);
  const state = stateOf(balance);
  const { writtenOff } = balance;
  const isAsStored = state === bill.state && writtenOff === bill.writtenOff;
  if (isAsStored || bill.state === 'closed') return bill;

  const restated = { state, writtenOff, paidAt: state === 'paid' ? (bill.paidAt ?? now) : null };
  await tx.update(bills).set(restated).where(eq(bills.id, billId));
  if (state === 'paid' && bill.state !== 'paid') await announcePaid(tx, bill, now);
  return { ...bill, ...restated };
}

/** Changes to one bill take turns, and each sees all that came before it. */
export function withLockedBill<Result>(
  context: DataContext,
  billId: string,
  work: (tx: Transaction, bill: LoadedBill) => Promise<Result>,
): Promise<Result> {
  return withTargetLocked(context, { lock: lockBill }, billId, async (tx) =>
    work(tx, await loadBill(tx, billId)),
  );
}

export async function changeAsMember(
  context: Context,
  member: Caller,
  billId: string,
  change: (tx: Transaction, bill: LoadedBill) => Promise<void>,
): Promise<Bill> {
  const changed = await withLockedBill(context, billId, async (tx, bill) => {
    requireMember(bill, member);
    requireUnpaid(bill);
    await change(tx, bill);
    return restateBill(tx, billId, context.clock.now());
  });
  return toBill(context, changed);
}

/** `change` resolves to what it did, for the bill's history: nothing, for a repeated request. */
export async function changeAsStaff(
  context: Context,
  staff: StaffCaller,
  billId: string,
  change: (tx: Transaction, bill: LoadedBill, now: Date) => Promise<Change[]>,
): Promise<StaffBill> {
  const changed = await withLockedBill(context, billId, async (tx, bill) => {
    requireStaff(bill, staff);
    const now = context.clock.now();
    const changes = await change(tx, bill, now);
    if (changes.length === 0) return bill;
    await recordChanges(tx, { billId, staff, now }, changes);
    return restateBill(tx, billId, now);
  });
  return toStaffBill(context, changed);
}
