import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';
import { venues } from './venues';

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.venueId, table.userId] }),
    index().on(table.userId, table.createdAt, table.venueId),
  ],
);
