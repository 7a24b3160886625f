import { MINIMUM_CHARGE, sum, totalOf, type Kopecks } from './money';
import { DAY, type Moment } from './time';

export const billStates = ['open', 'partially_paid', 'paid', 'closed'] as const;
export type BillState = (typeof billStates)[number];

export type BillEnding = 'close' | 'void';

/** How long a bill's code and QR admit guests. */
export const INVITATION_LIFETIME = DAY;

export interface BillLine {
  id: string;
  name: string;
  price: Kopecks;
  qty: number;
}

/** A fraction of a line. Paying for a claim changes its state, so a line's claims never exceed 1. */
export interface Claim {
  /** Null for parts of the even split: two of five are 2/5. */
  lineId: string | null;
  /** Null when money covers a fraction that nobody had claimed, or whose member is gone. */
  userId: string | null;
  shareFraction: string;
  state: 'unpaid' | 'reserved' | 'paid';
}

/** Money that the bill has received or is about to. */
export interface Contribution {
  id: string;
  userId: string | null;
  method: 'online' | 'cash' | 'terminal';
  amount: Kopecks;
  state: 'reserved' | 'paid';
}

/** Every sum on a bill follows from these. */
export interface BillFacts {
  lines: readonly BillLine[];
  claims: readonly Claim[];
  contributions: readonly Contribution[];
  /** Into how many parts the even split was last cut. */
  evenParts: number | null;
}

export interface Balance {
  total: Kopecks;
  settled: Kopecks;
  reserved: Kopecks;
  /** A remainder too small to charge. */
  writtenOff: Kopecks;
  unpaid: Kopecks;
  /** What is unpaid and not reserved. */
  free: Kopecks;
}

export function contributed(
  contributions: readonly Contribution[],
  state: Contribution['state'],
): Kopecks {
  return sum(contributions.map((money) => (money.state === state ? money.amount : 0)));
}

export function balanceOf(bill: Pick<BillFacts, 'lines' | 'contributions'>): Balance {
  const total = totalOf(bill.lines);
  const settled = contributed(bill.contributions, 'paid');
  const reserved = contributed(bill.contributions, 'reserved');
  const remainder = total - settled;
  const writtenOff = settled > 0 && reserved === 0 && remainder < MINIMUM_CHARGE ? remainder : 0;
  const unpaid = remainder - writtenOff;
  return { total, settled, reserved, writtenOff, unpaid, free: unpaid - reserved };
}

export function stateOf({ settled, unpaid }: Balance): Exclude<BillState, 'closed'> {
  if (settled === 0) return 'open';
  return unpaid === 0 ? 'paid' : 'partially_paid';
}

export function awaitsMoney(state: BillState): boolean {
  return state === 'open' || state === 'partially_paid';
}

/** Staff close a paid bill, or void one with nothing paid or reserved. Either is final. */
export function endingOf(bill: { state: BillState; reserved: Kopecks }): BillEnding | null {
  if (bill.state === 'paid') return 'close';
  return bill.state === 'open' && bill.reserved === 0 ? 'void' : null;
}

/** Once a bill is paid, the members who paid or claimed may review the visit. */
export function mayReview(bill: BillFacts & { paidAt: Moment | null }, userId: string): boolean {
  const tookPart = [...bill.claims, ...bill.contributions].some((part) => part.userId === userId);
  return bill.paidAt !== null && tookPart;
}

/** Staff may change or remove only a line of which nothing is paid or reserved. */
export function isUntouchedByMoney({ claims }: Pick<BillFacts, 'claims'>, lineId: string): boolean {
  return claims.every((claim) => claim.lineId !== lineId || claim.state === 'unpaid');
}

/** `7` is shown as «Стол 7», while «Веранда» stays as the waiter typed it. */
export function isTableNumber(table: string): boolean {
  return /^\d/.test(table);
}

/** `004 512` */
export function formatBillCode(code: string): string {
  return `${code.slice(0, 3)}\u00a0${code.slice(3)}`;
}
