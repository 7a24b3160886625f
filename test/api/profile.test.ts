import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { expect, test } from 'vitest';
import { lastCode, lastLink, signInByPhone, tokenOf } from '../support/accounts';
import { addGuest, addManager } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

test('a change keeps the fields and switches that it does not name', async () => {
  const guest = await addGuest(world);
  await guest.call(meRoutes.update, {
    body: { displayName: ' Вера ', notifications: { posts: false } },
  });
  await guest.call(meRoutes.update, {
    body: { city: 'kazan', notifications: { mailOrSms: false } },
  });
  expect(await guest.call(meRoutes.read)).toMatchObject({
    displayName: 'Вера',
    city: 'kazan',
    notifications: { bookings: true, posts: false, mailOrSms: false },
  });
});

test('a blank name and an unknown city are refused', async () => {
  const guest = await addGuest(world);
  for (const body of [{ displayName: '   ' }, { city: 'atlantis' }]) {
    expect((await guest.refusal(meRoutes.update, { body })).status).toBe(400);
  }
});

test('nobody gives themselves a role or an unproved contact', async () => {
  const [guest, venue] = [await addGuest(world), await addVenue(world)];
  const before = await guest.call(meRoutes.read);
  const body = { role: 'staff', venueId: venue.id, isManager: true, email: 'a@example.com' };
  await guest.attempt(meRoutes.update, { body });
  expect(await guest.call(meRoutes.read)).toEqual(before);
});

test("a manager's profile names their venue", async () => {
  const venue = await addVenue(world);
  const manager = await addManager(world, venue);
  expect(await manager.call(meRoutes.read)).toMatchObject({
    role: 'staff',
    isManager: true,
    venueId: venue.id,
    venue: { name: 'Тесто и пар', utcOffsetMinutes: 180 },
  });
});

test('a new number counts once its code is typed, and then signs in to the same account', async () => {
  const [guest, phone] = [await addGuest(world), '+79000000002'];
  await guest.call(meRoutes.startPhone, { body: { phone } });
  expect((await guest.call(meRoutes.read)).phone).toBe(guest.phone);

  await guest.call(meRoutes.verifyPhone, { body: { phone, code: lastCode(world, phone) } });

  expect((await signInByPhone(world, phone)).id).toBe(guest.id);
  expect((await signInByPhone(world, guest.phone)).id).not.toBe(guest.id);
});

test('accounts are never merged, and only the owner of a number learns that it is taken', async () => {
  const [guest, { phone }] = [await addGuest(world), await addGuest(world)];
  await guest.call(meRoutes.startPhone, { body: { phone } });
  const body = { phone, code: lastCode(world, phone) };
  expect(await guest.refusal(meRoutes.verifyPhone, { body })).toMatchObject({
    status: 409,
    code: 'contact_taken',
  });
});

test('a link that adds an e-mail works only for who asked, and signs nobody in', async () => {
  const [guest, other, email] = [await addGuest(world), await addGuest(world), 'anna@example.com'];
  await guest.call(meRoutes.sendLink, { body: { email } });
  const body = { token: tokenOf(lastLink(world, email)) };

  expect((await other.refusal(meRoutes.verifyLink, { body })).code).toBe('link_expired');
  expect((await world.nobody.refusal(authRoutes.verifyLink, { body })).code).toBe('link_expired');
  expect(await guest.call(meRoutes.verifyLink, { body })).toMatchObject({
    email,
    phone: guest.phone,
  });
});
