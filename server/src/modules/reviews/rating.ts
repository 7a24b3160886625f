import { MAX_STARS, type Rating } from '@samobranka/core/contract/reviews';
import { eq, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { starCounts, type ReviewRow } from '../../db/tables/reviews';
import { findVenue } from '../venues/find-venue';
import { lockVenue } from '../venues/lock-venue';
import { updateVenue } from '../venues/save-venues';

/** Counts a review into its venue's rating, or with -1 out of it. */
export async function tally(
  tx: Transaction,
  { venueId, stars }: Pick<ReviewRow, 'venueId' | 'stars'>,
  count: 1 | -1,
): Promise<void> {
  const { ratingSum, ratingCount } = await lockVenue(tx, venueId);
  await updateVenue(tx, venueId, {
    ratingSum: ratingSum + stars * count,
    ratingCount: ratingCount + count,
  });
  await tx
    .insert(starCounts)
    .values({ venueId, stars, count })
    .onConflictDoUpdate({
      target: [starCounts.venueId, starCounts.stars],
      set: { count: sql`${starCounts.count} + ${count}` },
    });
}

export async function readRating({ db }: DataContext, venueId: string): Promise<Rating> {
  const { ratingAvg, ratingCount } = await findVenue(db, venueId);
  const counted = await db.select().from(starCounts).where(eq(starCounts.venueId, venueId));
  const breakdown = Array.from({ length: MAX_STARS }, (_, place) => {
    const stars = MAX_STARS - place;
    return { stars, count: counted.find((row) => row.stars === stars)?.count ?? 0 };
  });
  return { ratingAvg, ratingCount, breakdown };
}
