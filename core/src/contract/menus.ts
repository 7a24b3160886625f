import { z } from 'zod';
import { MAXIMUM_CHARGE, MINIMUM_CHARGE } from '../rules/money';
import { calendarDate, id, idParams, kopecks, longPageQuery, pageOf, text } from './common';
import { openingHours } from './hours';
import { defineRoutes } from './route';
import { photo, venueBrief } from './venue-brief';

export const MAX_DISHES = 2000;
export const MAX_MENU_FILE_MEGABYTES = 2;
export const dishLengths = { category: 60, name: 120, description: 500, weight: 30 } as const;

export const allergens = [
  'gluten',
  'milk',
  'eggs',
  'nuts',
  'peanuts',
  'fish',
  'seafood',
  'soy',
  'sesame',
  'mustard',
  'celery',
  'sulphites',
  'lupin',
] as const;
export type Allergen = (typeof allergens)[number];

export const categoryName = text(1, dishLengths.category);

export const dishFields = z.object({
  category: categoryName,
  name: text(1, dishLengths.name),
  price: z.int().min(MINIMUM_CHARGE).max(MAXIMUM_CHARGE),
  available: z.boolean(),
  description: text(0, dishLengths.description),
  /** As the menu prints it: `250 г`, `0,5 л`, `150/30 г`. */
  weight: text(0, dishLengths.weight),
  allergens: z
    .array(z.enum(allergens))
    .max(allergens.length)
    .overwrite((named) => [...new Set(named)]),
  alcohol: z.boolean(),
});
export type DishFields = z.output<typeof dishFields>;

/** With an id, sending it again after a lost reply adds no second dish. */
const newDish = dishFields
  .extend({ id })
  .partial()
  .required({ category: true, name: true, price: true });
export type NewDish = z.output<typeof newDish>;

const menuItem = z
  .object({
    id,
    venueId: id,
    category: z.string(),
    name: z.string(),
    price: kopecks,
    available: z.boolean(),
    description: z.string(),
    weight: z.string(),
    allergens: z.array(z.enum(allergens)),
    alcohol: z.boolean(),
    photo: photo.nullable(),
  })
  .meta({ id: 'MenuItem' });
export type MenuItem = z.output<typeof menuItem>;

const wholeMenu = z
  .object({
    venue: venueBrief.extend({
      takesOrders: z.boolean(),
      prepMinutes: z.int(),
      hours: openingHours,
      closedDates: z.array(calendarDate),
    }),
    /** In the menu's order, so the dishes of a category stand together. */
    items: z.array(menuItem),
  })
  .meta({ id: 'Menu' });
export type WholeMenu = z.output<typeof wholeMenu>;

export const categoryRenaming = z.object({ from: categoryName, to: categoryName });

const menuImport = z.object({
  counts: z.record(z.enum(['added', 'updated', 'unchanged', 'repeated', 'skipped']), z.int()),
  /** `formerPrice` is null for a dish that is new. */
  dishes: z.array(
    menuItem
      .pick({ id: true, category: true, name: true, weight: true, price: true })
      .extend({ formerPrice: kopecks.nullable() }),
  ),
  remarks: z.array(
    z.object({
      row: z.int(),
      sheet: z.string().optional(),
      value: z.string().optional(),
      reason: z.string(),
      skipped: z.boolean(),
    }),
  ),
});
export type MenuImport = z.output<typeof menuImport>;

const itemParams = z.object({ itemId: id });

export const menuRoutes = defineRoutes('menus', {
  list: {
    method: 'GET',
    path: '/venues/:id/menu',
    summary: "A venue's dishes, in the menu's order",
    access: 'user',
    params: idParams,
    query: longPageQuery,
    reply: pageOf(menuItem),
  },
  whole: {
    method: 'GET',
    path: '/venues/:id/menu/whole',
    summary: 'The whole menu in one reply, with what is needed to order from it',
    access: 'user',
    params: idParams,
    reply: wholeMenu,
  },
  addDish: {
    method: 'POST',
    path: '/staff/menu',
    summary: 'Add a dish',
    access: 'manager',
    body: newDish,
    reply: menuItem,
  },
  changeDish: {
    method: 'PATCH',
    path: '/staff/menu/:itemId',
    summary: 'Change a dish; staff who are not managers may only mark it sold out or back',
    access: 'staff',
    params: itemParams,
    body: dishFields.partial(),
    reply: menuItem,
  },
  removeDish: {
    method: 'DELETE',
    path: '/staff/menu/:itemId',
    summary: 'Take a dish off the menu',
    access: 'manager',
    params: itemParams,
  },
  orderCategories: {
    method: 'PUT',
    path: '/staff/menu/categories',
    summary: 'Put the categories in order; those not named follow',
    access: 'manager',
    body: z.object({ names: z.array(categoryName).max(MAX_DISHES) }),
  },
  renameCategory: {
    method: 'POST',
    path: '/staff/menu/categories/rename',
    summary: 'Rename a category; giving it the name of another merges the two',
    access: 'manager',
    body: categoryRenaming,
  },
  setPhoto: {
    method: 'PUT',
    path: '/staff/menu/:itemId/photo',
    summary: 'Give a dish a JPEG, PNG or WebP photo',
    access: 'manager',
    params: itemParams,
    upload: true,
    reply: menuItem,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/staff/menu/:itemId/photo',
    summary: "Remove a dish's photo",
    access: 'manager',
    params: itemParams,
    reply: menuItem,
  },
  importFile: {
    method: 'POST',
    path: '/staff/menu/import',
    summary: 'Add or update dishes from a CSV, XLSX or JSON file, or preview that',
    access: 'manager',
    query: z.object({ dryRun: z.stringbool().default(false) }),
    upload: true,
    reply: menuImport,
  },
});
