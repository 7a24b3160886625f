import type { VenueFilters } from '@samobranka/core/contract/venues';
import type { MapBox } from '@samobranka/core/rules/viewport';
import { and, gte, sql, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { venues } from '../../db/tables/venues';
import { searchCondition } from './search/search-condition';
import { largestParty } from './seats';

/** `isOpenAt` in SQL, over the `weekRanges` of each venue and in its own time zone. */
function openAt(moment: Date): SQL {
  const local = sql`timezone(time_zone, ${moment.toISOString()}::timestamptz)`;
  // The epoch began on a Thursday, 4,320 minutes into its week.
  const minute = sql`(floor(date_part('epoch', ${local}) / 60)::int + 4320) % 10080`;
  // As a CASE, since the planner takes a bare `@>` to match almost nothing and drops the index.
  return sql`case when open_minutes @> ${minute} and ${local}::date <> all(closed_dates) then true
    else open_minutes @> ${minute} + 10080 and ${local}::date - 1 <> all(closed_dates) end`;
}

function hasTable(startAt: Date, partySize: number): SQL | undefined {
  return and(
    sql`has_staff and not bookings_paused`,
    openAt(startAt),
    gte(largestParty({ startAt }), partySize),
  );
}

/** All the filters but the cuisine, which the list and the map look up in different ways. */
export async function matching(
  { db, clock }: DataContext,
  city: string,
  filters: VenueFilters,
): Promise<SQL | undefined> {
  const { q, openNow, hasPromotions, acceptsPreorder, hasStaff, tableAt, partySize = 1 } = filters;
  const now = clock.now();
  return and(
    q ? await searchCondition(db, city, q) : undefined,
    openNow ? openAt(now) : undefined,
    hasPromotions ? sql`loyalty_partner and promoted_until > ${now.toISOString()}` : undefined,
    acceptsPreorder ? sql`has_staff and accepts_preorder and not preorders_paused` : undefined,
    hasStaff ? sql`has_staff` : undefined,
    tableAt ? hasTable(new Date(tableAt), partySize) : undefined,
  );
}

export function within({ left, top, right, bottom }: MapBox): SQL {
  return sql`${venues.point} <@ box(point(${left}, ${top}), point(${right}, ${bottom}))`;
}
