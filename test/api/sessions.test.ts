import { meRoutes } from '@samobranka/core/contract/accounts';
import { findCaller } from '@samobranka/server/modules/accounts/sessions';
import { expect, test } from 'vitest';
import { addGuest } from '../support/people';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

test('lookups in one batch each resolve to the owner of their own token', async () => {
  const [anna, boris] = [await addGuest(world), await addGuest(world)];
  const tokens = [boris.token, 'unknown', anna.token, boris.token];

  const callers = await Promise.all(tokens.map((token) => findCaller(world, token)));

  expect(callers.map((caller) => caller?.id)).toEqual([boris.id, undefined, anna.id, boris.id]);
});

test('concurrent requests each return the profile of their own caller', async () => {
  const guests = await Promise.all(Array.from({ length: 20 }, () => addGuest(world)));

  const profiles = await Promise.all(guests.map((guest) => guest.call(meRoutes.read)));

  expect(profiles.map(({ id }) => id)).toEqual(guests.map(({ id }) => id));
});
