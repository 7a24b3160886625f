import type { OpeningInterval } from '@samobranka/core/contract/hours';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kopecks } from '../columns';

export const venues = pgTable('venues', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  cuisines: text().array().notNull().default([]),
  city: text().notNull(),
  address: text().notNull().default(''),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text().notNull(),
  phone: text(),
  description: text().notNull().default(''),
  averageBill: kopecks(),
  /** In the order shown; the first is the cover. The bytes are in `photos`. */
  photos: jsonb().$type<{ id: string; placeholder: string }[]>().notNull().default([]),

  hours: jsonb().$type<OpeningInterval[]>(),
  closedDates: date().array().notNull().default([]),

  /** A venue without staff is a listing: it cannot be booked, ordered from or paid. */
  hasStaff: boolean().notNull().default(false),
  bookingsPaused: boolean().notNull().default(false),
  seats: integer(),
  visitMinutes: integer().notNull().default(120),
  autoConfirm: boolean().notNull().default(false),

  acceptsPreorder: boolean().notNull().default(false),
  preordersPaused: boolean().notNull().default(false),
  prepMinutes: integer().notNull().default(20),

  loyaltyPartner: boolean().notNull().default(false),
  bonusRatePct: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull().default(0),
  maxPointsPct: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull().default(30),
  vatCode: integer().notNull().default(1),

  /** Stars are summed, not averaged, so that editing a review stays exact. */
  ratingSum: integer().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  /** When the last of the venue's promotions ends. */
  promotedUntil: instant(),

  /** Fields that staff changed, which an import leaves alone. */
  editedFields: text().array().notNull().default([]),
});

export type VenueRow = typeof venues.$inferSelect;
