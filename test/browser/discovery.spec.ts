import { addListings, fromCentre } from '../support/discovery';
import { addGuest } from '../support/people';
import { addVenue, everyDay } from '../support/venues';
import { createLocationOptions, getButton, listVenueNames } from './support/discovery';
import { expect, test } from './support/fixtures';

test('acceptance 2: without location, the chosen city is listed under a banner', async ({
  world,
  openPhone,
}) => {
  await addVenue(world);
  await addListings(world, 'kazan', [{ name: 'Чак-чак' }, { name: 'Эчпочмак' }]);
  const page = await openPhone(await addGuest(world), { permissions: [] });

  await expect.poll(() => listVenueNames(page)).toEqual(['Тесто и пар']);
  await getButton(page, 'Город: Москва').click();
  await page.getByRole('searchbox', { name: 'Найти город' }).fill('каз');
  await page.getByRole('radio', { name: 'Казань' }).click();
  await expect.poll(() => listVenueNames(page)).toEqual(['Чак-чак', 'Эчпочмак']);
  await expect(page.getByText('Нет доступа к геолокации')).toBeVisible();
  await expect(getButton(page, 'Чак-чак')).toContainText('100 м от центра');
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

  const near = await openPhone(guest, createLocationOptions('moscow', 5000));
  await expect.poll(() => listVenueNames(near)).toEqual(['На севере', 'В центре']);
  await expect(getButton(near, 'На севере')).toContainText('350 м · 5 мин пешком');

  const far = await openPhone(guest, createLocationOptions('saint-petersburg'));
  await expect(getButton(far, 'Выбрать город Санкт-Петербург')).toBeVisible();
  await expect.poll(() => listVenueNames(far)).toEqual(['В центре', 'На севере']);

  const indoors = await openPhone(guest, {
    ...createLocationOptions('moscow', 5000),
    prepare: (page) => page.addInitScript('navigator.geolocation.getCurrentPosition = () => {}'),
  });
  await expect.poll(() => listVenueNames(indoors)).toEqual(['В центре', 'На севере']);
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
  const page = await openPhone(await addGuest(world), createLocationOptions('moscow'));

  await page.getByRole('searchbox').fill('hleb');
  await expect.poll(() => listVenueNames(page)).toEqual(['Хлебная лавка', 'Тёплый хлеб']);
  await getButton(page, 'Сначала ближайшие').click();
  await page.getByRole('radio', { name: 'Сначала лучшие' }).click();
  await expect.poll(() => listVenueNames(page)).toEqual(['Тёплый хлеб', 'Хлебная лавка']);
  await page.getByRole('checkbox', { name: 'Открыто' }).click();
  await expect.poll(() => listVenueNames(page)).toEqual(['Тёплый хлеб']);
  await expect(getButton(page, 'Тёплый хлеб')).toContainText('Закроется через 20 мин');

  await getButton(page, 'Кухня').click();
  await page.getByRole('radio', { name: 'Грузинская' }).click();
  await expect(page.getByText('Здесь пока нет заведений')).toBeVisible();
  await getButton(page, 'Сбросить фильтры').click();
  await expect.poll(() => listVenueNames(page)).toHaveLength(2);
});
