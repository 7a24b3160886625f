import { REMINDER_LEAD } from '@samobranka/core/rules/bookings';
import { before } from '@samobranka/core/rules/time';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { only, type Transaction } from '../../db/connection';
import { bookings, type BookingRow } from '../../db/tables/bookings';
import { signal } from '../../live/signal';
import { found } from '../../refusal';

/** A booking as its guest or its venue names it. Anybody else's is not found. */
export type BookingKey = { id: string; userId: string } | { id: string; venueId: string };

export function isBooking(key: BookingKey): SQL | undefined {
  const owner =
    'userId' in key ? eq(bookings.userId, key.userId) : eq(bookings.venueId, key.venueId);
  return and(eq(bookings.id, key.id), owner);
}

/** The start of a change that waits for an answer, or else the booking's own. */
export const startAskedFor = sql`coalesce((${bookings.change} ->> 'startAt')::timestamptz, ${bookings.startAt})`;

export async function lockBooking(tx: Transaction, key: BookingKey): Promise<BookingRow> {
  const [booking] = await tx.select().from(bookings).where(isBooking(key)).for('update');
  return found(booking);
}

export async function signalBooking(tx: Transaction, booking: BookingRow): Promise<void> {
  await signal(tx, 'bookings', { userIds: [booking.userId], staffOf: booking.venueId });
}

export async function updateBooking(
  tx: Transaction,
  { id }: BookingRow,
  changes: Partial<BookingRow>,
  now: Date,
): Promise<BookingRow> {
  const values = { ...changes, updatedAt: now };
  const booking = only(
    await tx.update(bookings).set(values).where(eq(bookings.id, id)).returning(),
  );
  await signalBooking(tx, booking);
  return booking;
}

/** A booking that is no longer active waits for nothing. */
export const ENDED = { change: null, remindAt: null } satisfies Partial<BookingRow>;

/** A table confirmed less than three hours ahead needs no reminder. */
export function reminderTime(startAt: Date, now: Date): Date | null {
  const remindAt = before(startAt, REMINDER_LEAD);
  return remindAt > now ? remindAt : null;
}

type EventFacts = Pick<BookingRow, 'venueId' | 'startAt' | 'partySize'> & { subjectId: string };

/** What every inbox event says of a booking. */
export function about({ id, venueId, startAt, partySize }: BookingRow): EventFacts {
  return { subjectId: id, venueId, startAt, partySize };
}
