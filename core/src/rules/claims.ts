import Fraction from 'fraction.js';
import type { ClaimWish, EvenWish } from '../contract/bills';
import { heldBy, NOTHING, type Divided, type Standing } from './bill-standing';
import type { BillFacts, Claim } from './bills';

/** The most that a member's unpaid claim can be: what they hold already, and the rest. */
export function roomFor(divided: Divided, userId: string): Fraction {
  return divided.unclaimed.add(heldBy(divided, userId));
}

/** First come, first served: null when others have left too little. */
export function grantClaim(line: Divided, userId: string, wish: ClaimWish): Fraction | null {
  const room = roomFor(line, userId);
  const wanted = 'rest' in wish ? room : new Fraction(wish.numerator, wish.denominator);
  return wanted.n > 0 && wanted.lte(room) ? wanted : null;
}

/** The number of even parts, unless this member may still choose it because nobody else has one. */
export function fixedParts({ evenSplit }: Standing, userId: string): number | null {
  return roomFor(evenSplit, userId).equals(1) ? null : evenSplit.parts;
}

export function grantEvenParts(
  standing: Standing,
  userId: string,
  { parts, take }: EvenWish,
): Fraction | null {
  if ((fixedParts(standing, userId) ?? parts) !== parts) return null;
  if (standing.lines.every((line) => line.unclaimed.equals(0))) return null;
  return grantClaim(standing.evenSplit, userId, { numerator: take, denominator: parts });
}

/** The bill once a member's unpaid claim is replaced. A fraction of zero removes it. */
export function withClaim<Bill extends BillFacts>(
  bill: Bill,
  { userId, lineId }: Pick<Claim, 'userId' | 'lineId'>,
  fraction: Fraction,
): Bill {
  const claims = bill.claims.filter(
    (claim) => claim.state !== 'unpaid' || claim.userId !== userId || claim.lineId !== lineId,
  );
  if (fraction.n > 0) {
    claims.push({ lineId, userId, shareFraction: fraction.toFraction(), state: 'unpaid' });
  }
  return { ...bill, claims };
}

/**
 * Two beers stay two beers when staff correct five to six. When the claimed units no longer exist,
 * nobody can tell whose are gone, so the members choose again.
 */
export function claimsAfterRecount(claims: readonly Claim[], was: number, qty: number): Claim[] {
  const recounted = claims.map((claim) => ({
    ...claim,
    shareFraction: new Fraction(claim.shareFraction).mul(was, qty).toFraction(),
  }));
  const claimed = recounted.reduce((total, claim) => total.add(claim.shareFraction), NOTHING);
  return claimed.lte(1) ? recounted : [];
}
