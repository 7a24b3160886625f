import { MINIMUM_CHARGE, ROUBLE, type Kopecks } from './money';

/** What one point is worth. */
export const POINT: Kopecks = ROUBLE;

/** Rates have two decimals, so in hundredths of a percent the product is a whole number. */
function wholePointsIn(amount: Kopecks, percent: number): number {
  const hundredths = BigInt(Math.round(percent * 100));
  return Number((BigInt(amount) * hundredths) / BigInt(100 * 100 * POINT));
}

/** `amount` is what the card pays, without the tip. */
export function pointsEarned(amount: Kopecks, bonusRatePct: number): number {
  return wholePointsIn(amount, bonusRatePct);
}

export function pointsCap(subtotal: Kopecks, maxPointsPct: number): number {
  return wholePointsIn(subtotal, maxPointsPct);
}

interface PointsBalance {
  /** The sum of the ledger. A refund can take it below zero. */
  balance: number;
  /** Set aside by payments under way. */
  held: number;
  /** Earned by pre-orders that staff have not accepted yet. */
  pending: number;
}

export function spendablePoints({ balance, held, pending }: PointsBalance): number {
  return Math.max(0, balance - held - pending);
}

export function cardCharge(sums: { subtotal: Kopecks; pointsUsed: number; tip: Kopecks }): Kopecks {
  return sums.subtotal - sums.pointsUsed * POINT + sums.tip;
}

export function isTooSmallToCharge(charge: Kopecks): boolean {
  return charge > 0 && charge < MINIMUM_CHARGE;
}

/** What "Maximum" picks: the most points that leave the card nothing, or enough to charge. */
export function mostPoints(quote: { subtotal: Kopecks; maxPoints: number }, tip: Kopecks): number {
  const charge = cardCharge({ subtotal: quote.subtotal, pointsUsed: quote.maxPoints, tip });
  return isTooSmallToCharge(charge) ? Math.max(0, quote.maxPoints - 1) : quote.maxPoints;
}
