import { once } from 'node:events';
import { LIVE_PATH, LIVE_TOKEN_REFUSED } from '@samobranka/core/contract/live';
import { signal } from '@samobranka/server/live/signal';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function connect(token) {
  const socket = new WebSocket(world.url + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  return socket;
}

async function subjectsHeardBy(person) {
  const socket = await connect(person.token);
  await once(socket, 'message');
  const subjects = [];
  socket.on('message', (message) => subjects.push(JSON.parse(message).subject));
  return subjects;
}

test('a signal reaches its guests and the staff of its venue, and nobody else', async () => {
  const venue = await addVenue(world);
  const people = [await addGuest(world), await addStaff(world, venue), await addGuest(world)];
  const heard = await Promise.all(people.map(subjectsHeardBy));

  await signal(world.db, 'bills', { userIds: [people[0].id], staffOf: venue.id });
  await signal(world.db, 'inbox', { userIds: people.map(({ id }) => id) });

  await expect.poll(() => heard).toEqual([['bills', 'inbox'], ['bills', 'inbox'], ['inbox']]);
});

test("a till hears of its venue's bills and of nothing else", async () => {
  const venue = await addVenue(world);
  const heard = await subjectsHeardBy(await addStaff(world, venue, { kind: 'till' }));

  await signal(world.db, 'bookings', { staffOf: venue.id });
  await signal(world.db, 'bills', { staffOf: venue.id });

  await expect.poll(() => heard).toEqual(['bills']);
});

test('a change that is rolled back signals nothing', async () => {
  const guest = await addGuest(world);
  const heard = await subjectsHeardBy(guest);

  const undone = world.db.transaction(async (tx) => {
    await signal(tx, 'bills', { userIds: [guest.id] });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow();
  await signal(world.db, 'inbox', { userIds: [guest.id] });

  await expect.poll(() => heard).toEqual(['inbox']);
});

test('a socket with an unknown token is closed', async () => {
  const [code] = await once(await connect('not-a-token'), 'close');
  expect(code).toBe(LIVE_TOKEN_REFUSED);
});

test('a socket that asks whether it still works is answered', async () => {
  const socket = await connect((await addGuest(world)).token);
  await once(socket, 'message');

  socket.send('{}');
  const [answer] = await once(socket, 'message');
  expect(JSON.parse(answer)).toEqual({ type: 'alive' });
});
