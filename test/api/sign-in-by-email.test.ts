import { authRoutes } from '@samobranka/core/contract/accounts';
import { readLink } from '@samobranka/core/contract/links';
import { MINUTE, SECOND } from '@samobranka/core/rules/time';
import { expect, test } from 'vitest';
import { lastLink, messagesTo, tokenOf } from '../support/accounts';
import { tablesHolding } from '../support/every-table';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile({ EMAIL_DOMAINS: 'Example.com, example.org' });

const ask = (email: string) => world.nobody.attempt(authRoutes.sendLink, { body: { email } });
const verify = (link: string) =>
  world.nobody.attempt(authRoutes.verifyLink, { body: { token: tokenOf(link) } });

async function linkFor(email: string) {
  await ask(email);
  return lastLink(world, email.toLowerCase());
}

test('an address in any case is one account', async () => {
  const first = await verify(await linkFor('Guest@example.com'));
  const second = await verify(await linkFor('guest@example.com'));
  expect(second.body.user).toMatchObject({ id: first.body.user.id, email: 'guest@example.com' });
});

test('a mail scanner opens the link first, and the guest still signs in, once', async () => {
  const link = await linkFor('scanned@example.com');
  expect(readLink(link)).toEqual({ kind: 'signIn', value: tokenOf(link) });

  for (const method of ['HEAD', 'GET']) expect((await fetch(link, { method })).status).toBe(200);

  const answers = await Promise.all([verify(link), verify(link), verify(link)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a link lasts fifteen minutes, and then its address is forgotten', async () => {
  const [inTime, late] = [await linkFor('quick@example.com'), await linkFor('slow@example.com')];
  expect(await tablesHolding(world, [tokenOf(late)])).toEqual([]);

  world.clock.advance(15 * MINUTE);
  expect((await verify(inTime)).status).toBe(200);
  world.clock.advance(SECOND);
  expect(await verify(late)).toMatchObject({ status: 400, body: { code: 'link_expired' } });

  await world.runJobs();
  expect(await tablesHolding(world, ['slow@example.com'])).toEqual([]);
});

test('a second letter takes a minute', async () => {
  await ask('twice@example.com');
  expect((await ask('twice@example.com')).status).toBe(429);
  expect(messagesTo(world, 'twice@example.com')).toHaveLength(1);
});

test('only the listed domains may sign in, and the refusal names them', async () => {
  for (const email of ['a@example.net', 'a@notexample.com', 'a@example.com.example.net']) {
    expect(await ask(email)).toMatchObject({
      status: 400,
      body: { message: 'Подойдёт только почта на example.com, example.org' },
    });
  }
});

test('when mail is down the person is told, and SMS still works', async () => {
  world.catchers.down.add('mail');
  expect(await ask('down@example.com')).toMatchObject({
    status: 503,
    body: { code: 'mail_unavailable' },
  });
  await world.nobody.call(authRoutes.startPhone, { body: { phone: '+79000000001' } });

  world.catchers.down.clear();
  expect((await verify(await linkFor('down@example.com'))).status).toBe(200);
});

test('the letter is in the language of the request', async () => {
  const body = { email: 'english@example.com' };
  await world.nobody.send(authRoutes.sendLink, { body }, { 'accept-language': 'en' });
  expect(messagesTo(world, body.email)).toMatchObject([{ subject: 'Sign in to Samobranka' }]);
});
