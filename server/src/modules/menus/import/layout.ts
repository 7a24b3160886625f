import { MAX_MENU_FILE_MEGABYTES } from '@samobranka/core/contract/menus';
import type { TableLayout } from '../../../importing/columns';
import { MEGABYTE } from '../../../importing/table-file';

const usualNames = {
  category: ['category', 'section', 'group', 'категория', 'раздел', 'группа'],
  name: [
    'name',
    'dish',
    'item',
    'title',
    'название',
    'наименование',
    'блюдо',
    'название блюда',
    'наименование блюда',
    'позиция',
  ],
  price: ['price', 'price_rub', 'цена', 'стоимость'],
  available: ['available', 'in stock', 'в наличии', 'наличие', 'доступно'],
  description: ['description', 'описание', 'состав'],
  alcohol: ['alcohol', 'алкоголь'],
  allergens: ['allergens', 'аллергены'],
  weight: ['weight', 'portion', 'вес', 'выход', 'порция', 'объём'],
  grams: ['portion_g', 'weight_g', 'grams', 'вес, г', 'вес, гр', 'выход, г', 'выход, гр'],
  millilitres: ['volume_ml', 'объём, мл', 'выход, мл'],
};

export type DishField = keyof typeof usualNames;

export const menuLayout: TableLayout<DishField> = {
  usualNames,
  required: ['name', 'price'],
  maxBytes: MAX_MENU_FILE_MEGABYTES * MEGABYTE,
  maxWorkbookBytes: 10 * MEGABYTE,
};
