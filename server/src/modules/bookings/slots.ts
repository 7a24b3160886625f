import type { DaySlots, Slot, SlotsQuery } from '@samobranka/core/contract/bookings';
import { instant } from '@samobranka/core/contract/common';
import {
  nearestFreeSlots,
  slotFault,
  slotsOn,
  takesBookings,
  type Booker,
  type SlotFault,
} from '@samobranka/core/rules/bookings';
import type { Schedule } from '@samobranka/core/rules/hours';
import { venueDate } from '@samobranka/core/rules/time';
import { eq, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { only, type Executor, type Transaction } from '../../db/connection';
import { readCursor, toPage } from '../../db/paging';
import { venues, type VenueRow } from '../../db/tables/venues';
import { findVenue } from '../venues/find-venue';
import { largestParty } from '../venues/seats';
import { utcOffsetOf } from '../venues/utc-offset';
import { noRoom, refuse } from './refusals';

export interface Wanted {
  startAt: Date;
  partySize: number;
}

function scheduleOf({ hours, closedDates, timeZone }: VenueRow, now: Date): Schedule {
  return { hours, closedDates, utcOffsetMinutes: utcOffsetOf(timeZone, now) };
}

async function withRoom(
  db: Executor,
  venue: VenueRow,
  times: Date[],
  except?: string,
): Promise<Slot[]> {
  const starts = sql.param(times.map((time) => time.toISOString()));
  const startAt = sql<string>`slot.start_at`;
  return db
    .select({ startAt, maxPartySize: largestParty({ startAt, except }) })
    .from(venues)
    .crossJoin(sql`unnest(${starts}::text[]) as slot (start_at)`)
    .where(eq(venues.id, venue.id))
    .orderBy(startAt);
}

export async function listSlots(
  { db, clock }: DataContext,
  venueId: string,
  { date, partySize, bookingId, cursor, limit }: SlotsQuery,
): Promise<DaySlots> {
  const now = clock.now();
  const venue = await findVenue(db, venueId);
  const times = takesBookings(venue) ? slotsOn(scheduleOf(venue, now), date, now) : [];
  const slots = await withRoom(db, venue, times, bookingId);
  const lastGiven = readCursor(instant, cursor) ?? '';
  const free = slots.filter((slot) => slot.maxPartySize >= partySize && slot.startAt > lastGiven);
  return {
    ...toPage(free, limit, { item: (slot) => slot, key: (slot) => slot.startAt }),
    full: slots.filter((slot) => slot.maxPartySize < partySize),
  };
}

/** A pause stops guests only: staff may still take a booking by phone. */
export function obstacleTo(
  venue: VenueRow,
  startAt: Date,
  now: Date,
  booker: Booker,
): SlotFault | 'not_bookable' | null {
  if (booker === 'guest' && !takesBookings(venue)) return 'not_bookable';
  return slotFault(scheduleOf(venue, now), startAt, now, booker);
}

export function checkSlot(venue: VenueRow, startAt: Date, now: Date, booker: Booker): void {
  const obstacle = obstacleTo(venue, startAt, now, booker);
  if (obstacle) throw refuse(obstacle);
}

/** The venue's row must be locked: that is what makes requests for the last seats take turns. */
export async function checkRoom(
  tx: Transaction,
  venue: VenueRow,
  wanted: Wanted & { id: string },
  now: Date,
): Promise<void> {
  const slot = only(await withRoom(tx, venue, [wanted.startAt], wanted.id));
  if (slot.maxPartySize >= wanted.partySize) return;

  const schedule = scheduleOf(venue, now);
  const sameDay = slotsOn(schedule, venueDate(wanted.startAt, schedule.utcOffsetMinutes), now);
  throw noRoom(nearestFreeSlots(await withRoom(tx, venue, sameDay, wanted.id), wanted));
}
