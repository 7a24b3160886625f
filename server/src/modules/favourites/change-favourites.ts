import { MAX_FAVOURITES } from '@samobranka/core/contract/favourites';
import { and, eq, ne } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { favourites } from '../../db/tables/favourites';
import { findVenue } from '../venues/find-venue';
import { tooManyFavourites } from './refusals';

export async function saveFavourite(
  { db, clock }: DataContext,
  userId: string,
  venueId: string,
): Promise<void> {
  await findVenue(db, venueId);
  const others = await db.$count(
    favourites,
    and(eq(favourites.userId, userId), ne(favourites.venueId, venueId)),
  );
  if (others >= MAX_FAVOURITES) throw tooManyFavourites();
  await db
    .insert(favourites)
    .values({ userId, venueId, createdAt: clock.now() })
    .onConflictDoNothing();
}

export async function removeFavourite(
  db: Executor,
  userId: string,
  venueId: string,
): Promise<void> {
  await db
    .delete(favourites)
    .where(and(eq(favourites.userId, userId), eq(favourites.venueId, venueId)));
}
