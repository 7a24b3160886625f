import type { BookingState, EndedBy, Seating } from '@samobranka/core/contract/bookings';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { referenceOwner, referenceUser, referenceVenue } from '../foreign-keys';

export const awaitsStaff = sql`(state = 'requested' or change is not null)`;

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    userId: referenceUser(),
    venueId: referenceVenue(),
    startAt: instant().notNull(),
    partySize: smallint().notNull(),
    wishes: text().notNull().default(''),
    state: text().$type<BookingState>().notNull(),
    endedBy: text().$type<EndedBy>(),
    reason: text(),
    /** What the guest asked to move a confirmed booking to, until staff answer. */
    change: jsonb().$type<Seating>(),

    /** Typed by staff for a booking taken by phone, which has no user. */
    guestName: text(),
    guestPhone: text(),

    /** Set while a reminder is still to be sent. */
    remindAt: instant(),
    coming: boolean().notNull().default(false),
    lateMinutes: smallint(),

    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.venueId, table.startAt, table.id),
    index().on(table.userId, table.startAt, table.id),
    uniqueIndex('bookings_one_active_index')
      .on(table.userId, table.venueId, table.startAt)
      .where(sql`state in ('requested', 'confirmed')`),
    index('bookings_waiting_index').on(table.venueId, table.startAt).where(awaitsStaff),
    index()
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
    index()
      .on(table.guestPhone)
      .where(sql`guest_phone is not null`),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

/** A guest's wish to be told, once, when a full slot has room. */
export const slotWatches = pgTable(
  'slot_watches',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceOwner(),
    venueId: referenceVenue(),
    startAt: instant().notNull(),
    partySize: smallint().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.venueId, table.startAt),
    index().on(table.venueId),
  ],
);

export type SlotWatchRow = typeof slotWatches.$inferSelect;
