import { doublePrecision, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { venues } from './venues';

/** A venue's name and place before staff changed them, so that an import still recognises it. */
export const formerPlaces = pgTable(
  'former_places',
  {
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.name, table.lat, table.lng] })],
);
