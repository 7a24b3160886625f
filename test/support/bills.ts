import { randomUUID } from 'node:crypto';
import { billRoutes, type Bill } from '@samobranka/core/contract/bills';
import type { BillTarget } from '@samobranka/core/contract/checkout';
import { readLink } from '@samobranka/core/contract/links';
import {
  staffBillRoutes,
  type NewSettlement,
  type StaffBill,
} from '@samobranka/core/contract/staff-bills';
import { ROUBLE, type Kopecks } from '@samobranka/core/rules/money';
import type { ApiClient } from './api-client';

export type Dish = [name: string, roubles: number, qty?: number];

/** 3,000 ₽ in all. */
export const DINNER: Dish[] = [
  ['Пельмени с судаком', 640],
  ['Чайник сбитня', 600],
  ['Бефстроганов', 800],
  ['Вареники с вишней', 560],
  ['Морс', 200, 2],
];

export function openBill(staff: ApiClient, dishes = DINNER, table = '7'): Promise<StaffBill> {
  const lines = dishes.map(([name, roubles, qty = 1]) => ({
    name,
    price: Math.round(roubles * ROUBLE),
    qty,
  }));
  return staff.call(staffBillRoutes.open, { body: { id: randomUUID(), table, lines } });
}

export function tokenOf(bill: Bill): string {
  return readLink(bill.qrUrl ?? '')?.value ?? '';
}

export function joinBill(guest: ApiClient, bill: Bill): Promise<Bill> {
  return guest.call(billRoutes.join, { body: { token: tokenOf(bill) } });
}

export function readBill(reader: ApiClient, { id }: { id: string }): Promise<Bill> {
  return reader.call(billRoutes.get, { params: { id } });
}

export function lineOf(bill: Bill, index: number): { id: string; lineId: string } {
  return { id: bill.id, lineId: bill.lines[index]?.id ?? '' };
}

export function claim(
  guest: ApiClient,
  bill: Bill,
  lineIndex: number,
  numerator = 1,
  denominator = 1,
): Promise<Bill> {
  const params = lineOf(bill, lineIndex);
  return guest.call(billRoutes.claim, { params, body: { numerator, denominator } });
}

export function share({ id }: { id: string }): BillTarget {
  return { type: 'bill', id, scope: 'share' };
}

export function wholeBill({ id }: { id: string }): BillTarget {
  return { type: 'bill', id, scope: 'all' };
}

export function takeCash(
  staff: ApiClient,
  { id }: { id: string },
  amount: Kopecks,
  details: Partial<NewSettlement> = {},
): Promise<StaffBill> {
  const body = { id: randomUUID(), method: 'cash' as const, amount, ...details };
  return staff.call(staffBillRoutes.settle, { params: { id }, body });
}
