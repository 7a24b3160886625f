import { z } from 'zod';
import { id, instant, pageOf, pageQuery } from './common';
import { payment } from './payments';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';

const loyaltyBalance = z
  .object({
    venueId: id,
    venue: venueBrief,
    /** Below zero when a refund took back points that had been spent. */
    balance: z.int(),
    spendable: z.int(),
    /** Set aside by payments under way. */
    held: z.int(),
    /** Earned by pre-orders that staff have not accepted yet. */
    pending: z.int(),
    /** False once the venue has left the programme: the points stay, but cannot be spent. */
    loyaltyPartner: z.boolean(),
    bonusRatePct: z.number(),
    maxPointsPct: z.number(),
  })
  .meta({ id: 'LoyaltyBalance' });
export type LoyaltyBalance = z.output<typeof loyaltyBalance>;

const loyaltyEntry = z
  .object({
    id,
    userId: id,
    venueId: id,
    /** A `refund` above zero returns spent points; below zero it takes back earned ones. */
    delta: z.int(),
    reason: z.enum(['earn', 'spend', 'refund']),
    paymentId: id,
    targetType: payment.shape.targetType,
    createdAt: instant,
  })
  .meta({ id: 'LoyaltyEntry' });
export type LoyaltyEntry = z.output<typeof loyaltyEntry>;

export const loyaltyRoutes = defineRoutes('loyalty', {
  balances: {
    method: 'GET',
    path: '/loyalty',
    summary: 'My points at each venue, the latest to change first',
    access: 'user',
    query: pageQuery.extend({ venueId: id.optional() }),
    reply: pageOf(loyaltyBalance),
  },
  entries: {
    method: 'GET',
    path: '/loyalty/:venueId/entries',
    summary: 'My ledger at one venue, newest first',
    access: 'user',
    params: z.object({ venueId: id }),
    query: pageQuery,
    reply: pageOf(loyaltyEntry),
  },
});
