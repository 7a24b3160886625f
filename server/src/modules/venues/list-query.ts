import { hash } from 'node:crypto';
import { MAX_PAGE_SIZE } from '@samobranka/core/contract/common';
import type { VenueListQuery } from '@samobranka/core/contract/venues';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { venueCuisines } from '../../db/tables/venue-lookups';
import { venues } from '../../db/tables/venues';
import { byShape, UNNAMED } from './by-shape';
import { foundBySearch, inBox, matchesSearch, passing, type FilterName } from './filters';
import { storedCard } from './venue-card';

const { placeholder } = sql;

/** Caps the rows returned when many venues tie for the last position on a page. */
const MAX_ROW_COUNT = MAX_PAGE_SIZE + 1;

/** How many venues a `scan` search reads before the `index` search takes over. */
const MAX_SCANNED_ROWS = 1000;

export interface ListShape {
  filters: FilterName[];
  sort: VenueListQuery['sort'];
  /**
   * `index` reads the matches and sorts them, which suits a rare word. `scan` reads venues in sort
   * order until a page of them has matched, which suits a common one.
   */
  search: 'none' | 'index' | 'scan';
  /** Covers a box of the map instead of a city. */
  hasBox: boolean;
  hasCursor: boolean;
}

interface Source {
  from: SQLWrapper;
  where: SQL | undefined;
  /** The column whose index returns the nearest rows first. */
  point: SQLWrapper;
}

// A limit that it can see makes PostgreSQL plan even a prepared statement on every call.
const rowLimit = sql`(select ${placeholder('rowLimit')}::int)`;
const origin = sql`point(${placeholder('x')}, ${placeholder('y')})`;

const orderBySort = {
  distance: sql`distance`,
  rating: sql`rating_avg desc, rating_count desc, distance`,
};

function buildCursorCondition({ sort, hasCursor }: ListShape, distance: SQL): SQL | undefined {
  if (!hasCursor) return undefined;
  const isFarther = sql`(${distance}, id) > (${placeholder('distance')}, ${placeholder('id')})`;
  if (sort === 'distance') return isFarther;
  const rating = sql`(rating_avg, rating_count)`;
  const cursorRating = sql`(${placeholder('ratingAvg')}, ${placeholder('ratingCount')})`;
  return sql`${rating} <= ${cursorRating} and (${rating} < ${cursorRating} or ${isFarther})`;
}

/** Every filter but these two keeps only venues with staff, which have smaller indexes of their own. */
function requiresStaff(filters: FilterName[]): boolean {
  return filters.some((name) => name !== 'cuisine' && name !== 'openNow');
}

function chooseSource({ filters, sort, hasBox }: ListShape): Source {
  if (filters.includes('cuisine') && !requiresStaff(filters) && sort === 'distance' && !hasBox) {
    return {
      from: sql`${venueCuisines} join ${venues} on ${venues.id} = ${venueCuisines.venueId}`,
      where: and(
        eq(venueCuisines.term, placeholder('cuisineTerm')),
        passing(filters.filter((name) => name !== 'cuisine')),
      ),
      point: venueCuisines.point,
    };
  }
  const area = hasBox ? inBox : eq(venues.city, placeholder('city'));
  return { from: venues, where: and(area, passing(filters)), point: venues.point };
}

function selectInSortOrder(shape: ListShape, rowCount: SQL | number): SQL {
  const source = chooseSource(shape);
  const distance = sql`${source.point} <-> ${origin}`;
  // Ordering by id as well disables the index, so ties are fetched whole and sorted afterwards.
  return sql`
    select ${venues}.*, ${distance} as distance from ${source.from}
    where ${and(source.where, buildCursorCondition(shape, distance))}
    order by ${orderBySort[shape.sort]} fetch first ${rowCount} rows with ties`;
}

function selectMatchesByScan(shape: ListShape): SQL {
  return sql`
    select * from (${selectInSortOrder(shape, MAX_SCANNED_ROWS)}) as venues where ${matchesSearch}
    order by ${orderBySort[shape.sort]} fetch first ${rowLimit} rows with ties`;
}

function selectMatchesByIndex(shape: ListShape): SQL {
  const distance = sql`${venues.point} <-> ${origin}`;
  const area = shape.hasBox ? inBox : sql`true`;
  return sql`
    select *, ${distance} as distance from ${foundBySearch}
    where ${and(area, passing(shape.filters), buildCursorCondition(shape, distance))}
    order by ${orderBySort[shape.sort]}, id limit ${rowLimit}`;
}

function selectPage(shape: ListShape): SQL {
  if (shape.search === 'index') return selectMatchesByIndex(shape);
  if (shape.search === 'scan') return selectMatchesByScan(shape);
  return selectInSortOrder(shape, rowLimit);
}

/** Whether the shape is frequent and its best plan is the same for any values. */
function canReusePlan({ filters, sort, search, hasBox, hasCursor }: ListShape): boolean {
  if (hasBox || hasCursor) return false;
  if (search !== 'none') return search === 'index' && filters.length === 0;
  const dependsOnCuisine = filters.includes('cuisine') && requiresStaff(filters);
  return sort === 'distance' && !dependsOnCuisine && !filters.includes('tableAt');
}

export const getListQuery = byShape((db, shape: ListShape) => {
  // PostgreSQL truncates a statement's name at 63 bytes, which the filter names could exceed.
  const statementName = `venue_list_${hash('sha1', JSON.stringify(shape))}`;
  return db
    .select({ card: storedCard, distance: sql<number>`distance` })
    .from(sql`(${selectPage(shape)}) as venues`)
    .orderBy(orderBySort[shape.sort], venues.id)
    .limit(MAX_ROW_COUNT)
    .prepare(canReusePlan(shape) ? statementName : UNNAMED);
});
