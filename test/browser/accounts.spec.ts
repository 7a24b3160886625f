import type { Page, Route } from '@playwright/test';
import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { linkTo } from '@samobranka/core/contract/links';
import { DAY } from '@samobranka/core/rules/time';
import { lastCode, lastLink } from '../support/accounts';
import { book } from '../support/bookings';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { askForLink, signInOn } from './support/accounts';
import { expect, test } from './support/fixtures';

const button = (phone: Page, name: string | RegExp) => phone.getByRole('button', { name });
const tab = (phone: Page, name: string) => phone.getByRole('tab', { name });
const signInForm = (phone: Page) => phone.getByRole('heading', { name: 'Вход' });
const keptOn = (phone: Page) => phone.evaluate(() => JSON.stringify(localStorage));
const tapLink = (phone: Page, link: string) =>
  phone.evaluate((link) => postMessage({ link }), link);

async function guestWithHistory(world) {
  const [guest, venue] = [await addGuest(world), await addVenue(world)];
  await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
  await book(guest, venue, { wishes: 'Стол у окна' });
  return guest;
}

test('a newcomer signs in by phone, past a short number, a missed consent and a wrong code', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone();
  const sentCodes: string[] = [];
  phone.on('request', (request) => {
    if (request.url().endsWith(authRoutes.verifyPhone.path))
      sentCodes.push(request.postDataJSON().code);
  });

  await phone.getByLabel('Номер телефона').fill('8 (900) 000-00-0');
  await button(phone, 'Получить код').click();
  await expect(phone.getByText('Нужен российский мобильный номер')).toBeVisible();
  await phone.getByLabel('Номер телефона').fill('8 (900) 000-00-01');
  await button(phone, 'Получить код').click();
  await expect(phone.getByText('Отметьте согласие')).toBeVisible();

  await phone.getByRole('checkbox').check();
  world.catchers.down.add('sms');
  await button(phone, 'Получить код').click();
  await expect(phone.getByText('SMS сейчас не отправляются')).toBeVisible();
  expect(world.catchers.messages).toEqual([]);

  world.catchers.down.clear();
  await button(phone, 'Получить код').click();
  await button(phone, 'Назад').click();
  await button(phone, 'Получить код').click();
  await expect(button(phone, 'Отправить ещё раз')).toBeDisabled();
  expect(world.catchers.messages).toHaveLength(1);

  await phone.getByLabel('Код из SMS').fill('004217');
  await expect(phone.getByText('Код не подошёл')).toBeVisible();
  expect(sentCodes).toEqual(['004217']);

  await phone.getByLabel('Код из SMS').fill(lastCode(world, '+79000000001'));
  await phone.getByLabel('Имя').fill('Анна');
  await button(phone, 'Продолжить').click();
  await expect(tab(phone, 'Места')).toHaveAttribute('aria-selected', 'true');
});

test('an e-mailed link starts the app and signs in, once, though a scanner opened it first', async ({
  world,
  openPhone,
}) => {
  await addGuest(world, { displayName: 'Вера', email: 'guest@example.com' });
  await askForLink(await openPhone(), 'Guest@example.com');
  const link = lastLink(world, 'guest@example.com');
  await fetch(link);

  const phone = await openPhone(null, { link });
  await tab(phone, 'Профиль').click();
  await expect(button(phone, /^Имя/)).toContainText('Вера');

  await tapLink(phone, link);
  await expect(phone.getByText('Вы уже вошли')).toBeVisible();
  await button(phone, 'Выйти').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();
  await expect(signInForm(phone)).toBeVisible();

  await tapLink(phone, link);
  await expect(phone.getByText('Эта ссылка уже не действует')).toHaveCount(1);
});

test('a guest changes their name, number, e-mail and language in Profile', async ({
  world,
  openPhone,
}) => {
  const guest = await addGuest(world);
  const phone = await openPhone(guest);
  await tab(phone, 'Профиль').click();

  await button(phone, /^Имя/).click();
  await phone.getByRole('textbox', { name: 'Имя' }).fill('Аня');
  await button(phone, /^Сохранить/).click();

  await button(phone, /^Телефон/).click();
  await phone.getByLabel('Номер телефона').fill('9000000002');
  await button(phone, 'Получить код').click();
  await phone.getByLabel('Код из SMS').waitFor();
  await phone.getByLabel('Код из SMS').fill(lastCode(world, '+79000000002'));

  await button(phone, /^Почта/).click();
  await phone.getByLabel('Электронная почта').fill('anya@example.com');
  await button(phone, 'Получить ссылку').click();
  await phone.getByRole('heading', { name: 'Проверьте почту' }).waitFor();
  await tapLink(phone, lastLink(world, 'anya@example.com'));

  await button(phone, /^Язык/).click();
  await phone.getByRole('radio', { name: 'English' }).click();

  await expect(button(phone, /^E-mail/)).toContainText('anya@example.com');
  await expect
    .poll(() => guest.call(meRoutes.read))
    .toMatchObject({ displayName: 'Аня', phone: '+79000000002', language: 'en' });
});

test('acceptance 12: deleting my data signs me out, and signing in again starts an empty profile', async ({
  world,
  openPhone,
}) => {
  const guest = await guestWithHistory(world);
  const phone = await openPhone(guest);

  await tab(phone, 'Профиль').click();
  await button(phone, 'Удалить мои данные').click();
  await expect(phone.getByText('Баллы во всех заведениях сгорят')).toBeVisible();
  await button(phone, 'Удалить всё').click();
  await button(phone, 'Удалить навсегда').click();
  await expect(phone.getByText('Ваши данные удалены')).toBeVisible();
  await expect(signInForm(phone)).toBeVisible();

  await signInOn(phone, world, guest.phone, 'Вера');
  await tab(phone, 'Избранное').click();
  await expect(phone.getByText(/В избранном пусто/)).toBeVisible();
  await tab(phone, 'Визиты').click();
  await expect(phone.getByText('Визитов пока нет')).toBeVisible();
});

test('a token that the server refuses returns to Sign-in, with nothing kept', async ({
  world,
  openPhone,
}) => {
  const [guest, venue] = [await addGuest(world), await addVenue(world)];
  const phone = await openPhone(guest, {
    prepare: (page) => page.routeWebSocket(/live/, () => undefined),
  });
  await expect.poll(() => keptOn(phone)).toContain(guest.phone);

  world.clock.advance(91 * DAY);
  // Not a button: a request that is still in flight may sign the guest out first.
  await tapLink(phone, linkTo(world.url, { kind: 'venue', value: venue.id }));

  await expect(signInForm(phone)).toBeVisible();
  await expect.poll(() => keptOn(phone)).not.toMatch(new RegExp(`${guest.id}|${guest.token}`));
});

test('nothing shows of a user who signed out with a request under way', async ({
  world,
  openPhone,
}) => {
  const [first, second] = [
    await guestWithHistory(world),
    await addGuest(world, { displayName: 'Борис' }),
  ];
  const delayedReplies = [];
  async function delayReply(route: Route) {
    const response = await route.fetch();
    delayedReplies.push(() => route.fulfill({ response }));
  }
  const phone = await openPhone(first, {
    // The app prefetches the bookings at its start.
    prepare: (page) => page.route(`${world.url}/bookings*`, delayReply, { times: 1 }),
  });
  await tab(phone, 'Визиты').click();
  await expect.poll(() => delayedReplies).toHaveLength(1);

  await tab(phone, 'Профиль').click();
  await button(phone, 'Выйти').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();
  await signInOn(phone, world, second.phone);
  await tab(phone, 'Визиты').click();
  await delayedReplies[0]();
  await expect.poll(() => keptOn(phone)).toContain('/bookings');

  await phone.route(`${world.url}/**`, (route) => route.abort());
  await phone.reload();

  await tab(phone, 'Визиты').click();
  await expect(phone.getByText('Визитов пока нет')).toBeVisible();
  await tab(phone, 'Профиль').click();
  await expect(button(phone, /^Имя/)).toContainText('Борис');
  expect(await keptOn(phone)).not.toMatch(new RegExp(`${first.id}|Анна|Стол у окна`));
  expect((await first.attempt(meRoutes.read)).status).toBe(401);
});

test('Sign-in opens when reading the secure store throws', async ({ world, openPhone }) => {
  function breakKeychain() {
    const read = Storage.prototype.getItem;
    Storage.prototype.getItem = function (key) {
      if (key.endsWith(':token')) throw new Error('The keychain is locked');
      return read.call(this, key);
    };
  }
  const phone = await openPhone(await addGuest(world), {
    prepare: (page) => page.addInitScript(breakKeychain),
  });
  await expect(signInForm(phone)).toBeVisible();
});
