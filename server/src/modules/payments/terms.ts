import type { Quote } from '@samobranka/core/contract/checkout';
import { pointsCap, spendablePoints } from '@samobranka/core/rules/points';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Executor } from '../../db/connection';
import { loyaltyBalances } from '../../db/tables/loyalty';
import { venues } from '../../db/tables/venues';
import type { Caller } from '../../http/caller';
import { found } from '../../refusal';
import { venueBriefColumns, type VenueBriefRow } from '../venues/venue-brief';
import type { Price } from './payable';

const venueAndPoints = prepared((db) =>
  db
    .select({
      venue: { ...venueBriefColumns, vatCode: venues.vatCode },
      isPartner: venues.loyaltyPartner,
      rates: { bonusRatePct: venues.bonusRatePct, maxPointsPct: venues.maxPointsPct },
      points: {
        balance: loyaltyBalances.balance,
        held: loyaltyBalances.held,
        pending: loyaltyBalances.pending,
      },
    })
    .from(venues)
    .leftJoin(
      loyaltyBalances,
      and(
        eq(loyaltyBalances.userId, sql.placeholder('userId')),
        eq(loyaltyBalances.venueId, venues.id),
      ),
    )
    .where(eq(venues.id, sql.placeholder('venueId')))
    .prepare('venue_and_points'),
);

/** What the venue offers this payer at this price. */
export interface Terms extends Pick<
  Quote,
  'bonusRatePct' | 'maxPointsPct' | 'balance' | 'spendable' | 'pointsCap' | 'maxPoints'
> {
  venue: VenueBriefRow & { vatCode: number };
}

export async function findTerms(db: Executor, payer: Caller, price: Price): Promise<Terms> {
  const [row] = await venueAndPoints(db).execute({ userId: payer.id, venueId: price.venueId });
  const { venue, isPartner, rates, points } = found(row);
  const { bonusRatePct, maxPointsPct } =
    isPartner && payer.kind === 'person' ? rates : { bonusRatePct: 0, maxPointsPct: 0 };
  const cap = pointsCap(price.subtotal, maxPointsPct);
  const spendable = points && isPartner ? spendablePoints(points) : 0;
  return {
    venue,
    bonusRatePct,
    maxPointsPct,
    balance: points?.balance ?? 0,
    spendable,
    pointsCap: cap,
    maxPoints: Math.min(cap, spendable),
  };
}
