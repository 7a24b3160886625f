import { cuisineByName, type CuisineId } from '@samobranka/core/catalogue/cuisines';
import { foldedWords } from '@samobranka/core/rules/folding';
import { sum } from '@samobranka/core/rules/money';
import { gradients, type GradientName } from '../../theme/colors';
import type { IllustrationName } from './illustrations';

/** What stands in for a photo: a dish on a gradient. */
export type Drawing = readonly [IllustrationName, GradientName];

const PLAIN: Drawing = ['plate', 'herb'];

/** For venues of which only a name is known. None promises a dish. */
const NEUTRAL = (['plate', 'serviceBell', 'teapot'] as const).flatMap((illustration) =>
  (Object.keys(gradients) as GradientName[]).map((gradient): Drawing => [illustration, gradient]),
);

/** Cuisines that name one dish, which says more of a venue than a country does. */
const SPECIALITIES: string[] = [
  'dumplings',
  'pancakes',
  'noodles',
  'pizza',
  'sushi',
  'burgers',
] satisfies CuisineId[];

const BY_CUISINE: Record<string, Drawing> = {
  russian: ['pancakes', 'honey'],
  georgian: ['dumpling', 'berry'],
  italian: ['pasta', 'sea'],
  japanese: ['sushi', 'herb'],
  european: ['plate', 'sea'],
  coffee: ['coffee', 'honey'],
  bakery: ['croissant', 'berry'],
  pizza: ['pizza', 'sea'],
  sushi: ['sushi', 'sea'],
  burgers: ['burger', 'herb'],
  breakfast: ['friedEgg', 'honey'],
  desserts: ['cake', 'plum'],
  dumplings: ['dumpling', 'honey'],
  pancakes: ['pancakes', 'sea'],
  noodles: ['noodles', 'herb'],
  steak: ['steak', 'herb'],
  grill: ['steak', 'honey'],
  seafood: ['shrimp', 'sea'],
  vegetarian: ['salad', 'herb'],
  'fast-food': ['fries', 'sea'],
  shawarma: ['shawarma', 'herb'],
  canteen: ['soup', 'honey'],
  bar: ['cocktail', 'plum'],
  tea: ['teapot', 'herb'],
  caucasian: ['flatbread', 'berry'],
  armenian: ['pan', 'berry'],
  azerbaijani: ['pan', 'plum'],
  uzbek: ['curry', 'sea'],
  tatar: ['pie', 'herb'],
  ukrainian: ['soup', 'berry'],
  asian: ['noodles', 'honey'],
  chinese: ['takeaway', 'berry'],
  korean: ['noodles', 'plum'],
  vietnamese: ['noodles', 'sea'],
  thai: ['shrimp', 'herb'],
  indian: ['curry', 'plum'],
  'middle-eastern': ['flatbread', 'plum'],
  jewish: ['flatbread', 'sea'],
  french: ['cheese', 'plum'],
  mediterranean: ['fish', 'herb'],
  balkan: ['pan', 'honey'],
  german: ['beer', 'sea'],
  czech: ['beer', 'herb'],
  american: ['burger', 'sea'],
  mexican: ['taco', 'berry'],
  local: ['soup', 'herb'],
  international: ['pan', 'sea'],
  signature: ['wine', 'honey'],
} satisfies Record<CuisineId, Drawing>;

/** The first match wins. */
type Patterns = [RegExp, ...Drawing][];

const BY_KIND: Patterns = [
  [/пицц|pizza/, 'pizza', 'sea'],
  [/бургер|burger/, 'burger', 'honey'],
  [/пельмен|вареник|хинкал|манты|гедза|димсам|dumpling/, 'dumpling', 'honey'],
  [/блин|олад|сырник|вафл|панкейк|pancake/, 'pancakes', 'berry'],
  [/салат|цезарь|оливье|винегрет|боул|salad/, 'salad', 'herb'],
  [/рамен|лапш|удон|лагман|ramen|noodle/, 'noodles', 'herb'],
  [/ супы? |борщ| щи | уха |солянк|харчо|бульон|окрошк|том ям|soup/, 'soup', 'berry'],
  [/ролл|суши|сашими|sushi/, 'sushi', 'sea'],
  [/паста|спагетти|карбонар|лазань|pasta/, 'pasta', 'herb'],
  [/шаурм|шаверм|буррито/, 'shawarma', 'berry'],
  [/с[эе]ндвич|бутерброд| тост|брускет|sandwich/, 'sandwich', 'herb'],
  [/торт|чизкейк|пирожн|медовик|наполеон|тирамису|десерт|эклер|cake|dessert/, 'cake', 'plum'],
  [/пирог|пирож|хачапури|ватрушк|кулебяк|расстега| pie/, 'pie', 'honey'],
  [/круассан|булоч|слойк|croissant/, 'croissant', 'berry'],
  [/хлеб|лаваш|лепешк|фокачч|bread/, 'flatbread', 'honey'],
  [/морожен|пломбир|сорбет|ice cream/, 'iceCream', 'plum'],
  [/кофе|капучино|латте|эспрессо|американо| раф |какао|флэт|coffee/, 'coffee', 'honey'],
  [/ чай|сбит[ен]|улун|матча| tea /, 'teapot', 'herb'],
  [/морс | сок |лимонад|компот| квас | вода |смузи| кола |напит|juice|drink/, 'softDrink', 'sea'],
  [/коктейл|cocktail/, 'cocktail', 'plum'],
  [/омлет|яичниц|глазунь|завтрак|скр[эе]мбл/, 'friedEgg', 'sea'],
  [/плов|ризотто| рис |карри| каша /, 'curry', 'honey'],
];

const BY_INGREDIENT: Patterns = [
  [/кревет|кальмар|мидии|краб/, 'shrimp', 'sea'],
  [/рыб|лосос|судак|форел|сельд[ьи]|семг|треск|тун[ец]|fish/, 'fish', 'sea'],
  [/куриц|курин|цыпл|крыл|утк|индейк|chicken/, 'chicken', 'honey'],
  [/стейк|говя|свин|баран|шашлык|кебаб|котлет|бефстроган|мяс|steak/, 'steak', 'berry'],
  [/карто| фри |гарнир| sides? /, 'fries', 'honey'],
  [/ сыр/, 'cheese', 'herb'],
];

export interface PicturedVenue {
  cuisines: readonly string[];
  name?: string;
}

export function drawingOfVenue({ cuisines, name = '' }: PicturedVenue): Drawing {
  const cuisine =
    cuisines.find((id) => SPECIALITIES.includes(id)) ??
    cuisines[0] ??
    foldedWords(name).map(cuisineByName).find(Boolean);
  const lot = sum(Array.from(name, (letter) => letter.charCodeAt(0))) % NEUTRAL.length;
  return (cuisine ? BY_CUISINE[cuisine] : NEUTRAL[lot]) ?? PLAIN;
}

function drawingByWords(text: string, table: Patterns): Drawing | undefined {
  // `\b` knows no Cyrillic, so the patterns find a word's edges by these spaces.
  const words = ` ${text} `
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[^a-zа-я]+/g, ' ');
  const match = table.find(([pattern]) => pattern.test(words));
  return match && [match[1], match[2]];
}

export function drawingOfDish(name: string, category = ''): Drawing {
  return (
    drawingByWords(name, BY_KIND) ??
    drawingByWords(category, BY_KIND) ??
    drawingByWords(`${name} ${category}`, BY_INGREDIENT) ??
    PLAIN
  );
}
