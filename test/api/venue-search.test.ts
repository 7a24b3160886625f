import { beforeAll, describe, expect, test } from 'vitest';
import { addListings, venueNames } from '../support/discovery';
import { addGuest } from '../support/people';
import { everyDay } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();
const guest = await addGuest(world);
await addListings(world, 'moscow', [
  { name: 'Тёплый хлеб', cuisines: ['bakery'] },
  { name: 'Burger Heroes' },
  { name: 'Чизбургерная', hours: everyDay('12:00', '23:00'), ratingSum: 5, ratingCount: 1 },
  { name: 'Сулико', cuisines: ['georgian'] },
  { name: 'Кафе у дома' },
  { name: 'Кофе с собой' },
  { name: "O'Hara 1703" },
]);
await addListings(world, 'kazan', [{ name: 'Тёплый хлеб в Казани' }]);

const search = (q: string, more = {}) => venueNames(guest, { city: 'moscow', q, ...more });

test.each([
  'теплый',
  'ТЁПЛЫЙ',
  'хлеб тепл',
  'tepliy',
  'тёплй хлеб',
  'тё',
  'хлб',
  'tyoply khleb',
  'пекарня',
])('a search for %s finds «Тёплый хлеб»', async (q) =>
  expect(await search(q)).toEqual(['Тёплый хлеб']),
);

test('finds part of a word, and Cyrillic for Latin and back', async () => {
  expect(await search('бургер')).toEqual(['Burger Heroes', 'Чизбургерная']);
  expect(await search('burger')).toEqual(['Burger Heroes', 'Чизбургерная']);
  expect(await search('ohara 17')).toEqual(["O'Hara 1703"]);
});

test('forgives any one typo, wherever it falls', async () => {
  const word = 'сулико';
  for (let at = 0; at < word.length; at++) {
    const [head, letter, tail] = [word.slice(0, at), word[at], word.slice(at + 1)];
    const typos = [
      head + tail,
      `${head}ж${tail}`,
      `${head}ж${letter}${tail}`,
      head + tail.slice(0, 1) + letter + tail.slice(1),
    ];
    for (const typo of typos) expect(await search(typo), typo).toEqual(['Сулико']);
  }
});

test('looks for typos only when nothing matches as typed', async () => {
  expect(await search('кафе')).toEqual(['Кафе у дома']);
  expect(await search('кафе с собой')).toEqual(['Кофе с собой']);
});

test.each(['грузинская кухня', 'georgian', 'хинкали', 'грузинкая', 'ресторан сулико'])(
  'a search for %s finds the Georgian restaurant',
  async (q) => expect(await search(q)).toEqual(['Сулико']),
);

test('combines with filters and with sorting by rating', async () => {
  expect(await search('бургер', { openNow: true })).toEqual(['Чизбургерная']);
  expect(await search('бургер', { cuisine: 'bakery' })).toEqual([]);
  expect(await search('бургер', { sort: 'rating', limit: 1 })).toEqual([
    'Чизбургерная',
    'Burger Heroes',
  ]);
});

test.each(['%', "') | !(:*", '\\', '🍕', '𠜎𠜱𠝹𠱓', 'ъъъъ', 'я'.repeat(100)])(
  '%s is only text, and finds nothing',
  async (q) => expect(await search(q)).toEqual([]),
);

test('a beginning finds every venue, however many different words have it', async () => {
  await addListings(
    world,
    'omsk',
    Array.from({ length: 1100 }, (_, number) => ({ name: `Буфетная${number}` })),
  );
  expect(await search('буфетн', { city: 'omsk', limit: 100 })).toHaveLength(1100);
});

describe('in a city larger than one scan', () => {
  const city = 'tomsk';
  // Every third venue is a cafe. Only the nearest and the farthest serve pizza.
  const names = Array.from({ length: 1200 }, (_, index) => {
    if (index === 1 || index === 1199) return `Пицца ${index}`;
    return index % 3 === 0 ? `Кафе ${index}` : `Место ${index}`;
  });
  const cafeNames = names.filter((name) => name.startsWith('Кафе'));

  beforeAll(async () => {
    const listings = names.map((name, index) => ({
      name,
      ratingSum: 5 * index,
      ratingCount: index,
    }));
    await addListings(world, city, listings);
  });

  test('a common word lists every match once, nearest first', async () => {
    expect(await search('кафе', { city, limit: 70 })).toEqual(cafeNames);
  });

  test('a common word lists every match once, best first', async () => {
    expect(await search('кафе', { city, limit: 70, sort: 'rating' })).toEqual(
      cafeNames.toReversed(),
    );
  });

  test('a cuisine word finds a match beyond the scanned venues', async () => {
    expect(await search('пицца', { city })).toEqual(['Пицца 1', 'Пицца 1199']);
  });
});
