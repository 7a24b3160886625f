import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { categoryName } from '@samobranka/core/contract/menus';
import type { MenuItemRow } from '../../../db/tables/menus';
import { oneLine } from '../../../importing/cells';
import type { ImportReport, TableRow } from '../../../importing/report';
import { enterCategory, type Category } from '../categories';
import { menuKey } from '../menu-key';
import type { DishField } from './layout';
import { readDishRow, type ListedDish } from './read-dish-row';

export interface PlannedDish {
  dish: Omit<MenuItemRow, 'venueId' | 'position' | 'photo'>;
  /** Null for a new dish. */
  formerPrice: number | null;
}

const FIRST_CATEGORY = 'Меню';
const BLANK = { available: true, description: '', weight: '', allergens: [], alcohol: false };
const REPEATS = {
  ru: 'это блюдо уже было выше; взяли первую строку',
  en: 'this dish is also in an earlier row, which counts',
};
const WHICH_ONE = {
  ru: 'в меню несколько таких блюд: укажите раздел или вес',
  en: 'the menu has several such dishes: give the category or the weight',
};

/** «Цезарь» may be a salad and a pizza, and a coffee comes in sizes, so the name is not enough. */
function candidatesFor(
  { category, weight = '' }: ListedDish,
  namesakes: MenuItemRow[],
  categoryAbove: string,
): MenuItemRow[] {
  const inCategory = namesakes.filter((dish) => menuKey(dish.category) === menuKey(categoryAbove));
  const placed = category || inCategory.length > 0 ? inCategory : namesakes;
  const ofSize = placed.filter((dish) => menuKey(dish.weight) === menuKey(weight));
  return ofSize.length > 0 ? ofSize : placed.filter((dish) => !dish.weight || !weight);
}

/** The dishes that the rows add or change. A dish that they do not name stays as it is. */
export function planMenu(
  rows: TableRow<DishField>[],
  menu: { dishes: MenuItemRow[]; categories: Category[] },
  report: ImportReport,
): PlannedDish[] {
  const unclaimed = new Map<string, MenuItemRow[]>();
  for (const dish of menu.dishes) {
    const key = menuKey(dish.name);
    unclaimed.set(key, [...(unclaimed.get(key) ?? []), dish]);
  }
  const met = new Set<string>();
  // Spreadsheets name a category once, in a merged cell beside its first dish.
  let categoryAbove = FIRST_CATEGORY;

  return rows.flatMap((row): PlannedDish | [] => {
    categoryAbove = categoryName.safeParse(oneLine(row.cells.category ?? '')).data ?? categoryAbove;
    const listed = readDishRow(row, report);
    if (!listed) return [];
    const { name, category, ...details } = listed;

    const identity = [name, categoryAbove, details.weight ?? ''].map(menuKey).join('\n');
    if (met.has(identity)) {
      report.remark(row, REPEATS, 'name');
      report.count('repeated');
      return [];
    }
    met.add(identity);

    const namesakes = unclaimed.get(menuKey(name)) ?? [];
    const [stored, rival] = candidatesFor(listed, namesakes, categoryAbove);
    if (rival) {
      report.skip(row, WHICH_ONE, 'name');
      return [];
    }
    if (!stored) {
      report.count('added');
      const place = enterCategory(menu.categories, categoryAbove);
      return {
        dish: { ...BLANK, ...details, ...place, name, id: randomUUID() },
        formerPrice: null,
      };
    }
    namesakes.splice(namesakes.indexOf(stored), 1);
    const dish = { ...stored, ...details };
    const same = isDeepStrictEqual(dish, stored);
    report.count(same ? 'unchanged' : 'updated');
    return same ? [] : { dish, formerPrice: stored.price };
  });
}
