import type { Caller } from '../../http/caller';
import { notFound } from '../../refusal';
import type { LoadedBill } from './load-bill';

export function isMember(bill: LoadedBill, userId: string): boolean {
  return bill.members.some((member) => member.userId === userId);
}

/** Staff run all of their venue's bills; a till, only those that it opened. */
export function runsBill(bill: LoadedBill, caller: Caller): boolean {
  return (
    bill.venueId === caller.venueId && (caller.kind !== 'till' || bill.createdBy === caller.id)
  );
}

export function requireMember(bill: LoadedBill, caller: Caller): void {
  if (!isMember(bill, caller.id)) throw notFound();
}

export function requireStaff(bill: LoadedBill, caller: Caller): void {
  if (!runsBill(bill, caller)) throw notFound();
}
