import { randomUUID } from 'node:crypto';
import { meRoutes } from '@samobranka/core/contract/accounts';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { eventTypes } from '@samobranka/core/rules/events';
import { notify } from '@samobranka/server/modules/inbox/notify';
import { expect, test } from 'vitest';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();
const venue = await addVenue(world, { timeZone: 'Asia/Vladivostok' });

const tell = (recipients, event) =>
  notify(
    world.db,
    { subjectId: randomUUID(), venueId: venue.id, ...event },
    recipients,
    world.clock.now(),
  );
const titlesOf = async (person) =>
  (await person.call(inboxRoutes.list)).items.map(({ title }) => title);

async function guestWithOrdersReady(...numbers: number[]) {
  const guest = await addGuest(world);
  for (const number of numbers)
    await tell({ userIds: [guest.id] }, { type: 'order_ready', number });
  return guest;
}

test("an entry speaks the request's language, in the venue's time", async () => {
  const guest = await addGuest(world);
  await tell(
    { userIds: [guest.id] },
    { type: 'booking_confirmed', startAt: '2027-03-12T15:00:00Z', partySize: 4 },
  );

  const english = await guest.send(inboxRoutes.list, {}, { 'accept-language': 'en' });

  expect((await guest.call(inboxRoutes.list)).items).toMatchObject([
    { title: 'Бронь подтверждена', body: 'Тесто и пар · 13 марта, 01:00 · 4\u00a0гостя' },
  ]);
  expect((await english.json()).items).toMatchObject([
    { title: 'Booking confirmed', body: 'Тесто и пар · 13 March, 01:00 · 4\u00a0guests' },
  ]);
});

test.each(['ru', 'en'])('every event has whole wording in %s', async (language) => {
  const guest = await addGuest(world);
  const at = world.clock.now();
  const facts = {
    ...{ startAt: at, partySize: 2, minutes: 15, reason: null, number: 7, pickupAt: at },
    ...{ table: '7', amount: 100, tip: 0, charge: 0, pointsEarned: 21 },
    ...{ kind: 'news', title: 'Блины', stars: 5, venueName: 'Чайка' },
  };
  for (const type of eventTypes) await tell({ userIds: [guest.id] }, { type, ...facts });

  const response = await guest.send(
    inboxRoutes.list,
    { query: { limit: 100 } },
    { 'accept-language': language },
  );
  const { items } = await response.json();

  expect(items).toHaveLength(eventTypes.length);
  for (const { title, body } of items)
    expect(`${title}|${body}`).not.toMatch(/undefined|null|NaN|^\||\|$/);
});

test('events of one instant are paged newest first', async () => {
  const guest = await guestWithOrdersReady(1, 2, 3);
  const first = await guest.call(inboxRoutes.list, { query: { limit: 2 } });
  const second = await guest.call(inboxRoutes.list, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ title }) => title.match(/\d/)[0])).toEqual([
    '3',
    '2',
    '1',
  ]);
  expect(second.nextCursor).toBeNull();
});

test('reading the list leaves unread what came after it was shown', async () => {
  const guest = await guestWithOrdersReady(1, 2, 3, 4);
  const [fourth, , second] = (await guest.call(inboxRoutes.list)).items;

  await guest.call(inboxRoutes.readThrough, { params: { id: second.id } });
  await guest.call(inboxRoutes.read, { params: { id: fourth.id } });

  expect((await guest.call(inboxRoutes.list)).items.map(({ read }) => read)).toEqual([
    true,
    false,
    true,
    true,
  ]);
  expect(await guest.call(inboxRoutes.unread)).toEqual({ count: 1 });
});

test('a muted topic still reaches the inbox, marked for no push', async () => {
  const guest = await guestWithOrdersReady(1);
  await guest.call(meRoutes.update, { body: { notifications: { payments: false } } });
  await tell({ userIds: [guest.id] }, { type: 'bill_paid', table: '7' });
  expect((await guest.call(inboxRoutes.list)).items).toMatchObject([
    { type: 'bill_paid', muted: true },
    { type: 'order_ready', muted: false },
  ]);
});

test("work reaches the venue's own staff only", async () => {
  const [own, other] = [await addStaff(world, venue), await addStaff(world, await addVenue(world))];
  await tell(
    { staffOf: venue.id, userIds: [null, randomUUID()] },
    { type: 'staff_review_left', stars: 5 },
  );
  expect([await titlesOf(own), await titlesOf(other)]).toEqual([['Новый отзыв'], []]);
});

test('a post announced twice is in an inbox once', async () => {
  const guest = await addGuest(world);
  const post = { type: 'post_published', subjectId: randomUUID(), kind: 'news', title: 'Блины' };
  await Promise.all([tell({ userIds: [guest.id] }, post), tell({ userIds: [guest.id] }, post)]);
  expect(await titlesOf(guest)).toEqual(['Блины']);
});
