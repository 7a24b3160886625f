import type { Language } from '@samobranka/core/contract/common';
import type { CallerKind } from '@samobranka/core/contract/route';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    /** Set for staff. */
    venueId: uuid().references(() => venues.id),
    isManager: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.venueId)],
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
