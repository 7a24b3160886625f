import type { Allergen } from '@samobranka/core/contract/menus';
import type { Photo } from '@samobranka/core/contract/venue-brief';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { kopecks } from '../columns';
import { referenceVenue } from '../foreign-keys';

/** A category is only a name and a place that its dishes share, so none is ever left empty. */
export const menuItems = pgTable(
  'menu_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: referenceVenue(),
    category: text().notNull(),
    categoryPosition: integer().notNull().default(0),
    /** Within a category, dishes stand in the order in which they were added. */
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    name: text().notNull(),
    price: kopecks().notNull(),
    available: boolean().notNull().default(true),
    description: text().notNull().default(''),
    weight: text().notNull().default(''),
    allergens: text().array().$type<Allergen[]>().notNull().default([]),
    alcohol: boolean().notNull().default(false),
    photo: jsonb().$type<Photo>(),
  },
  (table) => [index().on(table.venueId, table.categoryPosition, table.position)],
);

export type MenuItemRow = typeof menuItems.$inferSelect;
