import { only } from '@samobranka/server/db/connection';
import { users, type UserRow } from '@samobranka/server/db/tables/accounts';
import { openSession } from '@samobranka/server/modules/accounts/sessions';
import { apiClient, type ApiClient } from './api-client';
import type { World } from './world';

export type Person = UserRow & ApiClient & { token: string };

type Place = Pick<World, 'db' | 'url'> & Pick<World['context'], 'clock'>;

let lastPhone = 79_100_000_000;

/** Somebody who has already signed in. */
export async function addGuest(world: Place, changes: Partial<UserRow> = {}): Promise<Person> {
  const createdAt = world.clock.now();
  const values = { displayName: 'Анна', phone: `+${++lastPhone}`, createdAt, ...changes };
  const user = only(await world.db.insert(users).values(values).returning());
  const token = await openSession(world.db, user.id, createdAt);
  return { ...user, ...apiClient(world.url, token), token };
}

export function addStaff(
  world: Place,
  venue: { id: string },
  changes: Partial<UserRow> = {},
): Promise<Person> {
  return addGuest(world, { displayName: 'Олег', venueId: venue.id, ...changes });
}

export function addManager(world: Place, venue: { id: string }): Promise<Person> {
  return addStaff(world, venue, { displayName: 'Марина', isManager: true });
}
