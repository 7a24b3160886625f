import { doublePrecision, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { referenceVenue } from '../foreign-keys';

/** A venue's name and place before staff changed them, so that an import still recognises it. */
export const formerPlaces = pgTable(
  'former_places',
  {
    venueId: referenceVenue(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.name, table.lat, table.lng] })],
);
