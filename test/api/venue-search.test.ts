import { expect, test } from 'vitest';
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
