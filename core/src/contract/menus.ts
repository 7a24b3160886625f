import { z } from 'zod';
import { MAXIMUM_CHARGE, MINIMUM_CHARGE } from '../rules/money';
import { calendarDate, id, idParams, kopecks, longPageQuery, pageOf, text } from './common';
import { openingHours } from './hours';
import { defineRoutes } from './route';
import { photo, venueBrief } from './venue-brief';

export const MAX_DISHES = 2000;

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

export const categoryName = text(1, 60);

export const dishFields = z.object({
  category: categoryName,
  name: text(1, 120),
  price: z.int().min(MINIMUM_CHARGE).max(MAXIMUM_CHARGE),
  available: z.boolean(),
  description: text(0, 500),
  /** As the menu prints it: `250 г`, `0,5 л`, `150/30 г`. */
  weight: text(0, 30),
  allergens: z.array(z.enum(allergens)).max(allergens.length),
  alcohol: z.boolean(),
});
export type DishFields = z.output<typeof dishFields>;

const newDish = dishFields.partial().required({ category: true, name: true, price: true });
export type NewDish = z.output<typeof newDish>;

const menuItem = z.object({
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
});
export type MenuItem = z.output<typeof menuItem>;

const wholeMenu = z.object({
  venue: venueBrief.extend({
    takesOrders: z.boolean(),
    prepMinutes: z.int(),
    hours: openingHours,
    closedDates: z.array(calendarDate),
  }),
  /** In the menu's order, so the dishes of a category stand together. */
  items: z.array(menuItem),
});
export type WholeMenu = z.output<typeof wholeMenu>;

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
    summary: 'Change a dish, or mark it sold out',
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
    summary: 'Rename a category',
    access: 'manager',
    body: z.object({ from: categoryName, to: categoryName }),
  },
});
