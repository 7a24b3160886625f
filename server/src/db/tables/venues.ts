import type { OpeningInterval } from '@samobranka/core/contract/hours';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  point,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kopecks } from '../columns';

const minuteRanges = customType<{ data: string }>({ dataType: () => 'int4multirange' });
const searchVector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const venues = pgTable(
  'venues',
  {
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
    ratingAvg: numeric({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`round(rating_sum::numeric / greatest(rating_count, 1), 2)`),
    /** When the last of the venue's promotions ends. */
    promotedUntil: instant(),

    /** Fields that staff changed, which an import leaves alone. */
    editedFields: text().array().notNull().default([]),

    // Derived from the fields above whenever a venue is saved.
    /** On the flat map, where the nearer of two venues is also the nearer on the ground. */
    point: point({ mode: 'xy' }).notNull(),
    openMinutes: minuteRanges().notNull(),
    searchTerms: searchVector().notNull(),
  },
  (table) => [
    index('venues_nearest').using('gist', table.city, table.point),
    // Most venues are listings, which the filters would otherwise have to wade through.
    index('venues_nearest_staffed')
      .using('gist', table.city, table.point)
      .where(sql`has_staff`),
    index('venues_nearest_promoted')
      .using('gist', table.city, table.point)
      .where(sql`promoted_until is not null`),
    index('venues_best').on(table.city, table.ratingAvg, table.ratingCount),
    index('venues_partners')
      .on(table.city, table.bonusRatePct, table.id)
      .where(sql`loyalty_partner`),
    index('venues_cuisines').using('gin', table.cuisines).with({ fastupdate: 'off' }),
    index('venues_search').using('gin', table.searchTerms).with({ fastupdate: 'off' }),
  ],
);

export type VenueRow = typeof venues.$inferSelect;
