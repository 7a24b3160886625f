import { staffPostRoutes } from '@samobranka/core/contract/posts';
import { loyaltyBalances } from '@samobranka/server/db/tables/loyalty';
import { addReview } from '../support/bookings';
import { addListings } from '../support/discovery';
import { addDishes } from '../support/menus';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { getButton, getTab } from './support/discovery';
import { expect, test } from './support/fixtures';

test('a venue opens at once from its card, and offers only what it can do', async ({
  world,
  openPhone,
}) => {
  await addVenue(world, { acceptsPreorder: false, closedDates: ['2027-03-14'] });
  await addListings(world, 'moscow', [{ name: 'Пышечная', phone: '+74950000000' }]);
  const page = await openPhone(await addGuest(world));
  await page.route(/venues\/[\w-]{36}$/, () => undefined);

  await getButton(page, 'Тесто и пар').click();
  await expect(getButton(page, 'Забронировать стол')).toBeEnabled();
  await expect(getButton(page, 'Предзаказ')).toBeHidden();
  await getButton(page, 'Открыто до 23:00').click();
  const hours = page.getByRole('dialog', { name: 'Часы работы' });
  await expect(hours).toContainText(/Сегодня12:00–23:00.*14 мартаВыходной/);
  await hours.getByRole('button', { name: 'Закрыть' }).click();

  await getButton(page, 'Назад').click();
  await getButton(page, 'Пышечная').click();
  await expect(getButton(page, 'Позвонить')).toBeVisible();
  await expect(getButton(page, 'Забронировать стол')).toBeHidden();
});

test('a venue shows its promotion, my points, its news and reviews, and a long menu by parts', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const [guest, staff] = [await addGuest(world), await addStaff(world, venue)];
  await staff.call(staffPostRoutes.publish, {
    body: { kind: 'promotion', title: 'Чай в подарок', body: '' },
  });
  await staff.call(staffPostRoutes.publish, {
    body: { kind: 'news', title: 'Открыли веранду', body: '' },
  });
  await addReview(world, await addGuest(world), venue, { stars: 4, text: 'Берите с судаком' });
  await addDishes(
    world,
    venue,
    Array.from({ length: 300 }, (_, dish) => ({ name: `Блюдо №${dish}`, price: 50_000 })),
  );
  await world.db
    .insert(loyaltyBalances)
    .values({ userId: guest.id, venueId: venue.id, balance: 21, changedAt: world.clock.now() });
  const page = await openPhone(guest);

  await getButton(page, 'Тесто и пар').click();
  for (const words of ['Чай в подарок', 'У вас 21 балл', 'Берите с судаком']) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
  await getTab(page, 'Новости').click();
  await expect(page.getByText('Открыли веранду')).toBeVisible();
  await getTab(page, 'Отзывы').click();
  await expect(page.getByRole('group', { name: 'Оценка' })).toContainText('4,0');
  await getTab(page, 'Меню').click();
  await expect(page.getByText('Блюдо №0')).toBeVisible();
  expect(await page.getByText('Блюдо №').count()).toBeLessThan(30);
});

test("a venue's tabs stay on screen while its menu scrolls", async ({ world, openPhone }) => {
  const dishes = Array.from({ length: 30 }, (_, index) => ({
    name: `Блюдо №${index}`,
    price: 100,
  }));
  await addDishes(world, await addVenue(world), dishes);
  const page = await openPhone(await addGuest(world));
  await getButton(page, 'Тесто и пар').click();
  await getTab(page, 'Меню').click();

  await page.getByText('Блюдо №0').hover();
  await page.mouse.wheel(0, 1500);

  await expect(page.getByRole('heading', { name: 'Тесто и пар' })).not.toBeInViewport();
  await expect(getTab(page, 'Отзывы')).toBeInViewport();
});
