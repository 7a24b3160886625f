import type { Diary, StaffBooking, StaffBookingsQuery } from '@samobranka/core/contract/bookings';
import type { Page } from '@samobranka/core/contract/common';
import { DIARY_DAYS_BACK, seatedStates } from '@samobranka/core/rules/bookings';
import { addDays, after, DAY, startOfVenueDay, venueDate } from '@samobranka/core/rules/time';
import { and, count, eq, gte, inArray, lt, sql, sum, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { byTime, toPage } from '../../db/paging';
import { users } from '../../db/tables/accounts';
import { awaitsStaff, bookings } from '../../db/tables/bookings';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { findVenue } from '../venues/find-venue';
import { guestsDuring } from '../venues/seats';
import { utcOffsetOf } from '../venues/utc-offset';
import { toBookingFacts } from './booking-facts';
import { isBooking, startAskedFor, type BookingKey } from './booking-rows';

async function selectBookings(
  { db, clock }: DataContext,
  { where, orderBy = [], limit }: { where?: SQL; orderBy?: SQL[]; limit: number },
): Promise<StaffBooking[]> {
  const rows = await db
    .select({
      booking: bookings,
      user: { name: users.displayName, phone: users.phone, email: users.email },
      guestsAround: guestsDuring({ startAt: startAskedFor, except: bookings.id }, seatedStates),
      timeZone: venues.timeZone,
    })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ booking, user, guestsAround, timeZone }) => ({
    ...toBookingFacts(booking),
    guest: user ?? { name: booking.guestName ?? '', phone: booking.guestPhone, email: null },
    guestsAround,
    utcOffsetMinutes: utcOffsetOf(timeZone, clock.now()),
  }));
}

export async function readStaffBooking(
  context: DataContext,
  key: BookingKey,
): Promise<StaffBooking> {
  const [booking] = await selectBookings(context, { where: isBooking(key), limit: 1 });
  return found(booking);
}

function sinceDaysAgo(days: number, now: Date, utcOffsetMinutes: number): SQL {
  const date = addDays(venueDate(now, utcOffsetMinutes), -days);
  return gte(bookings.startAt, startOfVenueDay(date, utcOffsetMinutes));
}

function onDate(date: string, utcOffsetMinutes: number): SQL | undefined {
  const midnight = startOfVenueDay(date, utcOffsetMinutes);
  return and(gte(bookings.startAt, midnight), lt(bookings.startAt, after(midnight, DAY)));
}

export async function listStaffBookings(
  context: DataContext,
  venueId: string,
  { date, waiting, cursor, limit }: StaffBookingsQuery,
): Promise<Page<StaffBooking>> {
  const now = context.clock.now();
  const offset = utcOffsetOf((await findVenue(context.db, venueId)).timeZone, now);
  const period = date ? onDate(date, offset) : sinceDaysAgo(1, now, offset);
  const page = byTime('oldest', [bookings.startAt, bookings.id], cursor);

  const items = await selectBookings(context, {
    where: and(
      eq(bookings.venueId, venueId),
      period,
      waiting ? awaitsStaff : undefined,
      page.where,
    ),
    orderBy: page.orderBy,
    limit: limit + 1,
  });
  return toPage(items, limit, { item: (item) => item, key: ({ startAt, id }) => [startAt, id] });
}

export async function readDiary({ db, clock }: DataContext, venueId: string): Promise<Diary> {
  const { seats, timeZone } = await findVenue(db, venueId);
  const utcOffsetMinutes = utcOffsetOf(timeZone, clock.now());
  const wallClock = sql`${bookings.startAt} at time zone make_interval(mins => ${utcOffsetMinutes})`;
  const days = await db
    .select({
      date: sql<string>`to_char(${wallClock}, 'YYYY-MM-DD')`.as('date'),
      bookings: count(),
      guests: sum(bookings.partySize).mapWith(Number),
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.venueId, venueId),
        sinceDaysAgo(DIARY_DAYS_BACK, clock.now(), utcOffsetMinutes),
        inArray(bookings.state, seatedStates),
      ),
    )
    .groupBy(({ date }) => date)
    .orderBy(({ date }) => date);
  return { seats, utcOffsetMinutes, days };
}
