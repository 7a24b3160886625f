import { randomUUID } from 'node:crypto';
import { venueRoutes } from '@samobranka/core/contract/venues';
import { isOpenAt } from '@samobranka/core/rules/hours';
import { after, DAY, MINUTE } from '@samobranka/core/rules/time';
import { updateVenue, updateVenues } from '@samobranka/server/modules/venues/save-venues';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addListings, allVenues, fromCentre, venueNames } from '../support/discovery';
import { addGuest } from '../support/people';
import { addVenue, everyDay } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

// Each test has a city to itself.
const world = await worldForFile();
const guest = await addGuest(world);

test('lists a city nearest first by distance on the ground, not in degrees', async () => {
  const city = 'murmansk';
  await addListings(world, city, [
    { name: 'Север', ...fromCentre(city, 500) },
    { name: 'Восток', ...fromCentre(city, 0, 400) },
    { name: 'Юг', ...fromCentre(city, -900) },
  ]);
  expect(await venueNames(guest, { city })).toEqual(['Восток', 'Север', 'Юг']);
  expect(await venueNames(guest, fromCentre(city, -800))).toEqual(['Юг', 'Восток', 'Север']);
  expect(await venueNames(await addGuest(world, { city }), {})).toHaveLength(3);
});

test.each(['distance', 'rating'] as const)(
  'pages by %s through venues on one point, each once',
  async (sort) => {
    const city = sort === 'distance' ? 'omsk' : 'tomsk';
    const twins = Array.from({ length: 23 }, (_, index) => ({
      ...fromCentre(city, index % 2),
      cuisines: ['pizza'],
      ratingSum: 11 + (index % 3),
      ratingCount: 3,
    }));
    const ids = (await addListings(world, city, twins)).map(({ id }) => id).sort();
    for (const cuisine of [undefined, 'pizza']) {
      const listed = await allVenues(guest, { city, sort, cuisine, limit: 4 });
      expect(listed.map(({ id }) => id).sort()).toEqual(ids);
    }
  },
);

test('sorts by rating, then by the number of reviews, then by distance', async () => {
  await addListings(world, 'tula', [
    { name: 'Без оценок' },
    { name: 'Четвёрка', ratingSum: 8, ratingCount: 2 },
    { name: 'Одна пятёрка', ratingSum: 5, ratingCount: 1 },
    { name: 'Три пятёрки', ratingSum: 15, ratingCount: 3 },
    { name: 'Дальняя четвёрка', ratingSum: 8, ratingCount: 2 },
  ]);
  expect(await venueNames(guest, { city: 'tula', sort: 'rating', limit: 2 })).toEqual([
    'Три пятёрки',
    'Одна пятёрка',
    'Четвёрка',
    'Дальняя четвёрка',
    'Без оценок',
  ]);
});

test('filters by cuisine, hours, promotions and pre-orders, alone and together', async () => {
  const city = 'kazan';
  const partner = { hasStaff: true, loyaltyPartner: true, acceptsPreorder: true };
  const tomorrow = after(world.clock.now(), DAY);
  await addListings(world, city, [
    {
      name: 'Всё сразу',
      ...partner,
      cuisines: ['tatar', 'tea'],
      hours: everyDay('12:00', '23:00'),
      promotedUntil: tomorrow,
    },
    { name: 'На паузе', ...partner, preordersPaused: true, promotedUntil: world.clock.now() },
    {
      name: 'Справка',
      cuisines: ['tatar'],
      acceptsPreorder: true,
      hours: everyDay('08:00', '15:00'),
    },
    { name: 'Бывший партнёр', promotedUntil: tomorrow, hours: everyDay('15:00', '15:00') },
  ]);
  expect(await venueNames(guest, { city, cuisine: 'tatar' })).toEqual(['Всё сразу', 'Справка']);
  expect(await venueNames(guest, { city, openNow: true })).toEqual(['Всё сразу', 'Бывший партнёр']);
  expect(await venueNames(guest, { city, cuisine: 'Чайная' })).toEqual(['Всё сразу']);
  expect(await venueNames(guest, { city, hasPromotions: true })).toEqual(['Всё сразу']);
  expect(await venueNames(guest, { city, acceptsPreorder: true })).toEqual(['Всё сразу']);
  expect(await venueNames(guest, { city, hasStaff: true })).toEqual(['Всё сразу', 'На паузе']);
  expect(await venueNames(guest, { city, cuisine: 'tatar', openNow: true })).toEqual(['Всё сразу']);
  expect(await venueNames(guest, { city, openNow: false })).toHaveLength(4);
});

test('finds a table for a party only where one can be booked at that time', async () => {
  const open = { hasStaff: true, hours: everyDay('12:00', '23:00') };
  await addListings(world, 'sochi', [
    { name: 'Просторно', ...open, seats: 40 },
    { name: 'Тесно', ...open, seats: 4 },
    { name: 'Без счёта мест', ...open },
    { name: 'На паузе', ...open, bookingsPaused: true },
    { name: 'Справка', ...open, hasStaff: false },
    { name: 'Только завтраки', ...open, hours: everyDay('08:00', '12:00') },
  ]);
  const query = { city: 'sochi', tableAt: '2027-03-12T19:00:00+03:00', partySize: 6 };
  expect(await venueNames(guest, query)).toEqual(['Просторно', 'Без счёта мест']);
});

test('"open now" agrees with the rule of hours in any time zone, nights and closed dates included', async () => {
  const time = fc.constantFrom('00:00', '02:00', '09:30', '12:00', '18:00', '23:00');
  const schedule = fc.record({
    hours: fc.array(fc.record({ day: fc.integer({ min: 1, max: 7 }), open: time, close: time })),
    closedDates: fc.subarray(['2027-03-12', '2027-03-14', '2027-03-15', '2027-03-17']),
    timeZone: fc.constantFrom('Europe/Moscow', 'Asia/Vladivostok'),
  });
  await addListings(world, 'vladivostok', fc.sample(schedule, { seed: 1, numRuns: 40 }));
  const query = { city: 'vladivostok', limit: 100 };
  const all = await allVenues(guest, query);

  for (let step = 0; step < 50; step++) {
    world.clock.advance(210 * MINUTE);
    const open = all.filter((venue) => isOpenAt(venue, world.clock.now()));
    expect(await venueNames(guest, { ...query, openNow: true })).toEqual(
      open.map(({ name }) => name),
    );
  }
});

test('an edited venue is found by its new name, cuisine, hours and place, and not by the old', async () => {
  const city = 'pskov';
  const [first, second] = await addListings(world, city, [
    { name: 'Старая мельница', cuisines: ['russian'], phone: '+78112000000' },
    { name: 'Сосед', cuisines: ['thai'] },
  ]);
  await updateVenues(world.db, [
    { id: first.id, name: 'Бангкок', phone: undefined },
    { id: first.id, cuisines: ['thai'], ...fromCentre(city, 5000) },
  ]);
  await updateVenue(world.db, second.id, { hours: everyDay('00:00', '00:00') });

  expect(await venueNames(guest, { city, cuisine: 'thai' })).toEqual(['Сосед', 'Бангкок']);
  expect(await venueNames(guest, { city, cuisine: 'russian' })).toEqual([]);
  expect(await venueNames(guest, { city, q: 'мельница' })).toEqual([]);
  expect(await allVenues(guest, { city, q: 'банкок' })).toMatchObject([{ phone: '+78112000000' }]);
  expect(await venueNames(guest, { city, openNow: true })).toEqual(['Сосед']);
});

test('shows a venue with its rating, photos and offset from UTC', async () => {
  const photos = [randomUUID(), randomUUID()].map((id) => ({ id, placeholder: 'blur' }));
  const { id } = await addVenue(world, {
    ratingSum: 14,
    ratingCount: 3,
    photos,
    description: 'Лепим сами',
  });
  const shown = {
    id,
    name: 'Тесто и пар',
    ratingAvg: 4.67,
    utcOffsetMinutes: 180,
    cover: photos[0],
    bonusRatePct: 5,
  };
  expect(await guest.call(venueRoutes.detail, { params: { id } })).toMatchObject({
    ...shown,
    photos,
    description: 'Лепим сами',
  });
  expect(await allVenues(guest, { city: 'moscow' })).toMatchObject([shown]);
  expect(await guest.refusal(venueRoutes.detail, { params: { id: randomUUID() } })).toMatchObject({
    status: 404,
  });
});

test.each([{ city: 'atlantis' }, { lat: 91, lng: 0 }, { cursor: 'nonsense' }, { limit: 101 }])(
  'refuses the query %j',
  async (query) => {
    expect(await guest.refusal(venueRoutes.list, { query })).toMatchObject({ status: 400 });
  },
);
