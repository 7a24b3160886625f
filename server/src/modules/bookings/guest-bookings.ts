import type { Booking } from '@samobranka/core/contract/bookings';
import type { Page, PageQuery } from '@samobranka/core/contract/common';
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

function isUpcoming(now: Date): SQL<boolean> {
  const notOver = gt(bookings.startAt, before(now, GRACE));
  return sql`(${inArray(bookings.state, activeStates)} and ${notOver})`;
}

async function selectBookings(
  { db, clock }: DataContext,
  { where, orderBy = [], limit }: { where?: SQL; orderBy?: SQL[]; limit: number },
): Promise<Booking[]> {
  const rows = await db
    .select({
      booking: bookings,
      venue: { ...venueBriefColumns, phone: venues.phone },
      upcoming: isUpcoming(clock.now()),
      review: reviewOfVisit('booking', bookings.id, bookings.userId),
    })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ booking, venue, ...rest }) => ({
    ...toBookingFacts(booking),
    venue: { ...toVenueBrief(venue, clock.now()), phone: venue.phone },
    ...rest,
  }));
}

export async function readBooking(context: DataContext, key: BookingKey): Promise<Booking> {
  const [booking] = await selectBookings(context, { where: isBooking(key), limit: 1 });
  return found(booking);
}

/** Starts the cursor of a page that ends among upcoming bookings. */
const AMONG_UPCOMING = 'upcoming.';

/** Upcoming bookings, soonest first, and after them all the others, latest first. */
export async function listBookings(
  context: DataContext,
  userId: string,
  { limit, ...query }: PageQuery,
): Promise<Page<Booking>> {
  const cursor = query.cursor || AMONG_UPCOMING;
  const upcoming = isUpcoming(context.clock.now());
  function part(which: SQL, direction: 'oldest' | 'newest', from?: string): Promise<Booking[]> {
    const { where, orderBy } = byTime(direction, [bookings.startAt, bookings.id], from);
    const own = and(eq(bookings.userId, userId), which, where);
    return selectBookings(context, { where: own, orderBy, limit: limit + 1 });
  }

  const items = cursor.startsWith(AMONG_UPCOMING)
    ? [
        ...(await part(upcoming, 'oldest', cursor.slice(AMONG_UPCOMING.length))),
        ...(await part(not(upcoming), 'newest')),
      ]
    : await part(not(upcoming), 'newest', cursor);

  const page = toPage(items, limit, { item: (it) => it, key: ({ startAt, id }) => [startAt, id] });
  const prefix = page.items.at(-1)?.upcoming ? AMONG_UPCOMING : '';
  return { ...page, nextCursor: page.nextCursor && prefix + page.nextCursor };
}
