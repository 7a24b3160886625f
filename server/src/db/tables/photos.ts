import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { referenceVenue } from '../foreign-keys';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** WebP in two sizes. A row never changes, so its address can be cached for good. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: referenceVenue(),
    small: bytes().notNull(),
    large: bytes().notNull(),
  },
  (table) => [index().on(table.venueId)],
);
