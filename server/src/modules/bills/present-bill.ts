import type { Bill } from '@samobranka/core/contract/bills';
import { linkTo } from '@samobranka/core/contract/links';
import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { standingOf } from '@samobranka/core/rules/bill-standing';
import { INVITATION_LIFETIME, type Claim } from '@samobranka/core/rules/bills';
import { sum } from '@samobranka/core/rules/money';
import { sumsOf } from '@samobranka/core/rules/shares';
import { after } from '@samobranka/core/rules/time';
import Fraction from 'fraction.js';
import type { Context } from '../../context';
import { toVenueBrief } from '../venues/venue-brief';
import type { LoadedBill } from './load-bill';

type Presenting = Pick<Context, 'clock' | 'settings'>;

/** Twenty even payments on 60 lines leave 1,200 records; a phone needs only their 60 sums. */
function mergeClaims(claims: Claim[]): Claim[] {
  const merged = new Map<string, Claim>();
  for (const { lineId, userId, state, shareFraction: fraction } of claims) {
    const key = `${lineId} ${userId} ${state}`;
    const earlier = merged.get(key)?.shareFraction;
    const shareFraction = earlier ? new Fraction(earlier).add(fraction).toFraction() : fraction;
    merged.set(key, { lineId, userId, shareFraction, state });
  }
  return [...merged.values()];
}

export function toBill({ clock, settings }: Presenting, bill: LoadedBill): Bill {
  const now = clock.now();
  const facts = { ...bill, claims: mergeClaims(bill.claims) };
  const standing = standingOf(facts);
  const { lines, evenSplit, ...balance } = standing;
  const token = now < after(bill.createdAt, INVITATION_LIFETIME) ? bill.token : null;
  return {
    id: bill.id,
    venueId: bill.venueId,
    venue: toVenueBrief(bill.venue, now),
    table: bill.table,
    state: bill.state,
    code: token && bill.code,
    qrUrl: token && linkTo(settings.PUBLIC_URL, { kind: 'bill', value: token }),
    ...balance,
    evenParts: evenSplit.parts,
    lines: bill.lines,
    claims: facts.claims,
    contributions: bill.contributions.map(({ id, userId, method, amount, state }) => ({
      id,
      userId,
      method,
      amount,
      state,
    })),
    members: bill.members.map((member) => ({
      ...member,
      ...sumsOf(facts, standing, member.userId),
    })),
    createdAt: bill.createdAt.toISOString(),
    paidAt: bill.paidAt?.toISOString() ?? null,
  };
}

export function toStaffBill(context: Presenting, bill: LoadedBill): StaffBill {
  return {
    ...toBill(context, bill),
    createdBy: bill.createdBy,
    tips: sum(bill.contributions.map(({ state, tip }) => (state === 'paid' ? tip : 0))),
    contributions: bill.contributions.map((money) => ({
      ...money,
      createdAt: new Date(money.createdAt).toISOString(),
      reversible: money.reversible && bill.state !== 'closed',
    })),
  };
}
