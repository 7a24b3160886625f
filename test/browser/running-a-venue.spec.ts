import type { Page } from '@playwright/test';
import { managementRoutes } from '@samobranka/core/contract/management';
import { menuRoutes } from '@samobranka/core/contract/menus';
import { book } from '../support/bookings';
import { snapshot } from '../support/files';
import { addDishes } from '../support/menus';
import { addGuest, addManager } from '../support/people';
import { addVenue } from '../support/venues';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';

const press = (phone: Page, name: string | RegExp) => phone.getByRole('button', { name }).click();

async function openSettings(phone: Page): Promise<Page> {
  await phone.getByRole('tab', { name: 'Профиль' }).click();
  await press(phone, /Вы (управляете|в команде)/);
  return phone;
}

test('a manager adds a break and a night, and first sees the booking that it strands', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const manager = await addManager(world, venue);
  await book(await addGuest(world), venue);
  const phone = await openSettings(await openPhone(manager));

  await press(phone, /^Часы работы/);
  await press(phone, 'Пятница');
  await phone.getByLabel('Закрытие').fill('0200');
  await press(phone, 'Добавить перерыв');
  await phone.getByLabel('Перерыв с').fill('18');
  await phone.getByLabel('Перерыв до').fill('17');
  await press(phone, 'Готово');
  await expect(phone.getByText('Перерывы должны идти по порядку')).toBeVisible();
  await phone.getByLabel('Перерыв до').fill('1930');
  await press(phone, 'Готово');
  await press(phone, 'Сохранить');
  await expect(phone.getByRole('dialog')).toContainText(/Сегодня, 19:00.*4 гостя\s· Анна/);
  await press(phone, 'Всё равно сохранить');

  await press(phone, /^Фото/);
  await pickFile(phone, 'Добавить фото', 'hall.jpg', await snapshot());
  await expect(phone.getByText('Обложка', { exact: true })).toBeVisible();
  const { hours } = await manager.call(managementRoutes.venue);
  expect(hours?.filter(({ day }) => day >= 5).slice(0, 3)).toEqual([
    { day: 5, open: '12:00', close: '18:00' },
    { day: 5, open: '19:30', close: '02:00' },
    { day: 6, open: '12:00', close: '23:00' },
  ]);
});

test('saving a preset keeps a setting that a colleague changed meanwhile', async ({
  world,
  openPhone,
}) => {
  const manager = await addManager(world, await addVenue(world, { seats: 40 }));
  const phone = await openSettings(await openPhone(manager));

  await press(phone, /^Брони/);
  await phone.getByRole('radio', { name: '90', exact: true }).click();
  await manager.call(managementRoutes.change, { body: { seats: 60 } });
  await press(phone, 'Сохранить');

  await expect
    .poll(() => manager.call(managementRoutes.venue))
    .toMatchObject({ visitMinutes: 90, seats: 60 });
});

test('a manager adds a dish with a photo, and moves its category up', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const manager = await addManager(world, venue);
  await addDishes(world, venue, [{ name: 'Пельмени', price: 50_000 }]);
  const phone = await openSettings(await openPhone(manager));

  await press(phone, /^Меню/);
  await press(phone, 'Добавить блюдо');
  await phone.getByRole('textbox', { name: 'Название' }).fill('Уха');
  await phone.getByLabel('Раздел меню').fill('Супы');
  await phone.getByLabel('Цена').fill('450,50');
  await phone.getByRole('checkbox', { name: 'Рыба' }).click();
  await pickFile(phone, 'Добавить фото', 'soup.jpg', 'not a picture');
  await press(phone, 'Добавить в меню');
  await expect(phone.getByText('Не удалось открыть фото')).toBeVisible();
  await pickFile(phone, 'Другое фото', 'soup.jpg', await snapshot());
  await press(phone, 'Добавить в меню');
  await press(phone, 'Разделы');
  await press(phone, 'Поднять выше: Супы');

  await expect
    .poll(async () => (await manager.call(menuRoutes.whole, { params: { id: venue.id } })).items)
    .toMatchObject([
      { name: 'Уха', price: 45_050, allergens: ['fish'], photo: { id: expect.any(String) } },
      { name: 'Пельмени' },
    ]);
});

test('an invited waiter joins, marks a dish sold out, and is out at once when removed', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  await addDishes(world, venue, [{ name: 'Пельмени', price: 50_000 }]);
  const waiter = await openPhone(
    await addGuest(world, { displayName: 'Олег', phone: '+79005550102' }),
  );
  const manager = await openSettings(await openPhone(await addManager(world, venue)));

  await press(manager, 'Команда');
  await press(manager, 'Пригласить в команду');
  await manager.getByLabel('Телефон или почта').fill('8 900 555-01-02');
  await press(manager, /^Пригласить$/);

  await waiter.getByRole('tab', { name: 'Профиль' }).click();
  await press(waiter, 'Принять');
  await openSettings(waiter);
  await expect(waiter.getByRole('switch', { name: 'Брони на паузе' })).toBeVisible();
  await expect(waiter.getByRole('button', { name: 'Деньги' })).toBeHidden();
  await press(waiter, /^Меню/);
  await waiter.getByRole('switch', { name: 'В наличии: Пельмени' }).click();
  await expect(waiter.getByText('Стоп-лист · 1')).toBeVisible();

  await press(manager, 'Олег');
  await press(manager, 'Убрать из команды');
  await press(manager, /^Убрать$/);
  await expect(waiter.getByRole('button', { name: 'Подключить заведение' })).toBeVisible();
  await expect(waiter.getByRole('tab', { name: 'Зал' })).toBeHidden();
});
