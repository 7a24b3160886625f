import { randomUUID } from 'node:crypto';
import {
  bookingRoutes,
  staffBookingRoutes,
  type Booking,
  type NewBooking,
} from '@samobranka/core/contract/bookings';
import {
  reviewRoutes,
  type FullReview,
  type ReviewContent,
} from '@samobranka/core/contract/reviews';
import { before, DAY } from '@samobranka/core/rules/time';
import { bookings } from '@samobranka/server/db/tables/bookings';
import { inbox } from '@samobranka/server/db/tables/inbox';
import { eq } from 'drizzle-orm';
import type { Person } from './people';
import type { World } from './world';

/** A time on Moscow's clocks, by default on the Friday on which tests start. */
export function at(time: string, date = '2027-03-12'): string {
  return new Date(`${date}T${time}+03:00`).toISOString();
}

/** Tonight at 19:00, for four. */
export function bookingAt(venue: { id: string }, changes: Partial<NewBooking> = {}): NewBooking {
  const seating = { startAt: at('19:00'), partySize: 4 };
  return { id: randomUUID(), venueId: venue.id, ...seating, wishes: '', ...changes };
}

export function book(
  guest: Person,
  venue: { id: string },
  changes?: Partial<NewBooking>,
): Promise<Booking> {
  return guest.call(bookingRoutes.request, { body: bookingAt(venue, changes) });
}

export async function bookConfirmed(
  guest: Person,
  staff: Person,
  changes?: Partial<NewBooking>,
): Promise<{ id: string }> {
  const { id } = await book(guest, { id: String(staff.venueId) }, changes);
  await staff.call(staffBookingRoutes.confirm, { params: { id } });
  return { id };
}

/** A booking that was completed yesterday. Resolves to its `visitRef`. */
export async function addVisit(
  { db, clock }: Pick<World, 'db' | 'clock'>,
  guest: Person,
  venue: { id: string },
): Promise<string> {
  const booking = bookingAt(venue);
  const yesterday = before(clock.now(), DAY);
  const times = { startAt: yesterday, createdAt: yesterday, updatedAt: yesterday };
  await db.insert(bookings).values({ ...booking, ...times, userId: guest.id, state: 'completed' });
  return `booking:${booking.id}`;
}

export async function addReview(
  world: Pick<World, 'db' | 'clock'>,
  guest: Person,
  venue: { id: string },
  content: ReviewContent,
): Promise<FullReview> {
  const visitRef = await addVisit(world, guest, venue);
  return guest.call(reviewRoutes.write, { body: { visitRef, ...content } });
}

/** The types of a person's inbox entries, oldest first. */
export async function toldTo({ db }: Pick<World, 'db'>, person: Person): Promise<string[]> {
  const mine = eq(inbox.userId, person.id);
  const entries = await db.select().from(inbox).where(mine).orderBy(inbox.position);
  return entries.map(({ type }) => type);
}
