import { cityById, defaultCity, nearestCity } from '@samobranka/core/catalogue/cities';
import type { Page } from '@samobranka/core/contract/common';
import type { VenueCard, VenueListQuery, Viewport } from '@samobranka/core/contract/venues';
import type { Position } from '@samobranka/core/rules/distance';
import { toMapPoint } from '@samobranka/core/rules/mercator';
import { toMapBox } from '@samobranka/core/rules/viewport';
import { and, arrayContains, eq, sql, Subquery, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { DataContext } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { venueCuisines } from '../../db/tables/venue-lookups';
import { venues } from '../../db/tables/venues';
import { matching, within } from './filters';
import { cuisineTerm } from './search/terms';
import { toVenueCard, venueCardColumns } from './venue-card';

const sortKey = z.tuple([z.number(), z.int32(), z.number(), z.uuid()]);
type SortKey = [ratingAvg: number, ratingCount: number, distance: number, id: string];

/** The rows to look through, and the column of their index that gives the nearest first. */
interface Source {
  from: SQLWrapper;
  point: SQLWrapper;
  where: SQL | undefined;
}

function placeOf(
  { city, lat, lng }: VenueListQuery,
  homeCity: string,
): { city: string; origin: Position } {
  if (lat !== undefined && lng !== undefined) {
    return { city: city ?? nearestCity({ lat, lng }).id, origin: { lat, lng } };
  }
  const { id, centre } = cityById(city ?? homeCity) ?? defaultCity;
  return { city: id, origin: centre };
}

function hasViewport(query: Partial<Viewport>): query is Viewport {
  return ![query.south, query.west, query.north, query.east].includes(undefined);
}

function sourceOf(city: string, query: VenueListQuery): Source {
  const { cuisine } = query;
  if (hasViewport(query)) {
    const ofCuisine = cuisine ? arrayContains(venues.cuisines, [cuisine]) : undefined;
    return { from: venues, point: venues.point, where: and(within(toMapBox(query)), ofCuisine) };
  }
  if (!cuisine) return { from: venues, point: venues.point, where: eq(venues.city, city) };
  return {
    from: sql`${venueCuisines} join ${venues} on ${venues.id} = ${venueCuisines.venueId}`,
    point: venueCuisines.point,
    where: eq(venueCuisines.term, cuisineTerm(city, cuisine)),
  };
}

function beyond(
  sort: VenueListQuery['sort'],
  distance: SQL,
  [stars, reviews, lastDistance, id]: SortKey,
): SQL {
  const farther = sql`(${distance}, id) > (${lastDistance}, ${id})`;
  if (sort === 'distance') return farther;
  const rating = sql`(${stars}, ${reviews})`;
  return sql`(rating_avg, rating_count) <= ${rating} and ((rating_avg, rating_count) < ${rating} or ${farther})`;
}

export async function listVenues(
  context: DataContext,
  query: VenueListQuery,
  homeCity: string,
): Promise<Page<VenueCard>> {
  const { city, origin } = placeOf(query, homeCity);
  const source = sourceOf(city, query);
  const { x, y } = toMapPoint(origin);
  const distance = sql`${source.point} <-> point(${x}, ${y})`;
  const last = readCursor(sortKey, query.cursor);
  const where = and(
    source.where,
    await matching(context, city, query),
    last && beyond(query.sort, distance, last),
  );
  const order =
    query.sort === 'rating' ? sql`rating_avg desc, rating_count desc, distance` : sql`distance`;

  // Ordering by id as well would turn the index off, so ties are fetched whole and sorted outside.
  // Preparing the query could turn it off too, since the best plan depends on the values.
  const first = sql`
    select ${venues}.*, ${distance} as distance from ${source.from} where ${where}
    order by ${order} fetch first ${query.limit + 1} rows with ties`;
  const rows = await context.db
    .select({ ...venueCardColumns, distance: sql<number>`distance` })
    .from(new Subquery(first, venueCardColumns, 'venues'))
    .orderBy(order, venues.id)
    .limit(query.limit + 1);

  const now = context.clock.now();
  return toPage(rows, query.limit, {
    item: (row) => toVenueCard(row, now),
    key: (row): SortKey => [row.ratingAvg, row.ratingCount, row.distance, row.id],
  });
}
