import { meRoutes } from '@samobranka/core/contract/accounts';
import { bookingRoutes } from '@samobranka/core/contract/bookings';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { teamRoutes } from '@samobranka/core/contract/team';
import { DAY, HOUR, MINUTE, SECOND } from '@samobranka/core/rules/time';
import { sendOutUnread } from '@samobranka/server/modules/inbox/send-out';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { messagesTo } from '../support/accounts';
import { book, bookConfirmed } from '../support/bookings';
import { addFullHouse, FULL_HOUSE_SETTINGS } from '../support/full-house';
import { waitOut } from '../support/limits';
import { addGuest, addStaff, type Person } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile(FULL_HOUSE_SETTINGS);
const staff = await addStaff(world, await addVenue(world));

afterEach(() => {
  world.context.settings.SMS_DAILY_NOTICES = 0;
});

let lastAddress = 0;
const withMail = () => ({ email: `person${++lastAddress}@example.com` });
const lettersTo = ({ email }: Person) => messagesTo(world, email).map(({ subject }) => subject);

/** Two copies of the server then sweep at once. */
async function wait(milliseconds: number) {
  await waitOut(world, milliseconds);
  await Promise.all([sendOutUnread(world.context), sendOutUnread(world.context)]);
}

async function readInbox(person: Person) {
  const { items } = await person.call(inboxRoutes.list);
  await person.call(inboxRoutes.readThrough, { params: { id: items[0].id } });
}

test('a decision unread for two minutes goes out by e-mail, once', async () => {
  world.context.settings.SMS_DAILY_NOTICES = 10;
  const guest = await addGuest(world, withMail());
  await bookConfirmed(guest, staff);

  await wait(2 * MINUTE - SECOND);
  expect(lettersTo(guest)).toEqual([]);
  await wait(SECOND);
  await wait(5 * MINUTE);

  expect(messagesTo(world, guest.email)).toMatchObject([
    {
      subject: 'Бронь подтверждена',
      text: expect.stringContaining('Тесто и пар · 12 марта, 19:00'),
    },
  ]);
  expect(messagesTo(world, guest.phone)).toEqual([]);
});

test.each([
  ['has read it', readInbox],
  [
    'has turned letters off',
    (guest) => guest.call(meRoutes.update, { body: { notifications: { mailOrSms: false } } }),
  ],
  [
    'has muted bookings',
    (guest) => guest.call(meRoutes.update, { body: { notifications: { bookings: false } } }),
  ],
  ['has since cancelled', (guest, params) => guest.call(bookingRoutes.cancel, { params })],
])('nothing goes to a guest who %s', async (_, act) => {
  const guest = await addGuest(world, withMail());
  await act(guest, await bookConfirmed(guest, staff));
  await wait(2 * MINUTE);
  expect(lettersTo(guest)).toEqual([]);
});

test('without an e-mail it goes by SMS, only within a daily total that the operator has set', async () => {
  async function smsToThreeGuests() {
    const guests = [await addGuest(world), await addGuest(world), await addGuest(world)];
    for (const guest of guests)
      await bookConfirmed(guest, staff, { startAt: '2027-03-20T16:00:00Z' });
    await wait(2 * MINUTE);
    await wait(DAY / 2);
    return guests.flatMap(({ phone }) => messagesTo(world, phone));
  }
  expect(await smsToThreeGuests()).toEqual([]);
  world.context.settings.SMS_DAILY_NOTICES = 2;
  expect(await smsToThreeGuests()).toHaveLength(2);
});

test("a letter that mail refused goes out when mail is back, in the guest's language", async () => {
  const guest = await addGuest(world, { ...withMail(), language: 'en' });
  await bookConfirmed(guest, staff);
  world.catchers.down.add('mail');
  await wait(2 * MINUTE);
  world.catchers.down.clear();
  await wait(2 * MINUTE);
  expect(lettersTo(guest)).toEqual(['Booking confirmed']);
});

test('a ready order goes out unless it has been collected', async () => {
  const [waiting, collected] = [await addFullHouse(world), await addFullHouse(world)];
  for (const { waiter, order } of [waiting, collected])
    await waiter.call(preorderRoutes.ready, { params: { id: order.id } });
  await collected.waiter.call(preorderRoutes.collect, { params: { id: collected.order.id } });

  await wait(2 * MINUTE);

  expect(lettersTo(waiting.guest)).toContain('Заказ № 1 готов');
  expect(lettersTo(collected.guest)).not.toContain('Заказ № 1 готов');
});

test('new work goes to all staff unless one of them has seen or answered it', async () => {
  const venue = await addVenue(world);
  const team = [await addStaff(world, venue, withMail()), await addStaff(world, venue, withMail())];

  await book(await addGuest(world), venue);
  await readInbox(team[0]);
  await bookConfirmed(await addGuest(world), team[0]);
  await wait(2 * MINUTE);
  expect(team.map(lettersTo)).toEqual([[], []]);

  await book(await addGuest(world), venue);
  await wait(2 * MINUTE);
  expect(team.map(lettersTo)).toEqual([['Новая бронь ждёт ответа'], ['Новая бронь ждёт ответа']]);
});

test('work does not go to somebody who has since left the team', async () => {
  const venue = await addVenue(world);
  const team = [await addStaff(world, venue, withMail()), await addStaff(world, venue, withMail())];
  await book(await addGuest(world), venue);
  await team[0].call(teamRoutes.leave);

  await wait(2 * MINUTE);

  expect(team.map(lettersTo)).toEqual([[], ['Новая бронь ждёт ответа']]);
});

test('after an outage, nothing over an hour old goes out', async () => {
  const guest = await addGuest(world, withMail());
  await bookConfirmed(guest, staff);
  await wait(HOUR + SECOND);
  expect(lettersTo(guest)).toEqual([]);
});

test('a sweep whose time is up leaves the rest of the letters to the next', async () => {
  const venue = await addVenue(world);
  const team = await Promise.all(
    Array.from({ length: 7 }, () => addStaff(world, venue, withMail())),
  );
  await book(await addGuest(world), venue);
  await waitOut(world, 2 * MINUTE);

  const deadline = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
  onTestFinished(() => deadline.mockRestore());
  await sendOutUnread(world.context);
  expect(team.flatMap(lettersTo)).toHaveLength(5);

  await sendOutUnread(world.context);
  expect(team.flatMap(lettersTo)).toHaveLength(7);
});
