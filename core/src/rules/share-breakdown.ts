import Fraction from 'fraction.js';
import type { EvenWish } from '../contract/bills';
import { heldBy, portions, worthOf, type Portion, type Standing } from './bill-standing';
import { fixedParts, roomFor } from './claims';
import { MINIMUM_CHARGE, sum, type Kopecks } from './money';
import { dueFrom, evenPortions, shareOf } from './shares';

/** The even split as one member may join it. */
export interface EvenOffer {
  parts: number;
  /** Somebody else has a part, so the number of parts stays. */
  isFixed: boolean;
  /** The member's unpaid parts, and the most that they could have. */
  taken: number;
  most: number;
  /** All that is unclaimed, which the unpaid parts divide. */
  pool: Kopecks;
}

export function evenOffer(standing: Standing, userId: string, suggestedParts: number): EvenOffer {
  const { evenSplit } = standing;
  const parts = evenSplit.parts ?? suggestedParts;
  const pool = worthOf(portions(standing, (line) => line.unclaimed));
  return {
    parts,
    isFixed: fixedParts(standing, userId) !== null,
    taken: heldBy(evenSplit, userId).mul(parts).valueOf(),
    most: pool > 0 ? roomFor(evenSplit, userId).mul(parts).valueOf() : 0,
    pool,
  };
}

export function worthOfParts(standing: Standing, { take, parts }: EvenWish): Kopecks {
  return worthOf(evenPortions(standing, new Fraction(take, parts)));
}

/** Terms that, each rounded as it is shown, add up to exactly what the member owes. */
export interface ShareBreakdown {
  dishes: (Portion & { amount: Kopecks })[];
  even: (EvenWish & { amount: Kopecks }) | null;
  /** Odd kopecks: of the terms above, and those that fall to the last payer. */
  rounding: Kopecks;
  /** Zero or less: money taken for the table as a whole has left less than this share. */
  coveredByOthers: Kopecks;
  due: Kopecks;
}

export function breakdownOf(standing: Standing, userId: string): ShareBreakdown {
  const dishes = portions(standing, (line) => heldBy(line, userId)).map((portion) => ({
    ...portion,
    amount: worthOf([portion]),
  }));
  const { parts, taken: take } = evenOffer(standing, userId, 1);
  const amount = worthOfParts(standing, { take, parts });

  const due = dueFrom(standing, userId, 'share');
  const shortOfShare = due - shareOf(standing, userId);
  const coveredByOthers = shortOfShare <= -MINIMUM_CHARGE ? shortOfShare : 0;
  const terms = sum(dishes.map((dish) => dish.amount)) + amount + coveredByOthers;
  return {
    dishes,
    even: take > 0 ? { take, parts, amount } : null,
    rounding: due - terms,
    coveredByOthers,
    due,
  };
}
