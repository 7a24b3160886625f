import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { venues } from './venues';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** WebP in two sizes. A row never changes, so its address can be cached for good. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    small: bytes().notNull(),
    large: bytes().notNull(),
  },
  (table) => [index().on(table.venueId)],
);
