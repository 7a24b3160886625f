import { and, eq, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../db/connection';
import { menuItems, type MenuItemRow } from '../../db/tables/menus';
import { found } from '../../refusal';
import { editMenu } from './edit-menu';
import { menuKey } from './menu-key';

export type Category = Pick<MenuItemRow, 'category' | 'categoryPosition'>;

const { category, categoryPosition } = menuItems;

export function categoriesOf(db: Executor, venueId: string): Promise<Category[]> {
  return db
    .selectDistinct({ category, categoryPosition })
    .from(menuItems)
    .where(eq(menuItems.venueId, venueId))
    .orderBy(categoryPosition);
}

function findCategory(categories: Category[], name: string): Category | undefined {
  const key = menuKey(name);
  return categories.find((known) => menuKey(known.category) === key);
}

/** «супы» joins «Супы». A name that the menu does not have yet is added to the end of the list. */
export function enterCategory(categories: Category[], name: string): Category {
  const known = findCategory(categories, name);
  if (known) return known;
  const added = {
    category: name,
    categoryPosition: (categories.at(-1)?.categoryPosition ?? 0) + 1,
  };
  categories.push(added);
  return added;
}

export function orderCategories(db: Database, venueId: string, names: string[]): Promise<void> {
  return editMenu(db, venueId, async (tx) => {
    const rest = (await categoriesOf(tx, venueId)).map((known) => known.category);
    const order = sql.param([...names, ...rest]);
    await tx
      .update(menuItems)
      .set({ categoryPosition: sql`array_position(${order}::text[], ${category})` })
      .where(eq(menuItems.venueId, venueId));
  });
}

export function renameCategory(
  db: Database,
  venueId: string,
  { from, to }: { from: string; to: string },
): Promise<void> {
  return editMenu(db, venueId, async (tx) => {
    const categories = await categoriesOf(tx, venueId);
    const renamed = found(categories.find((known) => known.category === from));
    const others = categories.filter((known) => known !== renamed);
    await tx
      .update(menuItems)
      .set(findCategory(others, to) ?? { category: to })
      .where(and(eq(menuItems.venueId, venueId), eq(category, from)));
  });
}
