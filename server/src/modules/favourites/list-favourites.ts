import type { PageQuery } from '@samobranka/core/contract/common';
import type { favouriteRoutes } from '@samobranka/core/contract/favourites';
import type { Reply } from '@samobranka/core/contract/route';
import { and, eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { favourites } from '../../db/tables/favourites';
import { venues } from '../../db/tables/venues';
import { storedCard, toVenueCard } from '../venues/venue-card';

export async function listFavourites(
  { db, clock }: DataContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Reply<typeof favouriteRoutes.list>> {
  const now = clock.now();
  const page = byTime('newest', [favourites.createdAt, favourites.venueId], cursor);
  const rows = await db
    .select({ card: storedCard, savedAt: favourites.createdAt })
    .from(favourites)
    .innerJoin(venues, eq(venues.id, favourites.venueId))
    .where(and(eq(favourites.userId, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1)
    .execute({ now });
  return toPage(rows, limit, {
    item: ({ card, savedAt }) => ({
      ...toVenueCard(card, now),
      venueId: card.id,
      userId,
      createdAt: savedAt.toISOString(),
    }),
    key: ({ card, savedAt }) => [savedAt, card.id],
  });
}

export async function listFavouriteIds(db: Executor, userId: string): Promise<string[]> {
  const rows = await db
    .select({ venueId: favourites.venueId })
    .from(favourites)
    .where(eq(favourites.userId, userId));
  return rows.map(({ venueId }) => venueId);
}
