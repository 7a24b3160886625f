import { randomUUID } from 'node:crypto';
import { favouriteRoutes, MAX_FAVOURITES } from '@samobranka/core/contract/favourites';
import { MINUTE } from '@samobranka/core/rules/time';
import { favourites } from '@samobranka/server/db/tables/favourites';
import { expect, test } from 'vitest';
import { addListings } from '../support/discovery';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

test('keeps each saved venue once, the latest first, for its guest alone', async () => {
  const [guest, other] = [await addGuest(world), await addGuest(world)];
  const [first, second] = await addListings(world, 'moscow', [{}, {}]);
  for (const { id } of [first, second, first]) {
    await guest.call(favouriteRoutes.save, { params: { venueId: id } });
    world.clock.advance(MINUTE);
  }
  await other.call(favouriteRoutes.remove, { params: { venueId: first.id } });

  const page = await guest.call(favouriteRoutes.list, { query: { limit: 1 } });
  expect(page.items).toMatchObject([{ venueId: second.id, name: 'Место 2' }]);
  expect(
    await guest.call(favouriteRoutes.list, { query: { cursor: page.nextCursor ?? '' } }),
  ).toMatchObject({
    items: [{ venueId: first.id }],
    nextCursor: null,
  });
  expect(await other.call(favouriteRoutes.ids)).toEqual({ venueIds: [] });

  await guest.call(favouriteRoutes.remove, { params: { venueId: second.id } });
  expect(await guest.call(favouriteRoutes.ids)).toEqual({ venueIds: [first.id] });
});

test('refuses to save a venue that does not exist', async () => {
  const guest = await addGuest(world);
  expect(
    await guest.refusal(favouriteRoutes.save, { params: { venueId: randomUUID() } }),
  ).toMatchObject({ status: 404 });
});

test('refuses a favourite past the limit', async () => {
  const guest = await addGuest(world);
  const saved = await addListings(
    world,
    'omsk',
    Array.from({ length: MAX_FAVOURITES }, () => ({})),
  );
  const createdAt = world.clock.now();
  await world.db
    .insert(favourites)
    .values(saved.map(({ id }) => ({ userId: guest.id, venueId: id, createdAt })));
  const params = { venueId: (await addVenue(world)).id };
  expect(await guest.refusal(favouriteRoutes.save, { params })).toMatchObject({
    status: 409,
    code: 'too_many_favourites',
  });
});
