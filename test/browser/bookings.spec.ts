import type { Page } from '@playwright/test';
import { bookingRoutes } from '@samobranka/core/contract/bookings';
import { linkTo } from '@samobranka/core/contract/links';
import { at, book, bookConfirmed } from '../support/bookings';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { pushOn } from './support/accounts';
import { expect, test } from './support/fixtures';

const button = (phone: Page, name: string) => phone.getByRole('button', { name, exact: true });
const slot = (phone: Page, name: string) => phone.getByRole('radio', { name });
const openTab = (phone: Page, name: string) => phone.getByRole('tab', { name }).click();
const venueLink = (world, { id }) => ({ link: linkTo(world.url, { kind: 'venue', value: id }) });

function loseNextReply(phone: Page, url: string) {
  return phone.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('acceptance 3: 23:30 is not offered, and 19:00 for 4 guests shows as requested', async ({
  world,
  openPhone,
}) => {
  const guest = await addGuest(world);
  const phone = await openPhone(guest, venueLink(world, await addVenue(world)));
  await button(phone, 'Забронировать стол').click();

  await slot(phone, '15:30').click();
  await expect(phone.getByText('отменить эту бронь будет нельзя')).toBeVisible();
  await expect(slot(phone, '22:30')).toBeVisible();
  await expect(slot(phone, '23:30')).toHaveCount(0);

  await slot(phone, '19:00').click();
  await button(phone, 'Гостей: больше').click({ clickCount: 2 });
  await phone.getByLabel('Пожелания').fill('Стол у окна');
  await button(phone, 'Детский стул').click();
  await loseNextReply(phone, `${world.url}/bookings`);
  await button(phone, 'Забронировать на 19:00 · 4 гостя').click();
  await expect(phone.getByText('Нет связи с сервером')).toBeVisible();
  await button(phone, 'Забронировать на 19:00 · 4 гостя').click();

  const card = phone.getByRole('group', { name: 'Тесто и пар, Сегодня, 19:00 · 4 гостя' });
  await expect(card).toContainText('Запрос отправлен');
  expect((await guest.call(bookingRoutes.list)).items).toMatchObject([
    { state: 'requested', startAt: at('19:00'), partySize: 4, wishes: 'Стол у окна. Детский стул' },
  ]);
});

test('acceptance 4: booked in 3 taps and confirmed in 1, the guest sees it and gets a push', async ({
  world,
  openPhone,
}) => {
  world.clock.set('2027-03-12T08:10:00Z');
  const venue = await addVenue(world, { timeZone: 'Asia/Vladivostok' });
  const hall = await openPhone(await addStaff(world, venue));
  const phone = await openPhone(await addGuest(world), venueLink(world, venue));
  await openTab(hall, 'Зал');

  await button(phone, 'Забронировать стол').click();
  await slot(phone, '19:00').click();
  await button(phone, 'Забронировать на 19:00 · 2 гостя').click();

  // Both phones are on Moscow time, where it is still morning.
  const request = hall.getByRole('group', { name: 'Анна, Сегодня, 19:00' });
  await request.getByRole('button', { name: 'Подтвердить' }).click();

  const card = phone.getByRole('group', { name: 'Тесто и пар, Сегодня, 19:00' });
  await expect(card).toContainText('Подтверждена');
  await expect(card).toContainText('UTC+10');
  await expect(pushOn(phone)).toContainText('Бронь подтверждена');
});

test('acceptance 5: Cancel is disabled 45 minutes before the start, and works earlier', async ({
  world,
  openPhone,
}) => {
  const [guest, venue] = [await addGuest(world), await addVenue(world)];
  await book(guest, venue);
  await book(guest, venue, { startAt: at('21:00') });
  world.clock.set(at('18:15'));
  const phone = await openPhone(guest);
  await openTab(phone, 'Визиты');

  const [soon, later] = ['19:00', '21:00'].map((name) => phone.getByRole('group', { name }));
  await expect(soon.getByRole('button', { name: 'Отменить' })).toBeDisabled();
  await expect(soon).toContainText('только по телефону');
  await expect(soon).toContainText('Ждём ответа заведения');

  await later.getByRole('button', { name: 'Отменить' }).click();
  await button(phone, 'Отменить бронь').click();
  await expect(later).toContainText('Отменена');
});

test('a guest who finds a table but loses its seats is offered the nearest time', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world, { seats: 4, autoConfirm: true });
  const phone = await openPhone(await addGuest(world));
  await button(phone, 'Есть стол').click();
  await slot(phone, '19:00').click();
  await button(phone, 'Найти на 19:00 · 2 гостя').click();
  await phone.getByRole('button', { name: /^Тесто и пар/ }).click();
  await button(phone, 'Забронировать стол').click();
  await expect(button(phone, 'Забронировать на 19:00 · 2 гостя')).toBeEnabled();
  await book(await addGuest(world), venue);
  await button(phone, 'Забронировать на 19:00 · 2 гостя').click();

  const sheet = phone.getByRole('dialog', { name: 'На 19:00 мест не хватает' });
  await expect(sheet.getByRole('radio')).toHaveText(['16:30', '17:00', '21:00']);
  await button(phone, 'Сообщить, если освободится').click();
  await expect(sheet).toBeHidden();
  await expect(slot(phone, '19:00')).toHaveCount(0);

  await slot(phone, '21:00').click();
  await button(phone, 'Забронировать на 21:00 · 2 гостя').click();
  await expect(phone.getByRole('group', { name: '21:00' })).toContainText('Подтверждена');
  await expect(phone.getByText('Ждём свободный стол')).toBeVisible();
});

test('staff accept a change, see who is late, and overbook by phone on purpose', async ({
  world,
  openPhone,
}) => {
  const staff = await addStaff(world, await addVenue(world, { seats: 5 }));
  const guest = await addGuest(world);
  await bookConfirmed(guest, staff);
  const [phone, hall] = [await openPhone(guest), await openPhone(staff)];
  await openTab(hall, 'Зал');

  await openTab(phone, 'Визиты');
  await button(phone, 'Изменить').click();
  await slot(phone, '17:00').click();
  await button(phone, 'Изменить на 17:00 · 4 гостя').click();
  await expect(phone.getByRole('group', { name: '19:00' })).toContainText('остаётся за вами');
  await button(hall, 'Подтвердить').click();

  await button(phone, 'Опаздываем').click();
  await slot(phone, 'На 15 мин').click();
  const moved = hall.getByRole('group', { name: 'Анна, 17:00' });
  await expect(moved).toContainText('Опаздывают на 15 мин');

  await button(hall, 'Записать бронь').click();
  await hall.getByLabel('Имя гостя').fill('Пётр');
  await slot(hall, '18:00').click();
  await button(hall, 'Записать на 18:00 · 2 гостя').click();
  await button(hall, 'Всё равно посадить').click();
  await expect(hall.getByText('2 брони · 6 гостей')).toBeVisible();
});
