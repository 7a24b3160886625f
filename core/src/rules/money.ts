import { MAX_KOPECKS } from '../contract/common';

/** A whole number of kopecks. No float ever holds money. */
export type Kopecks = number;

export const ROUBLE: Kopecks = 100;

/** What the payment service takes from a card. */
export const MINIMUM_CHARGE: Kopecks = 1 * ROUBLE;
export const MAXIMUM_CHARGE: Kopecks = 350_000 * ROUBLE;

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function totalOf(lines: readonly { price: Kopecks; qty: number }[]): Kopecks {
  return sum(lines.map((line) => line.price * line.qty));
}

const TYPED_ROUBLES = /^(\d{1,3}(?:\s\d{3})+|\d+)(?:[.,](\d{0,2}))?\s*(?:₽|р\.?|руб\.?|rub)?$/i;

/** Reads `150,50`, `150.50`, `1 500` and `365р`. Null for anything ambiguous, such as `1,234`. */
export function parseRoubles(typed: string): Kopecks | null {
  const [, roubles, kopecks = ''] = TYPED_ROUBLES.exec(typed.trim()) ?? [];
  if (roubles === undefined) return null;
  const amount = Number(roubles.replace(/\s/g, '') + kopecks.padEnd(2, '0'));
  return amount <= MAX_KOPECKS ? amount : null;
}

const NO_BREAK_SPACE = '\u00a0';

export function groupDigits(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** `1 250` or `33,34`: kopecks only when there are any. */
export function formatAmount(amount: Kopecks): string {
  const kopecks = Math.abs(amount) % ROUBLE;
  const roubles = groupDigits((Math.abs(amount) - kopecks) / ROUBLE);
  const fraction = kopecks === 0 ? '' : `,${String(kopecks).padStart(2, '0')}`;
  return `${amount < 0 ? '−' : ''}${roubles}${fraction}`;
}

export function formatRoubles(amount: Kopecks): string {
  return `${formatAmount(amount)}${NO_BREAK_SPACE}₽`;
}
