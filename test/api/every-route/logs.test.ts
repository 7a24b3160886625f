import { authRoutes } from '@samobranka/core/contract/accounts';
import { MINUTE } from '@samobranka/core/rules/time';
import { createSmtpMailer } from '@samobranka/server/gateways/mail';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { lastCode, lastLink, signInByPhone, tokenOf } from '../../support/accounts';
import { listTables } from '../../support/every-table';
import { freePort } from '../../support/free-port';
import { addFullHouse, FULL_HOUSE_SETTINGS } from '../../support/full-house';
import { worldForFile } from '../../support/world-for-file';
import { callsOf, ownerFor } from './calls';

const world = await worldForFile(FULL_HOUSE_SETTINGS);
world.context.log.level = 'debug';
const house = await addFullHouse(world);

async function callEach(pattern: RegExp) {
  for (const { route, input } of callsOf(house).filter(({ name }) => pattern.test(name))) {
    await ownerFor(route, house).attempt(route, input);
  }
}

/** Real mail servers name the recipient whom they refuse. */
async function refuseEveryRecipient() {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) => done(new Error(`No such user: ${address}`)),
  });
  const port = await freePort();
  server.listen(port, '127.0.0.1');
  onTestFinished(() => server.close());
  world.context.mailer = createSmtpMailer({
    ...world.context.settings,
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  });
}

/** PostgreSQL then quotes the whole row in each error, and Drizzle every parameter. */
async function refuseEveryWrite() {
  for (const table of await listTables(world)) {
    await world.db.$client.query(`alter table ${table} add check (false) not valid`);
  }
}

test('the log holds no token, code, phone, e-mail or secret, whatever fails', async () => {
  const { guest, manager, till, bill } = house;
  const signedIn = await signInByPhone(world, guest.phone);
  await world.nobody.call(authRoutes.sendLink, { body: { email: guest.email } });
  const link = lastLink(world, guest.email);
  await Promise.all([link, `${link}/unknown`, bill.qrUrl].map((address) => fetch(address)));

  world.catchers.down.add('sms');
  world.paymentService.setMode('unreachable');
  await refuseEveryRecipient();
  await callEach(/POST \/(auth\/(phone|email)|me\/|payments|staff\/(invitations|payments))/);
  world.clock.advance(3 * MINUTE);
  await world.runJobs();
  await refuseEveryWrite();
  await callEach(/^(?!POST \/auth\/sign-out)/);

  const log = world.logLines.join('');
  for (const failure of [
    'Could not send a code',
    'Could not send a link',
    'Could not send out',
    'A request failed',
  ]) {
    expect(log).toContain(failure);
  }
  const { APP_SECRET, PAYMENT_SECRET, SMS_URL, DATABASE_URL } = world.context.settings;
  const secrets = [
    [guest, manager, till, signedIn].map(({ token }) => token),
    [
      tokenOf(link),
      tokenOf(bill.qrUrl),
      guest.phone.slice(2),
      '9000000001',
      '@example.com',
      house.mark,
    ],
    [APP_SECRET, PAYMENT_SECRET, DATABASE_URL, SMS_URL.split('?')[0]],
  ].flat();
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(
    new RegExp(`(?<![\\w.]|"pid":)(${lastCode(world, guest.phone)}|${bill.code})\\b`),
  );
});
