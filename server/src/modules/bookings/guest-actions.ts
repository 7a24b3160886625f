import { guestMayAnswer, guestMayCancel, isActive } from '@samobranka/core/rules/bookings';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import type { BookingRow } from '../../db/tables/bookings';
import { notify } from '../inbox/notify';
import { about, ENDED, lockBooking, updateBooking, type BookingKey } from './booking-rows';
import { refuse, wrongState } from './refusals';

export function checkCancellable(booking: BookingRow, now: Date): void {
  if (!isActive(booking)) throw wrongState(booking);
  if (!guestMayCancel(booking, now)) throw refuse('too_late_to_cancel');
}

export async function giveUpTable(tx: Transaction, booking: BookingRow, now: Date): Promise<void> {
  const cancelled = { ...ENDED, state: 'cancelled', endedBy: 'guest', reason: null } as const;
  await updateBooking(tx, booking, cancelled, now);
  const staff = { staffOf: booking.venueId };
  await notify(tx, { type: 'staff_booking_cancelled', ...about(booking) }, staff, now);
}

export async function cancelBooking({ db, clock }: DataContext, key: BookingKey): Promise<void> {
  await db.transaction(async (tx) => {
    const booking = await lockBooking(tx, key);
    checkCancellable(booking, clock.now());
    await giveUpTable(tx, booking, clock.now());
  });
}

/** "We're coming", or with minutes "we're running late". Saying the same again tells nobody. */
export async function sayComing(
  { db, clock }: DataContext,
  key: BookingKey,
  minutes?: number,
): Promise<void> {
  await db.transaction(async (tx) => {
    const booking = await lockBooking(tx, key);
    const now = clock.now();
    if (booking.state !== 'confirmed') throw wrongState(booking);
    if (!guestMayAnswer(booking, now)) throw refuse('too_early_or_late');

    const lateMinutes = minutes ?? booking.lateMinutes;
    if (booking.coming && booking.lateMinutes === lateMinutes) return;
    await updateBooking(tx, booking, { coming: true, lateMinutes, remindAt: null }, now);
    const word = minutes
      ? ({ type: 'staff_guest_late', minutes } as const)
      : ({ type: 'staff_guest_coming' } as const);
    await notify(tx, { ...word, ...about(booking) }, { staffOf: booking.venueId }, now);
  });
}
