import type { CancelCause, OrderLine, PreorderState } from '@samobranka/core/contract/preorders';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kopecks } from '../columns';
import { referenceUser, referenceVenue } from '../foreign-keys';
import { payments } from './payments';

export const preorders = pgTable(
  'preorders',
  {
    id: uuid().primaryKey(),
    userId: referenceUser(),
    venueId: referenceVenue(),
    state: text().$type<PreorderState>().notNull(),
    underWay: boolean()
      .notNull()
      .generatedAlwaysAs(sql`state in ('pending_payment', 'paid', 'accepted', 'ready')`),
    number: integer(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    total: kopecks().notNull(),
    pickupAt: instant().notNull(),
    asSoonAsPossible: boolean().notNull().default(false),
    pickupName: text().notNull(),
    note: text().notNull().default(''),
    /** The latest attempt to pay; from `paid` on, the one that was captured. */
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    /** When the latest attempt failed. Null while one is unresolved. */
    unpaidSince: instant(),
    cancelCause: text().$type<CancelCause>(),
    cancelReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.underWay, table.createdAt, table.id),
    index().on(table.venueId, table.underWay, table.pickupAt, table.id),
    index()
      .on(table.pickupAt)
      .where(sql`state = 'paid'`),
    index()
      .on(table.unpaidSince)
      .where(sql`state = 'pending_payment'`),
  ],
);

export type PreorderRow = typeof preorders.$inferSelect;

/** The last order number given out for each venue and pickup day. */
export const preorderNumbers = pgTable(
  'preorder_numbers',
  {
    venueId: referenceVenue(),
    day: date().notNull(),
    last: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.day] })],
);
