import type { CuisineId } from '@samobranka/core/catalogue/cuisines';
import type { OpeningInterval } from '@samobranka/core/contract/hours';
import { everyDay } from '@samobranka/test/support/venues';
import type { KitchenName } from './kitchens';

const lateAtWeekends = (interval: OpeningInterval): OpeningInterval =>
  interval.day === 5 || interval.day === 6 ? { ...interval, close: '05:00' } : interval;

export const schedules = {
  always: everyDay('00:00', '00:00'),
  early: everyDay('07:30', '21:00'),
  day: everyDay('12:00', '23:00'),
  late: everyDay('12:00', '02:00').map(lateAtWeekends),
  siesta: [...everyDay('12:00', '16:00'), ...everyDay('18:00', '23:30')],
};

/** A partner is in the loyalty programme and takes pre-orders. A listing has no staff. */
type Standing = 'partner' | 'staffed' | 'listing';

export type DemoVenue = [
  name: string,
  kitchen: KitchenName,
  cuisines: CuisineId[],
  address: string,
  lat: number,
  lng: number,
  schedule: keyof typeof schedules,
  standing: Standing,
];

/** Invented venues on real streets. The test logins belong to the first. */
// prettier-ignore
export const venuesByCity: Record<string, DemoVenue[]> = {
  moscow: [
    ['Тесто и пар', 'russian', ['russian', 'dumplings'], 'Покровка, 17', 55.7592, 37.6456, 'always', 'partner'],
    ['Северный рамен', 'asian', ['japanese', 'noodles'], 'Большая Дмитровка, 11', 55.7617, 37.6141, 'late', 'partner'],
    ['Тёплый хлеб', 'bakery', ['bakery', 'coffee'], 'Никольская, 8', 55.7567, 37.6225, 'early', 'partner'],
    ['Печь во дворе', 'italian', ['italian', 'pizza'], 'Большая Никитская, 14', 55.7566, 37.6058, 'day', 'staffed'],
    ['Дядя Вахтанг', 'georgian', ['georgian'], 'Пятницкая, 20', 55.7425, 37.6281, 'day', 'partner'],
    ['Полуночник', 'grill', ['burgers', 'bar'], 'Мясницкая, 22', 55.7627, 37.6353, 'always', 'partner'],
    ['Соль и прибой', 'seafood', ['seafood'], 'Остоженка, 7', 55.7425, 37.6003, 'siesta', 'staffed'],
    ['Грядка на крыше', 'green', ['vegetarian', 'breakfast'], 'Малая Бронная, 24', 55.7626, 37.5952, 'early', 'partner'],
    ['Казан и зира', 'eastern', ['uzbek'], 'Сретенка, 27', 55.7716, 37.6319, 'always', 'staffed'],
    ['Чайка на блюдце', 'russian', ['pancakes', 'russian'], 'Арбат, 31', 55.7493, 37.5915, 'day', 'staffed'],
    ['Семь зёрен', 'bakery', ['coffee', 'desserts'], 'Маросейка, 9', 55.7579, 37.6359, 'early', 'listing'],
    ['Угли и дым', 'grill', ['steak', 'grill'], 'Лесная, 5', 55.7785, 37.5868, 'late', 'partner'],
  ],
  'saint-petersburg': [
    ['Корюшка и туман', 'seafood', ['seafood', 'russian'], 'набережная Мойки, 40', 59.9378, 30.3207, 'day', 'partner'],
    ['Парадная № 5', 'bakery', ['coffee', 'breakfast'], 'Гороховая, 25', 59.9304, 30.3186, 'early', 'partner'],
    ['Пока мосты разведены', 'grill', ['bar', 'burgers'], 'Рубинштейна, 13', 59.9302, 30.3447, 'always', 'partner'],
    ['Двор-колодец', 'russian', ['russian'], 'Казанская, 8', 59.9322, 30.3217, 'day', 'staffed'],
    ['Тётя Манана', 'georgian', ['georgian'], 'Литейный проспект, 46', 59.9365, 30.3478, 'late', 'partner'],
    ['Нонна с Васильевского', 'italian', ['italian'], '7-я линия, 34', 59.9422, 30.2785, 'siesta', 'staffed'],
    ['Лапша под дождём', 'asian', ['noodles', 'asian'], 'Садовая, 32', 59.9297, 30.3244, 'late', 'staffed'],
    ['Зимняя оранжерея', 'green', ['vegetarian'], 'Кирочная, 17', 59.9439, 30.3571, 'early', 'listing'],
  ],
  kazan: [
    ['Әби пироги', 'eastern', ['tatar', 'bakery'], 'Баумана, 42', 55.7905, 49.1146, 'always', 'partner'],
    ['Слободской самовар', 'russian', ['russian', 'tea'], 'Каюма Насыри, 11', 55.7797, 49.1172, 'day', 'partner'],
    ['Белый барс', 'grill', ['steak'], 'Кремлёвская, 21', 55.7927, 49.1175, 'late', 'staffed'],
    ['Утро на Булаке', 'bakery', ['coffee', 'breakfast'], 'Право-Булачная, 35', 55.7885, 49.1138, 'early', 'partner'],
    ['Базилик у озера', 'italian', ['pizza', 'italian'], 'Марджани, 8', 55.7809, 49.1189, 'day', 'staffed'],
    ['Сулугуни и сыновья', 'georgian', ['georgian'], 'Пушкина, 17', 55.7887, 49.1247, 'day', 'staffed'],
    ['Рис и река', 'asian', ['sushi', 'japanese'], 'Профсоюзная, 10', 55.7933, 49.1133, 'day', 'listing'],
  ],
  yekaterinburg: [
    ['Медная сковорода', 'russian', ['dumplings', 'russian'], 'проспект Ленина, 25', 56.8385, 60.5946, 'always', 'partner'],
    ['Плавильня', 'grill', ['grill', 'bar'], 'Малышева, 44', 56.8343, 60.6003, 'late', 'partner'],
    ['Булка у Плотинки', 'bakery', ['bakery', 'coffee'], 'Горького, 7', 56.8408, 60.6049, 'early', 'partner'],
    ['Граница Азии', 'asian', ['asian', 'noodles'], 'Вайнера, 16', 56.8341, 60.5953, 'day', 'staffed'],
    ['Малахитовый лист', 'green', ['vegetarian'], 'Карла Либкнехта, 23', 56.8412, 60.6107, 'early', 'staffed'],
    ['Пицца на Исети', 'italian', ['pizza'], '8 Марта, 12', 56.8329, 60.6001, 'day', 'staffed'],
    ['Плов по четвергам', 'eastern', ['uzbek'], 'Белинского, 32', 56.8306, 60.6163, 'day', 'listing'],
  ],
  vladivostok: [
    ['Гребешок и маяк', 'seafood', ['seafood'], 'Светланская, 13', 43.1166, 131.8832, 'day', 'partner'],
    ['Пар над бухтой', 'asian', ['korean', 'noodles'], 'Адмирала Фокина, 10', 43.1177, 131.8816, 'always', 'partner'],
    ['Первый рассвет', 'bakery', ['coffee', 'bakery'], 'Океанский проспект, 9', 43.1177, 131.8866, 'early', 'partner'],
    ['Хинкали на сопке', 'georgian', ['georgian'], 'Суханова, 6', 43.1174, 131.8955, 'day', 'staffed'],
    ['Боцманский гриль', 'grill', ['burgers', 'grill'], 'Алеутская, 22', 43.1162, 131.8823, 'late', 'staffed'],
    ['Конечная станция', 'russian', ['canteen', 'russian'], 'Посьетская, 14', 43.1111, 131.8784, 'early', 'listing'],
  ],
};
