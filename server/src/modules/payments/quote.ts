import type { Quote } from '@samobranka/core/contract/checkout';
import { unresolvedStates } from '@samobranka/core/rules/payments';
import { pointsCap, spendablePoints } from '@samobranka/core/rules/points';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared, type Executor } from '../../db/connection';
import { loyaltyBalances } from '../../db/tables/loyalty';
import { payments } from '../../db/tables/payments';
import { venues } from '../../db/tables/venues';
import type { Caller } from '../../http/caller';
import { found } from '../../refusal';
import { venueBriefColumns, type VenueBriefRow } from '../venues/venue-brief';
import type { Payable, Price } from './payable';
import { toPurchase } from './payment-view';
import { paymentUnderWay } from './refusals';
import { canSaveCards, listSavedCards } from './saved-cards';

const CARDS_OFFERED = 10;

const earlierPayments = prepared((db) =>
  db
    .select({ id: payments.id, requestHash: payments.requestHash })
    .from(payments)
    .where(
      or(
        eq(payments.id, sql.placeholder('id')),
        and(
          eq(payments.targetId, sql.placeholder('targetId')),
          eq(payments.userId, sql.placeholder('userId')),
          inArray(payments.state, unresolvedStates).inlineParams(),
        ),
      ),
    )
    .prepare('earlier_payments'),
);

/** Finds the payment that has this id. Without one, refuses a payer who has another under way. */
export async function findEarlierPayment(
  db: Executor,
  attempt: { id: string | null; targetId: string; userId: string },
): Promise<{ requestHash: string | null } | undefined> {
  const earlier = await earlierPayments(db).execute(attempt);
  const same = earlier.find((payment) => payment.id === attempt.id);
  if (!same && earlier[0]) throw paymentUnderWay(earlier[0].id);
  return same;
}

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

export async function quote<Target extends { id: string }>(
  { db, clock, settings }: Context,
  payable: Payable<Target>,
  payer: Caller,
  target: Target,
): Promise<Quote> {
  const now = clock.now();
  await findEarlierPayment(db, { id: null, targetId: target.id, userId: payer.id });
  const price = await payable.price(db, target, payer, now);
  const { venue, ...terms } = await findTerms(db, payer, price);

  const canSaveCard = canSaveCards(settings, payer);
  const cards = canSaveCard ? await listSavedCards(db, payer.id, { limit: CARDS_OFFERED }) : null;
  return {
    ...toPurchase(price, venue, now),
    ...terms,
    options: { canSaveCard, sbp: settings.PAYMENT_SBP, savedCards: cards?.items ?? [] },
    needsContact: settings.FISCAL_RECEIPTS && payer.kind === 'visitor',
  };
}
