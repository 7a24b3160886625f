import type { Localized } from '@samobranka/core/contract/common';
import {
  allergens,
  dishFields,
  type Allergen,
  type DishFields,
} from '@samobranka/core/contract/menus';
import { foldText } from '@samobranka/core/rules/folding';
import { parseRoubles } from '@samobranka/core/rules/money';
import { cellReader, oneLine, parseYesNo } from '../../../importing/cells';
import type { ImportReport, TableRow } from '../../../importing/report';
import type { DishField } from './layout';

/** What a row says of a dish. What it leaves empty is absent. */
export type ListedDish = Partial<DishFields> & Pick<DishFields, 'name' | 'price'>;

const reasons = {
  noName: { ru: 'нет названия, или оно слишком длинное', en: 'the name is missing or too long' },
  total: { ru: 'это итог таблицы, а не блюдо', en: "this is the table's total, not a dish" },
  noPrice: { ru: 'не указана цена', en: 'the price is missing' },
  unclearPrice: {
    ru: 'нужна одна цена в рублях, от 1 ₽',
    en: 'one price in roubles is needed, 1 or more',
  },
  unclearAlcohol: {
    ru: 'непонятно, алкоголь ли это: напишите «да» или «нет»',
    en: 'is it alcohol? Write yes or no',
  },
  unknownAllergen: {
    ru: 'незнакомые аллергены пропущены',
    en: 'allergens that we do not list were left out',
  },
} satisfies Record<string, Localized>;

const ALLERGEN_NAMES: Record<Allergen, RegExp> = {
  gluten: /^(gluten|глютен)$/,
  milk: /^(milk|dairy|lactose|молоко|лактоза)$/,
  eggs: /^(eggs?|яйц[ао])$/,
  nuts: /^(nuts?|орехи?)$/,
  peanuts: /^(peanuts?|арахис)$/,
  fish: /^(fish|рыба)$/,
  seafood: /^(seafood|морепродукты|ракообразные|моллюски)$/,
  soy: /^(soya?|соя)$/,
  sesame: /^(sesame|кунжут)$/,
  mustard: /^(mustard|горчица)$/,
  celery: /^(celery|сельдерей)$/,
  sulphites: /^(sulphites|sulfites|сульфиты)$/,
  lupin: /^(lupin|люпин)$/,
};

const TOTAL = /^(итого?|всего|(sub|grand )?total)( по .*)?$/;

const { shape } = dishFields;

function readAllergens(row: TableRow<DishField>, report: ImportReport): Allergen[] | undefined {
  const names =
    row.cells.allergens
      ?.split(/[;,\n]/)
      .map(foldText)
      .filter(Boolean) ?? [];
  const known = names.flatMap(
    (name) => allergens.find((id) => ALLERGEN_NAMES[id].test(name)) ?? [],
  );
  if (known.length < names.length) report.remark(row, reasons.unknownAllergen, 'allergens');
  return known.length > 0 ? [...new Set(known)] : undefined;
}

/** The header gives the unit, unless the cell has its own. */
const measuredIn = (unit: string) => (cell: string) =>
  /\d$/.test(cell) ? `${cell} ${unit}` : cell;

/** Null, with the reason in the report, for a row that cannot be sold as it stands. */
export function readDishRow(row: TableRow<DishField>, report: ImportReport): ListedDish | null {
  const { cells } = row;
  const name = shape.name.safeParse(oneLine(cells.name ?? '')).data;
  const price = shape.price.safeParse(parseRoubles(cells.price ?? '')).data;
  const alcohol = cells.alcohol === undefined ? undefined : parseYesNo(cells.alcohol);

  if (name === undefined) return report.skip(row, reasons.noName, 'name');
  if (TOTAL.test(foldText(name))) return report.skip(row, reasons.total, 'name');
  if (!cells.price) return report.skip(row, reasons.noPrice, 'name');
  if (price === undefined) return report.skip(row, reasons.unclearPrice, 'price');
  // Left unknown, it could be pre-ordered.
  if (alcohol === null) return report.skip(row, reasons.unclearAlcohol, 'alcohol');

  const read = cellReader(row, report);
  const details = {
    alcohol,
    category: read('category', oneLine, shape.category),
    available: read('available', parseYesNo),
    description: read('description', oneLine, shape.description),
    allergens: readAllergens(row, report),
    weight:
      read('grams', measuredIn('г'), shape.weight) ??
      read('millilitres', measuredIn('мл'), shape.weight) ??
      read('weight', oneLine, shape.weight),
  };
  const given = Object.entries(details).filter(([, value]) => value !== undefined);
  return { ...Object.fromEntries(given), name, price };
}
