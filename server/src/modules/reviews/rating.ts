import { MAX_STARS, type Rating } from '@samobranka/core/contract/reviews';
import { eq, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { starCounts, type ReviewRow } from '../../db/tables/reviews';
import { addToRatings } from '../venues/add-to-ratings';
import { findVenue } from '../venues/find-venue';

type Rated = Pick<ReviewRow, 'venueId' | 'stars'>;

/** Counts reviews into their venues' ratings, or with -1 out of them. */
export async function countStars(tx: Transaction, rated: Rated[], sign: 1 | -1): Promise<void> {
  await addToRatings(
    tx,
    rated.map(({ venueId, stars }) => ({ venueId, ratingSum: sign * stars, ratingCount: sign })),
  );

  const venueIds = sql`${sql.param(rated.map(({ venueId }) => venueId))}::uuid[]`;
  const stars = sql`${sql.param(rated.map((review) => review.stars))}::int[]`;
  await tx.execute(sql`
    insert into ${starCounts} (venue_id, stars, count)
    select venue_id, stars, count(*) * ${sign}
    from unnest(${venueIds}, ${stars}) as review (venue_id, stars)
    group by venue_id, stars
    on conflict (venue_id, stars) do update set count = ${starCounts.count} + excluded.count`);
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
