import type { Page } from '@playwright/test';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { at, bookConfirmed } from '../support/bookings';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { expect, test } from './support/fixtures';

const tap = (phone: Page, name: string) => phone.getByRole('button', { name }).click();
const openTab = (phone: Page, name: string) => phone.getByRole('tab', { name }).click();
const type = (phone: Page, name: string, text: string) =>
  phone.getByRole('textbox', { name }).fill(text);

test('a guest rates a completed visit, and staff read the wish and reply', async ({
  world,
  openPhone,
}) => {
  const [guest, staff] = [await addGuest(world), await addStaff(world, await addVenue(world))];
  await bookConfirmed(guest, staff);
  world.clock.set(at('19:05'));
  const [phone, hall] = [await openPhone(guest), await openPhone(staff)];
  await openTab(hall, 'Зал');
  await hall.getByRole('button', { name: 'Пришли', exact: true }).click();

  await openTab(phone, 'Визиты');
  await phone.getByRole('radio', { name: '4 звезды' }).click();
  await type(phone, 'Отзыв', 'Берите с судаком');
  await type(phone, 'Пожелание', 'Музыку потише');
  await tap(phone, 'Отправить отзыв');
  await expect(phone.getByRole('button', { name: 'Ваш отзыв 4 звезды' })).toBeVisible();

  await openTab(hall, 'Новости');
  await tap(hall, 'Отзывы и пожелания');
  await expect(hall.getByRole('group', { name: 'Отзыв: Анна' })).toContainText('Музыку потише');
  await tap(hall, 'Ответить');
  await type(hall, 'Ответ заведения', 'Убавили, приходите');
  // Neither a tap beside the sheet nor its cross drops the text unasked.
  await hall.mouse.click(200, 20);
  await tap(hall, 'Закрыть');
  await tap(hall, 'Остаться');
  await tap(hall, 'Опубликовать ответ');

  await tap(phone, 'Ваш отзыв');
  await expect(phone.getByText('Убавили, приходите')).toBeVisible();
  await phone.getByRole('radio', { name: '5 звёзд' }).click();
  await tap(phone, 'Сохранить');
  await expect(hall.getByRole('group', { name: 'Оценка' })).toContainText('5,0');
});

test("staff publish a promotion to a follower's open feed, edit it and withdraw it", async ({
  world,
  openPhone,
}) => {
  const [guest, venue] = [await addGuest(world), await addVenue(world)];
  await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
  const [phone, hall] = [await openPhone(guest), await openPhone(await addStaff(world, venue))];
  await openTab(phone, 'Избранное');
  await openTab(phone, 'Лента');

  await openTab(hall, 'Зал');
  await openTab(hall, 'Новости');
  await tap(hall, 'Новая публикация');
  await openTab(hall, 'Акция');
  await type(hall, 'Заголовок', 'Чайник чая');
  await hall.getByRole('switch', { name: 'Есть срок действия' }).click();
  await tap(hall, 'Последний день 19 марта');
  await tap(hall, 'Следующий месяц');
  await hall.getByRole('checkbox', { name: '30 апреля' }).click();
  await tap(hall, 'Опубликовать');
  await expect(hall.getByText('Опубликовано', { exact: true })).toBeVisible();
  await world.runJobs();
  const post = phone.getByRole('button', { name: 'Акция до 30 апреля' });
  await expect(post).toContainText('Чайник чая');

  await tap(hall, 'Изменить');
  await type(hall, 'Текст', 'К двум порциям');
  await tap(hall, 'Сохранить');
  await expect(hall.getByRole('group', { name: 'Чайник чая' })).toContainText('К двум порциям');

  await tap(hall, 'Снять');
  await tap(hall, 'Снять публикацию');
  await expect(hall.getByText('Расскажите гостям о себе')).toBeVisible();
});
