import type { EventType } from '@samobranka/core/rules/events';
import { after, MINUTE } from '@samobranka/core/rules/time';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { bookings } from '../../db/tables/bookings';
import type { InboxRow } from '../../db/tables/inbox';
import { preorders } from '../../db/tables/preorders';

const UNREAD_WAIT = 2 * MINUTE;

type Check = (db: Database, subjectId: string) => Promise<boolean>;

const always: Check = () => Promise.resolve(true);

function whileRow(table: typeof bookings | typeof preorders, condition: SQL): Check {
  return async (db, id) => (await db.$count(table, and(eq(table.id, id), condition))) > 0;
}

const whileConfirmed = whileRow(bookings, eq(bookings.state, 'confirmed'));

/** The events that must reach a closed app, each with how long it stays true. */
const urgentEvents: Partial<Record<EventType, Check>> = {
  booking_confirmed: whileConfirmed,
  booking_declined: always,
  booking_cancelled: always,
  booking_change_confirmed: whileConfirmed,
  booking_change_declined: whileConfirmed,
  booking_reminder: whileConfirmed,
  slot_freed: always,
  order_ready: whileRow(preorders, eq(preorders.state, 'ready')),
  order_cancelled: always,
  staff_booking_requested: whileRow(bookings, eq(bookings.state, 'requested')),
  staff_booking_placed: whileConfirmed,
  staff_booking_change_requested: whileRow(bookings, isNotNull(bookings.change)),
  staff_order_placed: whileRow(preorders, eq(preorders.state, 'paid')),
};

export function timeToSendOut(type: EventType, now: Date): Date | null {
  return type in urgentEvents ? after(now, UNREAD_WAIT) : null;
}

/** Nobody needs a letter about an order that they have collected, or a booking already answered. */
export async function isStillTrue(db: Database, { type, subjectId }: InboxRow): Promise<boolean> {
  return (await urgentEvents[type]?.(db, subjectId)) ?? false;
}
