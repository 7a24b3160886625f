import type { BookingChange, Seating } from '@samobranka/core/contract/bookings';
import {
  asksForMore,
  changeNeedsAnswer,
  sameMoment,
  sameSeating,
} from '@samobranka/core/rules/bookings';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { bookings, type BookingRow } from '../../db/tables/bookings';
import type { VenueRow } from '../../db/tables/venues';
import { found } from '../../refusal';
import { notify } from '../inbox/notify';
import { lockVenue } from '../venues/lock-venue';
import {
  about,
  isBooking,
  lockBooking,
  reminderTime,
  updateBooking,
  type BookingKey,
} from './booking-rows';
import { checkCancellable } from './guest-actions';
import { checkNotBookedTwice } from './make-booking';
import { refuse } from './refusals';
import { forgetWatch } from './slot-watches';
import { checkRoom, checkSlot, type Wanted } from './slots';

/** The venue first, as when a booking is made. */
async function lockWithVenue(
  tx: Transaction,
  key: BookingKey,
): Promise<{ venue: VenueRow; booking: BookingRow }> {
  const [row] = await tx.select({ venueId: bookings.venueId }).from(bookings).where(isBooking(key));
  const venue = await lockVenue(tx, found(row).venueId);
  return { venue, booking: await lockBooking(tx, key) };
}

/** What the guest said about the old time does not hold for a new one. */
function movedTo(booking: BookingRow, wanted: Wanted, now: Date): Partial<BookingRow> {
  const seating = { ...wanted, change: null, reason: null };
  if (sameMoment(booking.startAt, wanted.startAt)) return seating;
  const remindAt = booking.state === 'confirmed' ? reminderTime(wanted.startAt, now) : null;
  return { ...seating, remindAt, coming: false, lateMinutes: null };
}

export async function changeBooking(
  { db, clock }: DataContext,
  key: BookingKey,
  change: BookingChange,
): Promise<void> {
  await db.transaction(async (tx) => {
    const { venue, booking } = await lockWithVenue(tx, key);
    const now = clock.now();
    checkCancellable(booking, now);

    const { startAt, partySize, wishes } = { ...booking, ...booking.change, ...change };
    const wanted = { startAt: new Date(startAt), partySize };
    if (sameSeating(booking.change ?? booking, wanted)) {
      await updateBooking(tx, booking, { wishes }, now);
      return;
    }

    const moved = { ...booking, ...wanted };
    if (asksForMore(booking, wanted)) {
      checkSlot(venue, wanted.startAt, now, 'guest');
      await checkNotBookedTwice(tx, moved);
      await checkRoom(tx, venue, moved, now);
      await forgetWatch(tx, moved);
    }

    const needsAnswer = changeNeedsAnswer(booking, wanted, venue);
    const changes = needsAnswer
      ? { change: { startAt: wanted.startAt.toISOString(), partySize }, reason: null }
      : movedTo(booking, wanted, now);
    await updateBooking(tx, booking, { ...changes, wishes }, now);
    const type = needsAnswer ? 'staff_booking_change_requested' : 'staff_booking_changed';
    await notify(tx, { type, ...about(moved) }, { staffOf: venue.id }, now);
  });
}

/** `seen` is the change as staff read it, which the guest may have replaced since. */
export async function acceptChange(
  { db, clock }: DataContext,
  key: BookingKey,
  { overbook, ...seen }: Seating & { overbook: boolean },
): Promise<void> {
  await db.transaction(async (tx) => {
    const { venue, booking } = await lockWithVenue(tx, key);
    if (!booking.change || !sameSeating(booking.change, seen)) throw refuse('booking_changed');

    const now = clock.now();
    const wanted = { ...seen, startAt: new Date(seen.startAt) };
    const moved = { ...booking, ...wanted };
    checkSlot(venue, wanted.startAt, now, 'staff');
    await checkNotBookedTwice(tx, moved);
    if (!overbook) await checkRoom(tx, venue, moved, now);

    await updateBooking(tx, booking, movedTo(booking, wanted, now), now);
    const guest = { userIds: [booking.userId] };
    await notify(tx, { type: 'booking_change_confirmed', ...about(moved) }, guest, now);
  });
}

/** Without a reason, nobody answered in time. */
export async function dropChange(
  tx: Transaction,
  booking: BookingRow,
  reason: string | null,
  now: Date,
): Promise<void> {
  await updateBooking(tx, booking, { change: null, reason }, now);
  const guest = { userIds: [booking.userId] };
  await notify(tx, { type: 'booking_change_declined', ...about(booking), reason }, guest, now);
}

export async function declineChange(
  { db, clock }: DataContext,
  key: BookingKey,
  reason: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const booking = await lockBooking(tx, key);
    if (!booking.change) throw refuse('booking_changed');
    await dropChange(tx, booking, reason, clock.now());
  });
}
