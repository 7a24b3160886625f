import type { LoyaltyEntry } from '@samobranka/core/contract/loyalty';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { referenceOwner, referenceVenue } from '../foreign-keys';
import { payments } from './payments';

export const loyaltyBalances = pgTable(
  'loyalty_balances',
  {
    userId: referenceOwner(),
    venueId: referenceVenue(),
    balance: integer().notNull(),
    held: integer().notNull().default(0),
    pending: integer().notNull().default(0),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.venueId] }),
    check('loyalty_balances_not_negative', sql`held >= 0 and pending >= 0`),
  ],
);

export const loyaltyEntries = pgTable(
  'loyalty_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The ledger's order, since one payment writes several rows at one instant. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: referenceOwner(),
    venueId: referenceVenue(),
    delta: integer().notNull(),
    reason: text().$type<LoyaltyEntry['reason']>().notNull(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.venueId, table.position), index().on(table.paymentId)],
);
