import { MAX_PARTY_SIZE, type BookingState } from '@samobranka/core/contract/bookings';
import { seatHoldingStates } from '@samobranka/core/rules/bookings';
import { and, eq, gt, inArray, lt, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bookings } from '../../db/tables/bookings';
import { venues } from '../../db/tables/venues';

// The one rule of seats. It is SQL about the `venues` row of the query that uses it, so that a
// search over a city and a single booking ask the same question.

const other = alias(bookings, 'other');
const visit = sql`make_interval(mins => ${venues.visitMinutes})`;

interface Visit {
  startAt: SQLWrapper | Date;
  /** A booking to leave out of the count. */
  except?: SQLWrapper | string;
}

/** The most guests who sit at once during a visit: a running sum of arrivals and departures. */
export function guestsDuring(
  { startAt, except }: Visit,
  states: readonly BookingState[],
): SQL<number> {
  const overlaps = and(
    eq(other.venueId, venues.id),
    gt(other.startAt, sql`${startAt}::timestamptz - ${visit}`),
    lt(other.startAt, sql`${startAt}::timestamptz + ${visit}`),
    inArray(other.state, states),
    except ? ne(other.id, except) : undefined,
  );
  const seated = sql`
    select sum(door.guests) over (order by door.at) as guests
    from ${bookings} as ${other}, lateral (values
      (${other.startAt}, ${other.partySize}),
      (${other.startAt} + ${visit}, -${other.partySize})
    ) as door (at, guests)
    where ${overlaps}`;
  return sql`(select coalesce(max(guests), 0)::int from (${seated}) as seated)`;
}

/** The largest party that fits for a whole visit. A venue that has not set its seats takes any. */
export function largestParty(wanted: Visit): SQL<number> {
  const free = sql`${venues.seats} - ${guestsDuring(wanted, seatHoldingStates)}`;
  return sql`(case when ${venues.seats} is null then ${MAX_PARTY_SIZE}::int
    else greatest(0, least(${MAX_PARTY_SIZE}::int, ${free})) end)`;
}
