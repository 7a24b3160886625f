import type { NotificationSettings } from '@samobranka/core/contract/accounts';
import type { Language } from '@samobranka/core/contract/common';
import type { CallerKind } from '@samobranka/core/contract/route';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { venues } from './venues';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<CallerKind>().notNull().default('person'),
    /** Empty until the first sign-in asks for it. */
    displayName: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    city: text().notNull().default('moscow'),
    language: text().$type<Language>().notNull().default('ru'),
    notifications: jsonb().$type<NotificationSettings>().notNull().default({
      bookings: true,
      preorders: true,
      payments: true,
      posts: true,
      work: true,
      mailOrSms: true,
    }),
    /** Set for staff. */
    venueId: uuid().references(() => venues.id),
    isManager: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** The first sign-in. Null for staff whom the operator added before it. */
    consentedAt: instant(),
  },
  (table) => [
    index().on(table.venueId),
    index('users_visitors')
      .on(table.createdAt)
      .where(sql`kind = 'visitor'`),
  ],
);

export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The latest code sent to each number. Both are kept as keyed hashes only. */
export const phoneCodes = pgTable('phone_codes', {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  sentAt: instant().notNull(),
});

export const emailLinks = pgTable(
  'email_links',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    /** Set when somebody signed in asked to put this address on their account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.email), index().on(table.userId)],
);
