import type { StrandedVisits } from '@samobranka/core/contract/management';
import { activeStates } from '@samobranka/core/rules/bookings';
import { isOpenAt } from '@samobranka/core/rules/hours';
import { staffOrderSteps } from '@samobranka/core/rules/preorders';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import { bookings } from '../../db/tables/bookings';
import { preorders } from '../../db/tables/preorders';
import type { VenueRow } from '../../db/tables/venues';
import { utcOffsetOf } from '../venues/utc-offset';

type Visit = StrandedVisits['visits'][number];

const MAX_LISTED = 50;

async function bookingsAhead(db: Executor, venueId: string, now: Date): Promise<Visit[]> {
  const rows = await db
    .select({
      id: bookings.id,
      at: bookings.startAt,
      partySize: bookings.partySize,
      name: sql<string>`coalesce(${users.displayName}, ${bookings.guestName}, '')`,
    })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(
      and(
        eq(bookings.venueId, venueId),
        gte(bookings.startAt, now),
        inArray(bookings.state, activeStates),
      ),
    );
  return rows.map((row) => ({ ...row, kind: 'booking', at: row.at.toISOString() }));
}

async function ordersAhead(db: Executor, venueId: string, now: Date): Promise<Visit[]> {
  const rows = await db
    .select({
      id: preorders.id,
      at: preorders.pickupAt,
      number: preorders.number,
      name: preorders.pickupName,
    })
    .from(preorders)
    .where(
      and(
        eq(preorders.venueId, venueId),
        gte(preorders.pickupAt, now),
        inArray(preorders.state, staffOrderSteps.cancel.from),
      ),
    );
  return rows.map((row) => ({
    ...row,
    kind: 'preorder',
    number: row.number ?? 0,
    at: row.at.toISOString(),
  }));
}

/** The bookings and paid orders that are within the venue's hours now, and would not be. */
export async function findStrandedVisits(
  db: Executor,
  venue: VenueRow,
  changed: VenueRow,
  now: Date,
): Promise<StrandedVisits> {
  const utcOffsetMinutes = utcOffsetOf(venue.timeZone, now);
  const present = { ...venue, utcOffsetMinutes };
  const planned = { ...changed, utcOffsetMinutes };
  const stranded = [
    ...(await bookingsAhead(db, venue.id, now)),
    ...(await ordersAhead(db, venue.id, now)),
  ]
    .filter(({ at }) => isOpenAt(present, at) && !isOpenAt(planned, at))
    .sort((a, b) => a.at.localeCompare(b.at));
  return { count: stranded.length, visits: stranded.slice(0, MAX_LISTED) };
}
