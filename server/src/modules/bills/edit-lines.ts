import { isDeepStrictEqual } from 'node:util';
import { MAX_KOPECKS } from '@samobranka/core/contract/common';
import {
  MAX_BILL_LINES,
  type LineFields,
  type NewLine,
  type StaffBill,
} from '@samobranka/core/contract/staff-bills';
import { balanceOf, isUntouchedByMoney, type BillLine } from '@samobranka/core/rules/bills';
import { claimsAfterRecount } from '@samobranka/core/rules/claims';
import { totalOf } from '@samobranka/core/rules/money';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { billLines, claims } from '../../db/tables/bills';
import type { StaffCaller } from '../../http/caller';
import { found } from '../../refusal';
import { changeAsStaff } from './change-bill';
import type { LoadedBill } from './load-bill';
import {
  billTooLarge,
  idTaken,
  lastLine,
  linePaidFor,
  requireUnpaid,
  totalBelowMoney,
} from './refusals';

interface LineAddress {
  id: string;
  lineId: string;
}

const fieldsOf = ({ name, price, qty }: LineFields): LineFields => ({ name, price, qty });

const lineAt = ({ id, lineId }: LineAddress): SQL | undefined =>
  and(eq(billLines.billId, id), eq(billLines.id, lineId));

export function requireWithinLimits(lines: LineFields[]): void {
  if (lines.length > MAX_BILL_LINES || totalOf(lines) > MAX_KOPECKS) throw billTooLarge();
}

export async function insertLines(
  tx: Transaction,
  billId: string,
  lines: NewLine[],
): Promise<void> {
  await tx.insert(billLines).values(lines.map((line) => ({ ...line, billId })));
}

function editableLine(bill: LoadedBill, lineId: string): BillLine {
  const line = found(bill.lines.find(({ id }) => id === lineId));
  requireUnpaid(bill);
  if (!isUntouchedByMoney(bill, lineId)) throw linePaidFor();
  return line;
}

function requireAcceptable(bill: LoadedBill, lines: LineFields[]): void {
  const { settled, reserved } = balanceOf(bill);
  if (totalOf(lines) < settled + reserved) throw totalBelowMoney(settled + reserved);
  if (lines.length === 0) throw lastLine();
  requireWithinLimits(lines);
}

function isNew(bill: LoadedBill, line: NewLine): boolean {
  const stored = bill.lines.find(({ id }) => id === line.id);
  if (stored && !isDeepStrictEqual(fieldsOf(stored), fieldsOf(line))) throw idTaken();
  return !stored;
}

export function addLines(
  context: Context,
  staff: StaffCaller,
  billId: string,
  lines: NewLine[],
): Promise<StaffBill> {
  return changeAsStaff(context, staff, billId, async (tx, bill) => {
    const added = lines.filter((line) => isNew(bill, line));
    if (added.length === 0) return [];
    requireUnpaid(bill);
    requireWithinLimits([...bill.lines, ...added]);
    await insertLines(tx, billId, added);
    return added.map((line) => ({ kind: 'line_added', line: fieldsOf(line) }));
  });
}

async function recountClaims(
  tx: Transaction,
  bill: LoadedBill,
  line: BillLine,
  qty: number,
): Promise<void> {
  const onLine = bill.claims.filter((claim) => claim.lineId === line.id);
  const kept = claimsAfterRecount(onLine, line.qty, qty).map(({ userId, shareFraction }) => ({
    billId: bill.id,
    lineId: line.id,
    userId,
    shareFraction,
  }));
  await tx.delete(claims).where(and(eq(claims.billId, bill.id), eq(claims.lineId, line.id)));
  if (kept.length > 0) await tx.insert(claims).values(kept);
}

export function changeLine(
  context: Context,
  staff: StaffCaller,
  address: LineAddress,
  changes: Partial<LineFields>,
): Promise<StaffBill> {
  return changeAsStaff(context, staff, address.id, async (tx, bill) => {
    const stored = editableLine(bill, address.lineId);
    const was = fieldsOf(stored);
    const line = { ...was, ...changes };
    if (isDeepStrictEqual(line, was)) return [];
    requireAcceptable(bill, [...bill.lines.filter((other) => other !== stored), line]);

    await tx.update(billLines).set(line).where(lineAt(address));
    if (line.qty !== was.qty) await recountClaims(tx, bill, stored, line.qty);
    return [{ kind: 'line_changed', line, was }];
  });
}

export function removeLine(
  context: Context,
  staff: StaffCaller,
  address: LineAddress,
): Promise<StaffBill> {
  return changeAsStaff(context, staff, address.id, async (tx, bill) => {
    const line = editableLine(bill, address.lineId);
    const others = bill.lines.filter((other) => other !== line);
    requireAcceptable(bill, others);
    await tx.delete(billLines).where(lineAt(address));
    return [{ kind: 'line_removed', line: fieldsOf(line) }];
  });
}
