import { randomUUID } from 'node:crypto';
import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { linkTo, readLink } from '@samobranka/core/contract/links';
import { expect, test } from 'vitest';
import { lastCode, lastLink, otherCode } from '../support/accounts';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile({
  IOS_APP_IDS: 'TEAM123456.ru.samobranka.app',
  IOS_STORE_URL: 'https://store.example/ios',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB,CC:DD',
  CONSENT_URL: 'https://operator.example/consent',
});

async function open(address: string, init?: RequestInit) {
  const response = await fetch(new URL(address, world.url), { redirect: 'manual', ...init });
  return { status: response.status, headers: response.headers, html: await response.text() };
}
const submit = (address: string, fields = {}) =>
  open(address, { method: 'POST', body: new URLSearchParams(fields) });
const hasAccount = async (person) => (await person.attempt(meRoutes.read)).status === 200;

test('both platforms find their link association files', async () => {
  const apple = JSON.parse((await open('/.well-known/apple-app-site-association')).html);
  const android = JSON.parse((await open('/.well-known/assetlinks.json')).html);

  expect(apple.applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.ru.samobranka.app'],
      components: expect.arrayContaining([{ '/': '/b/*' }, { '/': '/link/sign-in/*' }]),
    },
  ]);
  expect(android[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'ru.samobranka.app',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});

test.each(['signIn', 'confirmEmail', 'paymentReturn'])(
  'a %s link in a browser offers the app and its store',
  async (kind) => {
    const link = { kind, value: randomUUID() };
    const { html, headers } = await open(linkTo(world.url, link));

    expect(readLink(html.match(/href="(samobranka:[^"]+)"/)[1])).toEqual(link);
    expect(html).toContain('https://store.example/ios');
    expect([headers.get('cache-control'), headers.get('referrer-policy')]).toEqual([
      'no-store',
      'no-referrer',
    ]);
  },
);

test("a venue's page shows its words as text", async () => {
  const venue = await addVenue(world, { name: '<script>Чайка', description: '<img src=x>' });
  const { html } = await open(`/v/${venue.id}`);
  expect(html).toContain('<h1>&lt;script&gt;Чайка</h1>');
  expect(html).not.toMatch(/<script|<img src=x/);
});

test.each([randomUUID(), 'not-an-id'])('an unknown venue is a page that says so', async (id) => {
  const { status, headers, html } = await open(`/v/${id}`);
  expect([status, headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
  expect(html).toContain('Не нашли');
});

test("the consent page leads to the operator's text when there is one", async () => {
  expect((await open('/consent')).headers.get('location')).toBe('https://operator.example/consent');
});

test('a person deletes their data on the web with a code, which serves nothing else', async () => {
  const guest = await addGuest(world);
  const { phone } = guest;
  await submit('/delete', { contact: phone });
  const code = lastCode(world, phone);

  expect((await world.nobody.refusal(authRoutes.verifyPhone, { body: { phone, code } })).code).toBe(
    'wrong_code',
  );
  expect((await submit('/delete/phone', { phone, code: otherCode(code) })).html).toContain(
    'Код не подошёл',
  );
  expect(await hasAccount(guest)).toBe(true);

  expect((await submit('/delete/phone', { phone, code })).html).toContain('Данные удалены');
  expect(await hasAccount(guest)).toBe(false);
});

test('opening the deletion link deletes nothing until its button is pressed', async () => {
  const guest = await addGuest(world, { email: 'leaving@example.com' });
  await submit('/delete', { contact: 'Leaving@example.com' });
  const link = lastLink(world, guest.email);

  expect((await open(link)).html).toContain('Баллы во всех заведениях сгорят');
  expect(await hasAccount(guest)).toBe(true);

  await submit(link);
  expect(await hasAccount(guest)).toBe(false);
});

test('the deletion page does not tell who has an account', async () => {
  await addGuest(world, { email: 'known@example.com' });
  const known = await submit('/delete', { contact: 'known@example.com' });
  expect((await submit('/delete', { contact: 'unknown@example.com' })).html).toBe(known.html);
});

test('a contact that cannot be read comes back in its field, as text', async () => {
  const { status, html } = await submit('/delete', { contact: '"><b>8900' });
  expect(status).toBe(400);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;8900"');
});
