import { MAX_PAGE_SIZE } from '@samobranka/core/contract/common';
import type { VenueListQuery } from '@samobranka/core/contract/venues';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { venueCuisines } from '../../db/tables/venue-lookups';
import { venues } from '../../db/tables/venues';
import { byShape, UNNAMED } from './by-shape';
import { foundBySearch, inBox, passing, type FilterName } from './filters';
import { storedCard } from './venue-card';

const { placeholder } = sql;

/** However many venues tie for the last place on a page. */
const MOST_ROWS = MAX_PAGE_SIZE + 1;

interface Shape {
  filters: FilterName[];
  sort: VenueListQuery['sort'];
  searched: boolean;
  /** Covers a box of the map instead of a city. */
  boxed: boolean;
  /** Goes on after a cursor. */
  continued: boolean;
}

interface Source {
  from: SQLWrapper;
  where: SQL | undefined;
  /** The column whose index gives the nearest first. */
  point: SQLWrapper;
}

function sourceOf({ filters, sort, searched, boxed }: Shape): Source {
  if (searched || boxed) {
    const where = and(boxed ? inBox : sql`true`, passing(filters));
    return { from: searched ? foundBySearch : venues, where, point: venues.point };
  }
  if (filters.includes('cuisine') && sort === 'distance') {
    return {
      from: sql`${venueCuisines} join ${venues} on ${venues.id} = ${venueCuisines.venueId}`,
      where: and(
        eq(venueCuisines.term, placeholder('cuisineTerm')),
        passing(filters.filter((name) => name !== 'cuisine')),
      ),
      point: venueCuisines.point,
    };
  }
  const where = and(eq(venues.city, placeholder('city')), passing(filters));
  return { from: venues, where, point: venues.point };
}

function afterCursor({ sort }: Shape, distance: SQL): SQL {
  const farther = sql`(${distance}, id) > (${placeholder('distance')}, ${placeholder('id')})`;
  if (sort === 'distance') return farther;
  const rating = sql`(rating_avg, rating_count)`;
  const last = sql`(${placeholder('ratingAvg')}, ${placeholder('ratingCount')})`;
  return sql`${rating} <= ${last} and (${rating} < ${last} or ${farther})`;
}

/** Worth keeping prepared, and safe to: a search has the same plan whatever is typed. */
function isCommonSearch({ searched, filters, boxed, continued }: Shape): boolean {
  return searched && filters.length === 0 && !boxed && !continued;
}

export const listQuery = byShape((db, shape: Shape) => {
  const source = sourceOf(shape);
  const distance = sql`${source.point} <-> point(${placeholder('x')}, ${placeholder('y')})`;
  const where = and(source.where, shape.continued ? afterCursor(shape, distance) : undefined);
  const order =
    shape.sort === 'rating' ? sql`rating_avg desc, rating_count desc, distance` : sql`distance`;
  // A limit that it can see makes PostgreSQL plan even a prepared search afresh each time.
  const rows = shape.searched ? sql`(select ${placeholder('rows')}::int)` : placeholder('rows');

  // Ordering by id as well turns an index off, so there ties are fetched whole and sorted outside.
  const cut = shape.searched
    ? sql`order by ${order}, id limit ${rows}`
    : sql`order by ${order} fetch first ${rows} rows with ties`;
  const first = sql`select ${venues}.*, ${distance} as distance from ${source.from} where ${where} ${cut}`;
  return db
    .select({ card: storedCard, distance: sql<number>`distance` })
    .from(sql`(${first}) as venues`)
    .orderBy(order, venues.id)
    .limit(MOST_ROWS)
    .prepare(isCommonSearch(shape) ? `venue_search_by_${shape.sort}` : UNNAMED);
});
