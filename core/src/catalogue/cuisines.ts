import type { Language } from '../contract/common';
import { foldText } from '../rules/folding';

/** Synonyms are what people type, what lists of venues say, and OpenStreetMap's `cuisine` tags. */
type CuisineRow = [russian: string, english: string, synonyms: string];

const rows = {
  russian: ['Русская', 'Russian', 'советская, сибирская, уральская, soviet, siberian'],
  georgian: ['Грузинская', 'Georgian', 'хинкали, хинкальная, хачапури'],
  italian: ['Итальянская', 'Italian', 'паста, траттория, pasta'],
  japanese: ['Японская', 'Japanese', 'идзакая, izakaya'],
  european: ['Европейская', 'European', 'восточноевропейская, eastern_european'],
  coffee: ['Кофе', 'Coffee', 'кофейня, coffee_shop'],
  bakery: ['Пекарня', 'Bakery', 'выпечка, булочная, пироги, пирожковая, pastry, pie'],
  pizza: ['Пицца', 'Pizza', 'пиццерия, pizzeria, italian_pizza'],
  sushi: ['Суши', 'Sushi', 'роллы, rolls'],
  burgers: ['Бургеры', 'Burgers', 'бургер, бургерная, burger'],
  breakfast: ['Завтраки', 'Breakfast', 'завтрак, бранч, brunch'],
  desserts: ['Десерты', 'Desserts', 'кондитерская, мороженое, dessert, cake, donut, ice_cream'],
  dumplings: ['Пельменная', 'Dumplings', 'пельмени, вареники, вареничная, dumpling, pelmeni'],
  pancakes: ['Блинная', 'Pancakes', 'блины, pancake, crepe'],
  noodles: ['Лапша', 'Noodles', 'лапшичная, рамен, вок, noodle, ramen, wok'],
  steak: ['Стейки', 'Steaks', 'стейк, стейк-хаус, мясная, steak_house, steakhouse'],
  grill: ['Гриль', 'Grill', 'шашлык, шашлычная, мангал, барбекю, barbecue, bbq'],
  seafood: ['Морепродукты', 'Seafood', 'рыба, рыбная, fish'],
  vegetarian: ['Вегетарианская', 'Vegetarian', 'веганская, vegan'],
  'fast-food': ['Фастфуд', 'Fast food', 'быстрое питание, sandwich, hot_dog, hotdog, chicken'],
  shawarma: ['Шаурма', 'Shawarma', 'шаверма, кебаб, донер, kebab, doner'],
  canteen: ['Столовая', 'Canteen', 'буфет, cafeteria, buffet'],
  bar: ['Бар', 'Bar', 'паб, пивная, рюмочная, pub, beer, wine'],
  tea: ['Чай', 'Tea', 'чайная, teahouse, bubble_tea'],
  caucasian: ['Кавказская', 'Caucasian', 'осетинская, дагестанская, ossetian'],
  armenian: ['Армянская', 'Armenian', ''],
  azerbaijani: ['Азербайджанская', 'Azerbaijani', 'azerbaijan'],
  uzbek: ['Узбекская', 'Uzbek', 'чайхана, плов, среднеазиатская, uzbeki'],
  tatar: ['Татарская', 'Tatar', 'эчпочмак'],
  ukrainian: ['Украинская', 'Ukrainian', ''],
  asian: ['Азиатская', 'Asian', 'паназиатская, pan-asian'],
  chinese: ['Китайская', 'Chinese', 'димсам, dim_sum'],
  korean: ['Корейская', 'Korean', ''],
  vietnamese: ['Вьетнамская', 'Vietnamese', ''],
  thai: ['Тайская', 'Thai', ''],
  indian: ['Индийская', 'Indian', 'карри, curry'],
  'middle-eastern': ['Восточная', 'Middle Eastern', 'турецкая, oriental, turkish, arab, lebanese'],
  jewish: ['Еврейская', 'Jewish', 'израильская, israeli'],
  french: ['Французская', 'French', ''],
  mediterranean: ['Средиземноморская', 'Mediterranean', 'греческая, испанская, greek, spanish'],
  balkan: ['Балканская', 'Balkan', 'сербская, serbian'],
  german: ['Немецкая', 'German', 'баварская, bavarian'],
  czech: ['Чешская', 'Czech', ''],
  american: ['Американская', 'American', 'дайнер, diner'],
  mexican: ['Мексиканская', 'Mexican', 'тако, tacos, tex-mex'],
  local: ['Местная', 'Local', 'региональная, regional'],
  international: ['Интернациональная', 'International', 'смешанная, фьюжн, fusion'],
  signature: ['Авторская', 'Signature', 'fine_dining'],
} satisfies Record<string, CuisineRow>;

export type CuisineId = keyof typeof rows;

/** The most asked for come first. */
export const cuisineIds = Object.keys(rows) as CuisineId[];

function isCuisine(id: string): id is CuisineId {
  return Object.hasOwn(rows, id);
}

export function cuisineName(id: string, language: Language): string {
  return isCuisine(id) ? rows[id][language === 'ru' ? 0 : 1] : id;
}

/** Every folded id, name and synonym, with the cuisine that it means. */
export const cuisinesBySynonym: ReadonlyMap<string, CuisineId> = new Map(
  cuisineIds.flatMap((id) =>
    [id, ...rows[id].flatMap((names) => names.split(', '))]
      .filter(Boolean)
      .map((name) => [foldText(name), id] as const),
  ),
);

/** Reads `coffee_shop`, `Georgian` and «японская кухня». */
export function cuisineByName(name: string): CuisineId | undefined {
  return cuisinesBySynonym.get(foldText(name).replace(/ (кухня|cuisine)$/, ''));
}
