import type { Page } from '@playwright/test';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { staffPostRoutes } from '@samobranka/core/contract/posts';
import { loyaltyBalances } from '@samobranka/server/db/tables/loyalty';
import { addReview } from '../support/bookings';
import { addListings, fromCentre } from '../support/discovery';
import { addDishes } from '../support/menus';
import { addGuest, addStaff } from '../support/people';
import { addVenue, everyDay } from '../support/venues';
import { expect, test, type PhoneOptions } from './support/fixtures';
import { breakMapRendering } from './support/map';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const heart = (page: Page, venue: string) =>
  page.getByRole('checkbox', { name: `В избранном: ${venue}`, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** From the top down. The list reuses its rows, so the order in the page's source says nothing. */
function listed(page: Page): Promise<string[]> {
  return page
    .getByRole('checkbox', { name: 'В избранном' })
    .evaluateAll((hearts) =>
      hearts
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => String(element.ariaLabel).replace('В избранном: ', '')),
    );
}

function standing(city: string, northMetres = 0): PhoneOptions {
  const { lat, lng } = fromCentre(city, northMetres);
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

test('acceptance 1: a new account has no favourites, and a heart adds one', async ({
  world,
  openPhone,
}) => {
  await addVenue(world);
  const page = await openPhone(await addGuest(world));

  await tab(page, 'Избранное').click();
  await expect(page.getByText('В избранном пусто')).toBeVisible();
  await button(page, 'Найти место').click();
  await heart(page, 'Тесто и пар').click();
  await tab(page, 'Избранное').click();
  await expect(page.getByText('В избранном пусто')).toBeHidden();
  await expect(heart(page, 'Тесто и пар')).toBeChecked();
});

test('acceptance 2: without location, the chosen city is listed under a banner', async ({
  world,
  openPhone,
}) => {
  await addVenue(world);
  await addListings(world, 'kazan', [{ name: 'Чак-чак' }, { name: 'Эчпочмак' }]);
  const page = await openPhone(await addGuest(world), { permissions: [] });

  await expect.poll(() => listed(page)).toEqual(['Тесто и пар']);
  await button(page, 'Город: Москва').click();
  await page.getByRole('searchbox', { name: 'Найти город' }).fill('каз');
  await page.getByRole('radio', { name: 'Казань' }).click();
  await expect.poll(() => listed(page)).toEqual(['Чак-чак', 'Эчпочмак']);
  await expect(page.getByText('Нет доступа к геолокации')).toBeVisible();
  await expect(button(page, 'Чак-чак')).toContainText('100 м от центра');
});

test('the list starts from the guest, or from the centre when they are far away or not found', async ({
  world,
  openPhone,
}) => {
  await addListings(world, 'moscow', [
    { name: 'В центре' },
    { name: 'На севере', ...fromCentre('moscow', 5350) },
  ]);
  const guest = await addGuest(world);

  const near = await openPhone(guest, standing('moscow', 5000));
  await expect.poll(() => listed(near)).toEqual(['На севере', 'В центре']);
  await expect(button(near, 'На севере')).toContainText('350 м · 5 мин пешком');

  const far = await openPhone(guest, standing('saint-petersburg'));
  await expect(button(far, 'Выбрать город Санкт-Петербург')).toBeVisible();
  await expect.poll(() => listed(far)).toEqual(['В центре', 'На севере']);

  const indoors = await openPhone(guest, {
    ...standing('moscow', 5000),
    prepare: (page) => page.addInitScript('navigator.geolocation.getCurrentPosition = () => {}'),
  });
  await expect.poll(() => listed(indoors)).toEqual(['В центре', 'На севере']);
});

test('search, filters and sorting narrow the list together', async ({ world, openPhone }) => {
  await addListings(world, 'moscow', [
    { name: 'Хлебная лавка', cuisines: ['bakery'] },
    {
      name: 'Тёплый хлеб',
      cuisines: ['bakery'],
      hours: everyDay('08:00', '15:20'),
      ratingSum: 5,
      ratingCount: 1,
    },
    { name: 'Сулико', cuisines: ['georgian'], hours: everyDay('12:00', '23:00') },
  ]);
  const page = await openPhone(await addGuest(world), standing('moscow'));

  await page.getByRole('searchbox').fill('hleb');
  await expect.poll(() => listed(page)).toEqual(['Хлебная лавка', 'Тёплый хлеб']);
  await button(page, 'Сначала ближайшие').click();
  await page.getByRole('radio', { name: 'Сначала лучшие' }).click();
  await expect.poll(() => listed(page)).toEqual(['Тёплый хлеб', 'Хлебная лавка']);
  await page.getByRole('checkbox', { name: 'Открыто' }).click();
  await expect.poll(() => listed(page)).toEqual(['Тёплый хлеб']);
  await expect(button(page, 'Тёплый хлеб')).toContainText('Закроется через 20 мин');

  await button(page, 'Кухня').click();
  await page.getByRole('radio', { name: 'Грузинская' }).click();
  await expect(page.getByText('Здесь пока нет заведений')).toBeVisible();
  await button(page, 'Сбросить фильтры').click();
  await expect.poll(() => listed(page)).toHaveLength(2);
});

test('a heart fills before the server answers, stays with its venue, and goes back on a failure', async ({
  world,
  openPhone,
}) => {
  const [first] = await addListings(
    world,
    'moscow',
    Array.from({ length: 60 }, () => ({})),
  );
  const guest = await addGuest(world);
  const page = await openPhone(guest, standing('moscow'));
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/favourites\/[\w-]{36}/, async (route) => {
    await answered;
    if (route.request().url().endsWith(first.id)) return route.continue();
    return route.fulfill({ status: 503, json: { code: 'busy', message: 'Сервер занят' } });
  });

  await heart(page, 'Место 1').click();
  await heart(page, 'Место 2').click();
  await expect(heart(page, 'Место 2')).toBeChecked();
  answer();
  await expect(page.getByText('Сервер занят')).toBeVisible();
  await expect(heart(page, 'Место 2')).not.toBeChecked();
  await expect(heart(page, 'Место 1')).toBeChecked();

  const others = page.getByRole('checkbox', { name: /Место (?!1$)/, checked: true });
  await page.mouse.move(200, 600);
  while (!(await heart(page, 'Место 60').isVisible())) {
    await page.mouse.wheel(0, 600);
    expect(await others.count()).toBe(0);
  }
  await expect.poll(() => guest.call(favouriteRoutes.ids)).toEqual({ venueIds: [first.id] });
});

test('offline, a heart stays unchanged and says why', async ({ world, openPhone }) => {
  await addVenue(world);
  const page = await openPhone(await addGuest(world));
  await heart(page, 'Тесто и пар').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('alert').filter({ hasText: 'Нет связи' }).waitFor();

  await heart(page, 'Тесто и пар').click();

  await expect(page.getByText('Избранное можно будет изменить')).toBeVisible();
  await expect(heart(page, 'Тесто и пар')).not.toBeChecked();
});

test('Discover and Favourites open from the cache offline, also after the guest has moved', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const guest = await addGuest(world);
  await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
  const page = await openPhone(guest, standing('moscow', 1000));
  await expect(heart(page, 'Тесто и пар')).toBeChecked();
  await page.waitForFunction(() => {
    const cache = localStorage.getItem('guest:offline-cache');
    return ['"/venues"', '"/favourites"', '"/favourites/ids"'].every((path) =>
      cache?.includes(path),
    );
  });

  await page.route(`${world.url}/**`, (route) => route.abort());
  await page.context().setGeolocation(standing('moscow', 3000).geolocation ?? null);
  await page.reload();
  await expect(page.getByRole('alert').filter({ hasText: 'Нет связи' })).toBeVisible();
  await expect(heart(page, 'Тесто и пар')).toBeChecked();
  await tab(page, 'Избранное').click();
  await expect(page.getByRole('heading', { name: 'Избранное' })).toBeVisible();
  await expect(button(page, 'Тесто и пар')).toBeVisible();
});

test('the map parts a cluster, lists three venues on one point and shows the card of a pin', async ({
  world,
  openPhone,
}) => {
  const foodHall = fromCentre('moscow', 200);
  await addListings(world, 'moscow', [
    { name: 'Рамен', ...foodHall },
    { name: 'Тако', ...foodHall },
    { name: 'Фо', ...foodHall },
    { name: 'Пекарня за углом', ...fromCentre('moscow', 200, 150) },
    { name: 'На окраине', ...fromCentre('moscow', 0, 3500) },
  ]);
  const page = await openPhone(await addGuest(world), standing('moscow'));
  await tab(page, 'Карта').click();
  const map = page.getByRole('application', { name: 'Карта заведений' });

  await expect(map.getByRole('button')).toHaveCount(1);
  await page.mouse.move(310, 650);
  await page.mouse.down();
  await page.mouse.move(10, 650, { steps: 4 });
  await page.mouse.up();
  await expect(button(page, 'На окраине')).toBeInViewport();

  await button(page, 'Рядом со мной').click();
  await button(page, 'Отдалить').click();
  await button(page, '4 места').click();
  await button(page, '3 места').click();
  await expect.poll(async () => (await listed(page)).sort()).toEqual(['Рамен', 'Тако', 'Фо']);
  await page.getByRole('dialog').getByRole('button', { name: 'Закрыть' }).click();

  await button(page, 'Пекарня за углом').click();
  await button(page, /Пекарня за углом.*пешком/).click();
  await expect(page.getByRole('heading', { name: 'Пекарня за углом' })).toBeVisible();
});

test('the list still works when the map fails to load', async ({ world, openPhone }) => {
  await addVenue(world);
  const page = await openPhone(await addGuest(world));
  await breakMapRendering(page);
  await tab(page, 'Карта').click();
  await expect(page.getByText('Карта не загрузилась')).toBeVisible();
  await button(page, 'Открыть список').click();
  await expect(button(page, 'Тесто и пар')).toBeVisible();
});

test('a venue opens at once from its card, and offers only what it can do', async ({
  world,
  openPhone,
}) => {
  await addVenue(world, { acceptsPreorder: false, closedDates: ['2027-03-14'] });
  await addListings(world, 'moscow', [{ name: 'Пышечная', phone: '+74950000000' }]);
  const page = await openPhone(await addGuest(world));
  await page.route(/venues\/[\w-]{36}$/, () => undefined);

  await button(page, 'Тесто и пар').click();
  await expect(button(page, 'Забронировать стол')).toBeEnabled();
  await expect(button(page, 'Предзаказ')).toBeHidden();
  await button(page, 'Открыто до 23:00').click();
  const hours = page.getByRole('dialog', { name: 'Часы работы' });
  await expect(hours).toContainText(/Сегодня12:00–23:00.*14 мартаВыходной/);
  await hours.getByRole('button', { name: 'Закрыть' }).click();

  await button(page, 'Назад').click();
  await button(page, 'Пышечная').click();
  await expect(button(page, 'Позвонить')).toBeVisible();
  await expect(button(page, 'Забронировать стол')).toBeHidden();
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

  await button(page, 'Тесто и пар').click();
  for (const words of ['Чай в подарок', 'У вас 21 балл', 'Берите с судаком']) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
  await tab(page, 'Новости').click();
  await expect(page.getByText('Открыли веранду')).toBeVisible();
  await tab(page, 'Отзывы').click();
  await expect(page.getByRole('group', { name: 'Оценка' })).toContainText('4,0');
  await tab(page, 'Меню').click();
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
  await button(page, 'Тесто и пар').click();
  await tab(page, 'Меню').click();

  await page.getByText('Блюдо №0').hover();
  await page.mouse.wheel(0, 1500);

  await expect(page.getByRole('heading', { name: 'Тесто и пар' })).not.toBeInViewport();
  await expect(tab(page, 'Отзывы')).toBeInViewport();
});
