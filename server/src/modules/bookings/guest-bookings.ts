import type { Booking, BookingsQuery } from '@samobranka/core/contract/bookings';
import type { Page } from '@samobranka/core/contract/common';
import { activeStates, GRACE } from '@samobranka/core/rules/bookings';
import { before } from '@samobranka/core/rules/time';
import { and, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { byTime, toPage } from '../../db/paging';
import { bookings } from '../../db/tables/bookings';
import { reviewOfVisit } from '../../db/tables/reviews';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { toVenueBrief, venueBriefColumns } from '../venues/venue-brief';
import { toBookingFacts } from './booking-facts';
import { isBooking, type BookingKey } from './booking-rows';

async function selectBookings(
  { db }: DataContext,
  { where, orderBy = [], limit }: { where?: SQL; orderBy?: SQL[]; limit: number },
): Promise<Booking[]> {
  const rows = await db
    .select({
      booking: bookings,
      venue: { ...venueBriefColumns, phone: venues.phone },
      review: reviewOfVisit('booking', bookings.id, bookings.userId),
    })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ booking, venue, review }) => ({
    ...toBookingFacts(booking),
    venue: { ...toVenueBrief(venue, booking.startAt), phone: venue.phone },
    review,
  }));
}

export async function readBooking(context: DataContext, key: BookingKey): Promise<Booking> {
  const [booking] = await selectBookings(context, { where: isBooking(key), limit: 1 });
  return found(booking);
}

export async function listBookings(
  context: DataContext,
  userId: string,
  { when, cursor, limit }: BookingsQuery,
): Promise<Page<Booking>> {
  const notOver = gt(bookings.startAt, before(context.clock.now(), GRACE));
  const upcoming = sql`(${inArray(bookings.state, activeStates)} and ${notOver})`;
  const parts = { upcoming, past: not(upcoming) };
  const direction = when === 'upcoming' ? 'oldest' : 'newest';
  const page = byTime(direction, [bookings.startAt, bookings.id], cursor);

  const items = await selectBookings(context, {
    where: and(eq(bookings.userId, userId), when && parts[when], page.where),
    orderBy: page.orderBy,
    limit: limit + 1,
  });
  return toPage(items, limit, { item: (item) => item, key: ({ startAt, id }) => [startAt, id] });
}
