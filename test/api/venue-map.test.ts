import { venueRoutes, type MapGroup, type Viewport } from '@samobranka/core/contract/venues';
import { sum } from '@samobranka/core/rules/money';
import { viewportAround } from '@samobranka/core/rules/viewport';
import { updateVenue, updateVenues } from '@samobranka/server/modules/venues/save-venues';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addListings, fromCentre, venueNames } from '../support/discovery';
import { addGuest } from '../support/people';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();
const guest = await addGuest(world);

async function groupsIn(viewport: Viewport, filters = {}): Promise<MapGroup[]> {
  return (await guest.call(venueRoutes.map, { query: { ...viewport, ...filters } })).items;
}

const around = (city: string, metres: number) => viewportAround(fromCentre(city, 0), metres);
const total = (groups: MapGroup[]) => sum(groups.map(({ count }) => count));
const exactly = (groups: MapGroup[]) =>
  groups.map(({ count, bounds, venue }) => ({ count, bounds, venue }));

function scattered(city: string, count: number, seed: number) {
  const metres = fc.noBias(fc.integer({ min: -4000, max: 4000 }));
  return fc.sample(fc.tuple(metres, metres), { seed, numRuns: count }).map(([north, east]) => ({
    ...fromCentre(city, north, east),
    hasStaff: true,
  }));
}

test('groups a dense city and leaves no venue out, also after venues are added and moved at once', async () => {
  const venues = await addListings(world, 'moscow', scattered('moscow', 600, 1));
  const moves = scattered('moscow', 50, 2).map((place, index) => ({
    id: venues[index].id,
    ...place,
  }));
  await Promise.all([
    updateVenues(world.db, moves),
    addListings(world, 'moscow', scattered('moscow', 100, 3)),
    addListings(world, 'moscow', scattered('moscow', 100, 4)),
  ]);

  for (const metres of [1500, 4000, 9000, 50_000, 3_000_000]) {
    const groups = await groupsIn(around('moscow', metres));
    // A filter that all venues pass makes the server count them one by one.
    expect(exactly(groups)).toEqual(
      exactly(await groupsIn(around('moscow', metres), { hasStaff: true })),
    );
    expect(groups.length).toBeLessThanOrEqual(144);
    if (metres > 8000) expect(total(groups)).toBe(800);
  }
});

test('names a lone venue, and follows it when it moves', async () => {
  const [{ id }] = await addListings(world, 'chita', [{ name: 'Позная' }]);
  expect(await groupsIn(around('chita', 3000))).toMatchObject([
    { count: 1, venue: { id, name: 'Позная' } },
  ]);
  const place = fromCentre('chita', 9000);
  await updateVenue(world.db, id, place);
  expect(await groupsIn(around('chita', 3000))).toEqual([]);
  expect(await groupsIn(around('chita', 30_000))).toMatchObject([{ ...place, venue: { id } }]);
});

test("the bounds of three venues on one point list those three, whatever the guest's city", async () => {
  const point = fromCentre('yakutsk', 50);
  await addListings(world, 'yakutsk', [point, point, point, fromCentre('yakutsk', 900)]);
  const trio = (await groupsIn(around('yakutsk', 3000))).find(({ count }) => count === 3);
  expect((await venueNames(guest, { ...trio?.bounds })).sort()).toEqual([
    'Место 1',
    'Место 2',
    'Место 3',
  ]);
});

test('obeys the search and the filters of the list', async () => {
  await addListings(world, 'magadan', [{ name: 'Краб', cuisines: ['seafood'] }, { name: 'Сопка' }]);
  const viewport = around('magadan', 20_000);
  expect(await groupsIn(viewport, { cuisine: 'seafood' })).toMatchObject([
    { venue: { name: 'Краб' } },
  ]);
  expect(await groupsIn(viewport, { q: 'сапка' })).toMatchObject([{ venue: { name: 'Сопка' } }]);
  expect(await groupsIn(viewport, { openNow: true })).toEqual([]);
});

test('takes any viewport from a doorstep to the world, but none inside out', async () => {
  await addListings(world, 'anadyr', [fromCentre('anadyr', 0)]);
  expect(total(await groupsIn(around('anadyr', 0.01)))).toBe(1);
  expect(await groupsIn({ south: -90, west: -180, north: 90, east: 180 })).not.toEqual([]);
  const query = { south: 56, west: 37, north: 55, east: 38 };
  expect(await guest.refusal(venueRoutes.map, { query })).toMatchObject({ status: 400 });
});
