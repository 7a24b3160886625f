import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { DAY, HOUR, MINUTE, SECOND } from '@samobranka/core/rules/time';
import { buildApp } from '@samobranka/server/app';
import { createContext } from '@samobranka/server/create-context';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { lastCode, messagesTo, otherCode, signInByPhone } from '../support/accounts';
import { apiClient } from '../support/api-client';
import { tablesHolding } from '../support/every-table';
import { waitOut } from '../support/limits';
import { worldForFile } from '../support/world-for-file';

const DAILY_TOTAL = 70;
const world = await worldForFile({ TRUST_PROXY: 'true', SMS_DAILY_CODES: String(DAILY_TOTAL) });

let lastNumber = 79_000_000_100;
const newPhone = () => `+${++lastNumber}`;
let phone: string;

beforeEach(async () => {
  phone = newPhone();
  world.catchers.down.clear();
  await waitOut(world, DAY);
});

const start = (to = phone, server = world.nobody) =>
  server.attempt(authRoutes.startPhone, { body: { phone: to } });
const startFrom = (address: string) =>
  world.nobody.send(
    authRoutes.startPhone,
    { body: { phone: newPhone() } },
    { 'x-forwarded-for': address },
  );
const verify = (code: string, server = world.nobody) =>
  server.attempt(authRoutes.verifyPhone, { body: { phone, code } });
const atOnce = (count: number, attempt) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const countOf = (answers, status: number) =>
  answers.filter((answer) => answer.status === status).length;

async function startSecondCopy() {
  const context = createContext(world.context.settings, world.clock, world.context.log);
  const app = await buildApp(context);
  onTestFinished(() => app.close().then(() => context.db.$client.end()));
  return apiClient(await app.listen({ host: '127.0.0.1', port: 0 }));
}

test('the first sign-in makes a nameless guest', async () => {
  const guest = await signInByPhone(world, phone);
  expect(await guest.call(meRoutes.read)).toMatchObject({
    phone,
    email: null,
    displayName: '',
    role: 'guest',
    venueId: null,
  });
});

test('a number written two ways is one account', async () => {
  const first = await signInByPhone(world, '+79000000001');
  await start('8 (900) 000-00-01');
  const body = { phone: '+7 900 000-00-01', code: lastCode(world, '+79000000001') };
  const second = await world.nobody.call(authRoutes.verifyPhone, { body });
  expect(second.user.id).toBe(first.id);
});

test('a number a digit short, a landline and a foreign number get no SMS', async () => {
  const sent = world.catchers.messages.length;
  for (const wrong of ['8 900 000-00-0', '+7 495 123-45-67', '+49 1512 3456789']) {
    expect(await start(wrong)).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  }
  expect(world.catchers.messages).toHaveLength(sent);
});

test('a wrong code is a 400, and the right one still works, once', async () => {
  await start();
  const code = lastCode(world, phone);
  expect(await verify(otherCode(code))).toMatchObject({
    status: 400,
    body: { code: 'wrong_code' },
  });
  expect(countOf(await atOnce(3, () => verify(code)), 200)).toBe(1);
});

test('a code lasts five minutes', async () => {
  await start();
  world.clock.advance(5 * MINUTE);
  expect(await verify(otherCode(lastCode(world, phone)))).toMatchObject({
    body: { code: 'wrong_code' },
  });
  world.clock.advance(SECOND);
  expect(await verify(lastCode(world, phone))).toMatchObject({
    status: 400,
    body: { code: 'code_expired' },
  });
});

test('thirty guesses at once, on two copies of the server, get five tries between them', async () => {
  const copies = [world.nobody, await startSecondCopy()];
  await start();
  const code = lastCode(world, phone);

  const answers = await atOnce(30, (index) => verify(otherCode(code), copies[index % 2]));

  expect([countOf(answers, 400), countOf(answers, 429)]).toEqual([5, 25]);
  expect((await verify(code)).status).toBe(429);
});

test('ten requests at once, on two copies of the server, send one SMS', async () => {
  const copies = [world.nobody, await startSecondCopy()];
  const answers = await atOnce(10, (index) => start(phone, copies[index % 2]));
  expect(countOf(answers, 429)).toBe(9);
  expect(messagesTo(world, phone)).toHaveLength(1);
});

test('resending takes a minute, replaces the code and keeps the tries', async () => {
  await start();
  const first = lastCode(world, phone);
  await atOnce(4, () => verify(otherCode(first)));

  await waitOut(world, 50 * SECOND);
  expect(await start()).toMatchObject({ status: 429, body: { code: 'already_sent' } });
  await waitOut(world, 10 * SECOND);
  expect((await start()).status).toBe(204);

  expect((await verify(first)).status).toBe(400);
  expect((await verify(lastCode(world, phone))).status).toBe(429);
});

test('after five wrong tries no code is sent for five minutes, and then one works', async () => {
  await start();
  await atOnce(5, () => verify(otherCode(lastCode(world, phone))));
  await waitOut(world, 2 * MINUTE);
  expect((await start()).status).toBe(429);

  await waitOut(world, 4 * MINUTE);
  expect(await signInByPhone(world, phone)).toMatchObject({ phone });
});

test('a number gets ten codes a day', async () => {
  for (let asked = 0; asked < 11; asked++) {
    await start();
    await waitOut(world, MINUTE);
  }
  expect(messagesTo(world, phone)).toHaveLength(10);
  await waitOut(world, DAY);
  expect((await start()).status).toBe(204);
});

test('an address gets sixty codes an hour, and everyone together the daily total', async () => {
  expect(countOf(await atOnce(65, () => startFrom('192.0.2.1')), 204)).toBe(60);
  await waitOut(world, HOUR);
  expect(countOf(await atOnce(15, () => startFrom('192.0.2.1')), 204)).toBe(DAILY_TOTAL - 60);
});

test('when SMS is down the person is told, and can ask again as soon as it is back', async () => {
  world.catchers.down.add('sms');
  expect(await start()).toMatchObject({
    status: 503,
    body: { code: 'sms_unavailable', message: expect.stringContaining('почтой') },
  });
  world.catchers.down.clear();
  expect(await signInByPhone(world, phone)).toMatchObject({ phone });
});

test('replies are the same for a number with an account and one without', async () => {
  const answersFor = async () => [
    await verify('123456'),
    await start(),
    await verify(otherCode(lastCode(world, phone))),
  ];
  const withoutAccount = await answersFor();
  phone = newPhone();
  await signInByPhone(world, phone);
  expect(await answersFor()).toEqual(withoutAccount);
});

test('no table holds a waiting number, its code or a session token', async () => {
  const { token } = await signInByPhone(world, newPhone());
  await start();
  expect(
    await tablesHolding(world, [phone.slice(2), `"${lastCode(world, phone)}"`, token]),
  ).toEqual([]);
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const guest = await signInByPhone(world, phone);
  for (let visit = 0; visit < 2; visit++) {
    world.clock.advance(90 * DAY);
    await guest.call(meRoutes.read);
  }
  world.clock.advance(90 * DAY + SECOND);
  expect((await guest.refusal(meRoutes.read)).status).toBe(401);
});

test('signing out ends that session and no other', async () => {
  const [onPhone, onTablet] = [
    await signInByPhone(world, phone),
    await signInByPhone(world, phone),
  ];
  await onPhone.call(authRoutes.signOut);
  expect((await onPhone.attempt(meRoutes.read)).status).toBe(401);
  expect((await onTablet.attempt(meRoutes.read)).status).toBe(200);
});
