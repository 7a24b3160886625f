import Fraction from 'fraction.js';
import { balanceOf, type Balance, type BillFacts, type BillLine, type Claim } from './bills';
import type { Kopecks } from './money';

export const NOTHING = new Fraction(0);
export const WHOLE = new Fraction(1);

/** Something that members take fractions of: a line, or the even split. */
export interface Divided {
  /** Each member's unpaid claim. */
  unpaid: Map<string, Fraction>;
  /** Paid or reserved. */
  covered: Fraction;
  unclaimed: Fraction;
}

export interface LineStanding extends Divided {
  line: BillLine;
}

/** Who has what, and what is left: the one model behind the server, the app and the web page. */
export interface Standing extends Balance {
  lines: LineStanding[];
  /** Its unpaid parts share whatever is unclaimed on the lines, so they follow a dish added later. */
  evenSplit: Divided & { parts: number | null };
}

export interface Portion {
  line: BillLine;
  fraction: Fraction;
}

function divide(claims: readonly Claim[] = []): Divided {
  const unpaid = new Map<string, Fraction>();
  let covered = NOTHING;
  let unclaimed = WHOLE;
  for (const { userId, shareFraction, state } of claims) {
    const fraction = new Fraction(shareFraction);
    unclaimed = unclaimed.sub(fraction);
    if (state !== 'unpaid') covered = covered.add(fraction);
    else if (userId) unpaid.set(userId, unpaid.get(userId)?.add(fraction) ?? fraction);
  }
  return { unpaid, covered, unclaimed };
}

export function claimsByLine(claims: readonly Claim[]): Map<string | null, Claim[]> {
  const groups = new Map<string | null, Claim[]>();
  for (const claim of claims) {
    const group = groups.get(claim.lineId);
    if (group) group.push(claim);
    else groups.set(claim.lineId, [claim]);
  }
  return groups;
}

export function standingOf(bill: BillFacts): Standing {
  const claims = claimsByLine(bill.claims);
  return {
    ...balanceOf(bill),
    lines: bill.lines.map((line) => ({ line, ...divide(claims.get(line.id)) })),
    evenSplit: { ...divide(claims.get(null)), parts: claims.has(null) ? bill.evenParts : null },
  };
}

export function heldBy({ unpaid }: Divided, userId: string): Fraction {
  return unpaid.get(userId) ?? NOTHING;
}

export function portions(
  { lines }: Standing,
  fractionOf: (line: LineStanding) => Fraction,
): Portion[] {
  return lines
    .map((standing) => ({ line: standing.line, fraction: fractionOf(standing) }))
    .filter(({ fraction }) => fraction.n > 0);
}

/** Summed exactly, and rounded half up once. */
export function worthOf(parts: readonly Portion[]): Kopecks {
  return parts
    .reduce((worth, { line, fraction }) => worth.add(fraction.mul(line.price * line.qty)), NOTHING)
    .round()
    .valueOf();
}
