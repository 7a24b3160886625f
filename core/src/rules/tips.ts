import type { Kopecks } from './money';

export const TIP_PERCENTS = [0, 5, 10, 15] as const;
type TipPercent = (typeof TIP_PERCENTS)[number];

/** Of the payer's own subtotal, before points, rounded half up to the kopeck. */
export function percentTip(subtotal: Kopecks, percent: TipPercent): Kopecks {
  return Number((BigInt(subtotal) * BigInt(percent) + 50n) / 100n);
}

/** A tip above the subtotal may be a slip of the finger. */
export function tipNeedsConfirming(tip: Kopecks, subtotal: Kopecks): boolean {
  return tip > subtotal;
}
