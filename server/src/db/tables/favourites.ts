import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { referenceOwner, referenceVenue } from '../foreign-keys';

export const favourites = pgTable(
  'favourites',
  {
    userId: referenceOwner(),
    venueId: referenceVenue(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.venueId, table.userId] }),
    index().on(table.userId, table.createdAt, table.venueId),
  ],
);
