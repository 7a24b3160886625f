import { GRACE } from '@samobranka/core/rules/bookings';
import { before } from '@samobranka/core/rules/time';
import { and, eq, isNotNull, lte, or, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { bookings, type BookingRow } from '../../db/tables/bookings';
import { notify } from '../inbox/notify';
import { about, startAskedFor, updateBooking } from './booking-rows';
import { dropChange } from './change-booking';
import { turnAway } from './staff-actions';

const BATCH_SIZE = 50;

/** `settle` must leave the booking no longer due. Copies of the server share the work. */
async function settleEach(
  db: Database,
  due: SQL | undefined,
  settle: (tx: Transaction, booking: BookingRow) => Promise<void>,
): Promise<void> {
  let settled;
  do {
    settled = await db.transaction(async (tx) => {
      const batch = await tx
        .select()
        .from(bookings)
        .where(due)
        .orderBy(bookings.startAt)
        .limit(BATCH_SIZE)
        .for('update', { skipLocked: true });
      for (const booking of batch) await settle(tx, booking);
      return batch.length;
    });
  } while (settled === BATCH_SIZE);
}

export async function sendReminders({ db, clock }: DataContext): Promise<void> {
  const now = clock.now();
  await settleEach(db, lte(bookings.remindAt, now), async (tx, booking) => {
    await updateBooking(tx, booking, { remindAt: null }, now);
    // After an outage, a reminder of a visit that has begun would only confuse.
    if (booking.startAt <= now) return;
    const guest = { userIds: [booking.userId] };
    await notify(tx, { type: 'booking_reminder', ...about(booking) }, guest, now);
  });
}

export async function declineUnanswered({ db, clock }: DataContext): Promise<void> {
  const now = clock.now();
  const requests = and(eq(bookings.state, 'requested'), lte(bookings.startAt, before(now, GRACE)));
  await settleEach(db, requests, (tx, booking) =>
    turnAway(tx, booking, { step: 'decline', reason: null }, now),
  );

  const eitherTimeHasCome = or(lte(bookings.startAt, now), lte(startAskedFor, now));
  await settleEach(db, and(isNotNull(bookings.change), eitherTimeHasCome), (tx, booking) =>
    dropChange(tx, booking, null, now),
  );
}
