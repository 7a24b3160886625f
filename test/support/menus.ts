import type { DishFields } from '@samobranka/core/contract/menus';
import { menuItems, type MenuItemRow } from '@samobranka/server/db/tables/menus';
import type { World } from './world';

type Dish = Pick<DishFields, 'name' | 'price'> & Partial<MenuItemRow>;

/** Gives a venue its menu. Prices are kopecks; categories stand in the order of first mention. */
export function addDishes(
  { db }: Pick<World, 'db'>,
  venue: { id: string },
  dishes: Dish[],
): Promise<MenuItemRow[]> {
  const rows = dishes.map((dish) => ({ category: 'Горячее', venueId: venue.id, ...dish }));
  const categories = [...new Set(rows.map((row) => row.category))];
  return db
    .insert(menuItems)
    .values(rows.map((row) => ({ categoryPosition: categories.indexOf(row.category), ...row })))
    .returning();
}
