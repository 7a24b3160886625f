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

/** `settle` must leave the booking no longer due. Copies of the server share the work. */
async function settleEach(
  db: Database,
  due: SQL | undefined,
  settle: (tx: Transaction, booking: BookingRow) => Promise<void>,
): Promise<void> {
  let settled;
  do {
    settled = await db.transaction(async (tx) => {
      const next = tx.select().from(bookings).where(due).limit(1);
      const [booking] = await next.for('update', { skipLocked: true });
      if (booking) await settle(tx, booking);
      return booking;
    });
  } while (settled);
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
