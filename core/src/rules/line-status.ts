import type Fraction from 'fraction.js';
import { claimsByLine, heldBy, type LineStanding, type Standing } from './bill-standing';
import type { BillFacts, BillLine, Claim } from './bills';

/** A fraction of a line as people say it: two of five beers, or a third of the teapot. */
type Helping = { units: number } | { part: string };

type LineNote =
  | { kind: 'unclaimed' | 'mine' | 'paid' | 'reserved' | 'split' }
  | { kind: 'partly_mine' | 'partly_left'; helping: Helping }
  | { kind: 'claimed'; userIds: string[] };

/** A line as one member sees it. Plain data, so that an unchanged line compares equal. */
export interface LineStatus extends BillLine {
  mark: 'mine' | 'free' | 'taken';
  note: LineNote;
  /** Everyone with a claim on it, paid or not. */
  userIds: string[];
}

export function helpingOf({ qty }: BillLine, fraction: Fraction): Helping {
  const units = fraction.mul(qty);
  return units.d === 1n ? { units: units.valueOf() } : { part: fraction.toFraction() };
}

function holdersOf(claims: Claim[]): string[] {
  return [...new Set(claims.flatMap(({ userId }) => userId ?? []))];
}

function noteOnTaken(claims: Claim[]): LineNote {
  const userIds = holdersOf(claims.filter(({ state }) => state === 'unpaid'));
  if (userIds.length > 0) return { kind: 'claimed', userIds };
  return { kind: claims.some(({ state }) => state === 'reserved') ? 'reserved' : 'paid' };
}

function statusOf(
  standing: Standing,
  divided: LineStanding,
  claims: Claim[],
  userId: string,
): Pick<LineStatus, 'mark' | 'note'> {
  const { line, unclaimed } = divided;
  const mine = heldBy(divided, userId);
  // Cash may pay a bill without naming its dishes.
  if (standing.settled > 0 && standing.unpaid === 0)
    return { mark: 'taken', note: { kind: 'paid' } };
  if (mine.equals(1)) return { mark: 'mine', note: { kind: 'mine' } };
  if (mine.n > 0) {
    return { mark: 'mine', note: { kind: 'partly_mine', helping: helpingOf(line, mine) } };
  }
  if (unclaimed.equals(0)) return { mark: 'taken', note: noteOnTaken(claims) };
  if (standing.evenSplit.unpaid.size > 0) return { mark: 'free', note: { kind: 'split' } };
  if (unclaimed.equals(1)) return { mark: 'free', note: { kind: 'unclaimed' } };
  return { mark: 'free', note: { kind: 'partly_left', helping: helpingOf(line, unclaimed) } };
}

export function lineStatuses(bill: BillFacts, standing: Standing, userId: string): LineStatus[] {
  const byLine = claimsByLine(bill.claims);
  return standing.lines.map((divided) => {
    const claims = byLine.get(divided.line.id) ?? [];
    return {
      ...divided.line,
      ...statusOf(standing, divided, claims, userId),
      userIds: holdersOf(claims),
    };
  });
}

/** `Морс × 2` */
export function lineTitle({ name, qty }: Pick<BillLine, 'name' | 'qty'>): string {
  return qty > 1 ? `${name} × ${qty}` : name;
}

const PART_SIGNS: Record<string, string> = {
  '1/2': '½',
  '1/3': '⅓',
  '2/3': '⅔',
  '1/4': '¼',
  '3/4': '¾',
};

/** `⅓`, or `2/7` where there is no such sign. */
export function formatPart(part: string): string {
  return PART_SIGNS[part] ?? part;
}
