import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  point,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { venues } from './venues';

// Tables that only make venues quick to find. Saving a venue keeps them right.

/** A rare cuisine is found here without passing every nearer venue. */
export const venueCuisines = pgTable(
  'venue_cuisines',
  {
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: 'cascade' }),
    /** The city and the cuisine, as one key. */
    term: text().notNull(),
    point: point({ mode: 'xy' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.venueId, table.term] }),
    index('venue_cuisines_nearest').using('gist', table.term, table.point),
  ],
);

/** Sorted by code point in any locale, so that all texts with one beginning form a range. */
const plainText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** Each word of a city's venue names, under every key from `listStoredKeys`. */
export const venueWords = pgTable(
  'venue_words',
  { city: plainText().notNull(), key: plainText().notNull(), word: plainText().notNull() },
  (table) => [primaryKey({ columns: [table.city, table.key, table.word] })],
);

/** Venues counted by squares of the map. At a level the world is 2^level squares wide. */
export const mapSquares = pgTable(
  'map_squares',
  {
    level: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    count: integer().notNull(),
    latSum: doublePrecision().notNull(),
    lngSum: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    west: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    /** One of the square's venues. It is text because PostgreSQL has no `min` of ids. */
    sampleId: plainText().notNull(),
  },
  (table) => [primaryKey({ columns: [table.level, table.x, table.y] })],
);
