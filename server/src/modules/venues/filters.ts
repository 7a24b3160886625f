import type { VenueFilters } from '@samobranka/core/contract/venues';
import { and, gte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { venues } from '../../db/tables/venues';
import { readSearch, type Search } from './search/read-search';
import { largestParty } from './seats';

const { placeholder } = sql;

/** `isOpenAt` in SQL, over the `weekRanges` of each venue and in its own time zone. */
function openAt(moment: SQLWrapper): SQL {
  const local = sql`timezone(time_zone, ${moment}::timestamptz)`;
  // The epoch began on a Thursday, 4,320 minutes into its week.
  const minute = sql`(floor(date_part('epoch', ${local}) / 60)::int + 4320) % 10080`;
  // As a CASE, since the planner takes a bare `@>` to match almost nothing and drops the index.
  return sql`case when open_minutes @> ${minute} and ${local}::date <> all(closed_dates) then true
    else open_minutes @> ${minute} + 10080 and ${local}::date - 1 <> all(closed_dates) end`;
}

const conditions = {
  cuisine: sql`cuisines @> array[${placeholder('cuisine')}::text]`,
  openNow: openAt(placeholder('now')),
  hasPromotions: sql`loyalty_partner and promoted_until > ${placeholder('now')}`,
  acceptsPreorder: sql`has_staff and accepts_preorder and not preorders_paused`,
  hasStaff: sql`has_staff`,
  tableAt: and(
    sql`has_staff and not bookings_paused`,
    openAt(placeholder('tableAt')),
    gte(largestParty({ startAt: placeholder('tableAt') }), placeholder('partySize')),
  ),
} satisfies { [Name in keyof VenueFilters]: SQL | undefined };

export type FilterName = keyof typeof conditions;

export function chosenFilters(filters: VenueFilters): FilterName[] {
  return (Object.keys(conditions) as FilterName[]).filter((name) => filters[name]);
}

export function passing(filters: FilterName[]): SQL | undefined {
  return and(...filters.map((name) => conditions[name]));
}

/** Takes the sides of a `MapBox`. */
export const inBox = sql`${venues.point} <@ box(
  point(${placeholder('left')}, ${placeholder('top')}), point(${placeholder('right')}, ${placeholder('bottom')}))`;

// The planner misjudges a query of many terms and then reads the whole table. Kept from seeing the
// terms, and by the offset from seeing any limit outside, it always goes by the search index.
const matches = (query: SQLWrapper): SQL => sql`
  (select * from ${venues} where search_terms @@ (select (${query})::tsquery) offset 0) as venues`;

/** Stands in place of the table. */
export const foundBySearch = matches(sql`
  case when exists (select from ${matches(placeholder('strict'))})
  then ${placeholder('strict')} else ${placeholder('lenient')}::tsquery end`);

/** A row filter that agrees with `foundBySearch` whenever at least one venue passes it. */
export const matchesSearch = sql`
  search_terms @@ coalesce(${placeholder('strict')}::tsquery, ${placeholder('lenient')})`;

/** The values for the placeholders of the filters and the search. */
export async function filterValues(
  { db, clock }: DataContext,
  city: string,
  filters: VenueFilters,
): Promise<Record<string, unknown> & Partial<Search>> {
  const { q, cuisine, tableAt, partySize = 1 } = filters;
  return {
    now: clock.now(),
    cuisine,
    tableAt: tableAt && new Date(tableAt),
    partySize,
    ...(q && (await readSearch(db, city, q))),
  };
}
