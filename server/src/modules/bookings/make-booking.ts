import type { NewBooking, PhoneBooking } from '@samobranka/core/contract/bookings';
import { activeStates, MAX_OPEN_BOOKINGS } from '@samobranka/core/rules/bookings';
import { readPhone } from '@samobranka/core/rules/phone';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { bookings, type BookingRow } from '../../db/tables/bookings';
import { lockPerson } from '../accounts/users';
import { notify } from '../inbox/notify';
import { lockVenue } from '../venues/lock-venue';
import { about, reminderTime, signalBooking } from './booking-rows';
import { refuse } from './refusals';
import { forgetWatch } from './slot-watches';
import { checkRoom, checkSlot } from './slots';

type Draft = Pick<BookingRow, 'id' | 'userId' | 'venueId' | 'startAt' | 'partySize'> &
  Partial<BookingRow>;

/** A request repeated after a lost reply makes nothing new; its id with other details is refused. */
async function isRepeat(tx: Transaction, draft: Draft): Promise<boolean> {
  const [earlier] = await tx.select().from(bookings).where(eq(bookings.id, draft.id));
  if (earlier && !isDeepStrictEqual({ ...earlier, ...draft }, earlier)) throw refuse('id_reused');
  return earlier !== undefined;
}

async function insertBooking(
  tx: Transaction,
  draft: Draft & Pick<BookingRow, 'state'>,
  now: Date,
): Promise<BookingRow> {
  const [booking] = await tx
    .insert(bookings)
    .values({ ...draft, createdAt: now, updatedAt: now })
    .onConflictDoNothing({ target: bookings.id })
    .returning();
  if (!booking) throw refuse('id_reused');
  await signalBooking(tx, booking);
  return booking;
}

export async function checkNotBookedTwice(
  tx: Transaction,
  { id, userId, venueId, startAt }: Draft,
): Promise<void> {
  if (!userId) return;
  const sameSlot = and(
    eq(bookings.userId, userId),
    eq(bookings.venueId, venueId),
    eq(bookings.startAt, startAt),
    inArray(bookings.state, activeStates),
    ne(bookings.id, id),
  );
  if ((await tx.$count(bookings, sameSlot)) > 0) throw refuse('already_booked');
}

async function checkOpenBookings(tx: Transaction, userId: string, now: Date): Promise<void> {
  const open = and(
    eq(bookings.userId, userId),
    gt(bookings.startAt, now),
    inArray(bookings.state, activeStates),
  );
  if ((await tx.$count(bookings, open)) >= MAX_OPEN_BOOKINGS) throw refuse('too_many_bookings');
}

export async function requestBooking(
  { db, clock }: DataContext,
  userId: string,
  body: NewBooking,
): Promise<void> {
  const draft = { ...body, userId, startAt: new Date(body.startAt) };
  await db.transaction(async (tx) => {
    await lockPerson(tx, userId);
    const venue = await lockVenue(tx, draft.venueId);
    if (await isRepeat(tx, draft)) return;

    const now = clock.now();
    checkSlot(venue, draft.startAt, now, 'guest');
    await checkNotBookedTwice(tx, draft);
    await checkOpenBookings(tx, userId, now);
    await checkRoom(tx, venue, draft, now);
    await forgetWatch(tx, draft);

    if (venue.autoConfirm) {
      const remindAt = reminderTime(draft.startAt, now);
      const booking = about(
        await insertBooking(tx, { ...draft, state: 'confirmed', remindAt }, now),
      );
      await notify(tx, { type: 'booking_confirmed', ...booking }, { userIds: [userId] }, now);
      await notify(tx, { type: 'staff_booking_placed', ...booking }, { staffOf: venue.id }, now);
    } else {
      const booking = about(await insertBooking(tx, { ...draft, state: 'requested' }, now));
      await notify(tx, { type: 'staff_booking_requested', ...booking }, { staffOf: venue.id }, now);
    }
  });
}

export async function enterPhoneBooking(
  { db, clock }: DataContext,
  venueId: string,
  { overbook, ...body }: PhoneBooking,
): Promise<void> {
  const guestPhone = readPhone(body.guestPhone) ?? (body.guestPhone || null);
  const draft = { ...body, userId: null, venueId, guestPhone, startAt: new Date(body.startAt) };
  await db.transaction(async (tx) => {
    const venue = await lockVenue(tx, venueId);
    if (await isRepeat(tx, draft)) return;

    const now = clock.now();
    checkSlot(venue, draft.startAt, now, 'staff');
    if (!overbook) await checkRoom(tx, venue, draft, now);
    await insertBooking(tx, { ...draft, state: 'confirmed' }, now);
  });
}
