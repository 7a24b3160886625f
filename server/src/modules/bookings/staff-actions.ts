import type { Seating } from '@samobranka/core/contract/bookings';
import {
  sameSeating,
  staffBookingSteps,
  staffMay,
  type StaffBookingStep,
} from '@samobranka/core/rules/bookings';
import { allows } from '@samobranka/core/rules/steps';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import type { BookingRow } from '../../db/tables/bookings';
import { notify } from '../inbox/notify';
import {
  about,
  ENDED,
  lockBooking,
  reminderTime,
  updateBooking,
  type BookingKey,
} from './booking-rows';
import { refuse, wrongState } from './refusals';

async function lockFor(
  tx: Transaction,
  step: StaffBookingStep,
  key: BookingKey,
  now: Date,
): Promise<BookingRow> {
  const booking = await lockBooking(tx, key);
  if (!allows(staffBookingSteps[step], booking.state)) throw wrongState(booking);
  if (!staffMay(step, booking, now)) throw refuse('not_started');
  return booking;
}

/** `seen` is the request as staff read it, which the guest may have changed since. */
export async function confirmBooking(
  { db, clock }: DataContext,
  key: BookingKey,
  seen: Partial<Seating>,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const booking = await lockFor(tx, 'confirm', key, now);
    if (!sameSeating(booking, { ...booking, ...seen })) throw refuse('booking_changed');

    const remindAt = reminderTime(booking.startAt, now);
    await updateBooking(tx, booking, { state: staffBookingSteps.confirm.to, remindAt }, now);
    const guest = { userIds: [booking.userId] };
    await notify(tx, { type: 'booking_confirmed', ...about(booking) }, guest, now);
  });
}

/** Without a reason, nobody answered in time. */
export async function turnAway(
  tx: Transaction,
  booking: BookingRow,
  { step, reason }: { step: 'decline' | 'cancel'; reason: string | null },
  now: Date,
): Promise<void> {
  const state = staffBookingSteps[step].to;
  const endedBy = reason === null ? 'no_answer' : 'staff';
  await updateBooking(tx, booking, { ...ENDED, state, endedBy, reason }, now);
  const guest = { userIds: [booking.userId] };
  await notify(tx, { type: `booking_${state}`, ...about(booking), reason }, guest, now);
}

export async function refuseBooking(
  { db, clock }: DataContext,
  key: BookingKey,
  step: 'decline' | 'cancel',
  reason: string,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    await turnAway(tx, await lockFor(tx, step, key, now), { step, reason }, now);
  });
}

export async function markVisit(
  { db, clock }: DataContext,
  key: BookingKey,
  step: 'complete' | 'noShow',
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const booking = await lockFor(tx, step, key, now);
    const state = staffBookingSteps[step].to;
    await updateBooking(tx, booking, { ...ENDED, state, reason: null }, now);
  });
}
