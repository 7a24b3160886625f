import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { LoyaltyBalance, LoyaltyEntry } from '@samobranka/core/contract/loyalty';
import { spendablePoints } from '@samobranka/core/rules/points';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { byTime, readCursor, toPage } from '../../db/paging';
import { loyaltyBalances, loyaltyEntries } from '../../db/tables/loyalty';
import { payments } from '../../db/tables/payments';
import { venues } from '../../db/tables/venues';
import { toVenueBrief, venueBriefColumns } from '../venues/venue-brief';

export async function listBalances(
  { db, clock }: DataContext,
  userId: string,
  { venueId, cursor, limit }: PageQuery & { venueId?: string },
): Promise<Page<LoyaltyBalance>> {
  const paging = byTime('newest', [loyaltyBalances.changedAt, loyaltyBalances.venueId], cursor);
  const rows = await db
    .select({
      points: loyaltyBalances,
      venue: venueBriefColumns,
      programme: {
        loyaltyPartner: venues.loyaltyPartner,
        bonusRatePct: venues.bonusRatePct,
        maxPointsPct: venues.maxPointsPct,
      },
    })
    .from(loyaltyBalances)
    .innerJoin(venues, eq(venues.id, loyaltyBalances.venueId))
    .where(
      and(
        eq(loyaltyBalances.userId, userId),
        venueId ? eq(loyaltyBalances.venueId, venueId) : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ points, venue, programme }) => ({
      venueId: venue.id,
      venue: toVenueBrief(venue, clock.now()),
      balance: points.balance,
      spendable: programme.loyaltyPartner ? spendablePoints(points) : 0,
      held: points.held,
      pending: points.pending,
      ...programme,
    }),
    key: ({ points }) => [points.changedAt, points.venueId],
  });
}

export async function listEntries(
  db: Executor,
  { userId, venueId }: { userId: string; venueId: string },
  { cursor, limit }: PageQuery,
): Promise<Page<LoyaltyEntry>> {
  const before = readCursor(z.int(), cursor);
  const rows = await db
    .select({ entry: loyaltyEntries, targetType: payments.targetType })
    .from(loyaltyEntries)
    .innerJoin(payments, eq(payments.id, loyaltyEntries.paymentId))
    .where(
      and(
        eq(loyaltyEntries.userId, userId),
        eq(loyaltyEntries.venueId, venueId),
        before === undefined ? undefined : lt(loyaltyEntries.position, before),
      ),
    )
    .orderBy(desc(loyaltyEntries.position))
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ entry: { position, createdAt, ...entry }, targetType }) => ({
      ...entry,
      targetType,
      createdAt: createdAt.toISOString(),
    }),
    key: ({ entry }) => entry.position,
  });
}
