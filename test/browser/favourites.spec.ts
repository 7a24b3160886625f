import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { addListings } from '../support/discovery';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { createLocationOptions, getButton, getHeart, getTab } from './support/discovery';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account has no favourites, and a heart adds one', async ({
  world,
  openPhone,
}) => {
  await addVenue(world);
  const page = await openPhone(await addGuest(world));

  await getTab(page, 'Избранное').click();
  await expect(page.getByText('В избранном пусто')).toBeVisible();
  await getButton(page, 'Найти место').click();
  await getHeart(page, 'Тесто и пар').click();
  await getTab(page, 'Избранное').click();
  await expect(page.getByText('В избранном пусто')).toBeHidden();
  await expect(getHeart(page, 'Тесто и пар')).toBeChecked();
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
  const page = await openPhone(guest, createLocationOptions('moscow'));
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/favourites\/[\w-]{36}/, async (route) => {
    await answered;
    if (route.request().url().endsWith(first.id)) return route.continue();
    return route.fulfill({ status: 503, json: { code: 'busy', message: 'Сервер занят' } });
  });

  await getHeart(page, 'Место 1').click();
  await getHeart(page, 'Место 2').click();
  await expect(getHeart(page, 'Место 2')).toBeChecked();
  answer();
  await expect(page.getByText('Сервер занят')).toBeVisible();
  await expect(getHeart(page, 'Место 2')).not.toBeChecked();
  await expect(getHeart(page, 'Место 1')).toBeChecked();

  const others = page.getByRole('checkbox', { name: /Место (?!1$)/, checked: true });
  await page.mouse.move(200, 600);
  while (!(await getHeart(page, 'Место 60').isVisible())) {
    await page.mouse.wheel(0, 600);
    expect(await others.count()).toBe(0);
  }
  await expect.poll(() => guest.call(favouriteRoutes.ids)).toEqual({ venueIds: [first.id] });
});

test('offline, a heart stays unchanged and says why', async ({ world, openPhone }) => {
  await addVenue(world);
  const page = await openPhone(await addGuest(world));
  await getHeart(page, 'Тесто и пар').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('alert').filter({ hasText: 'Нет связи' }).waitFor();

  await getHeart(page, 'Тесто и пар').click();

  await expect(page.getByText('Избранное можно будет изменить')).toBeVisible();
  await expect(getHeart(page, 'Тесто и пар')).not.toBeChecked();
});

test('Discover and Favourites open from the cache offline, also after the guest has moved', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const guest = await addGuest(world);
  await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
  const page = await openPhone(guest, createLocationOptions('moscow', 1000));
  await expect(getHeart(page, 'Тесто и пар')).toBeChecked();
  await page.waitForFunction(() => {
    const cache = localStorage.getItem('guest:offline-cache');
    return ['"/venues"', '"/favourites"', '"/favourites/ids"'].every((path) =>
      cache?.includes(path),
    );
  });

  await page.route(`${world.url}/**`, (route) => route.abort());
  await page.context().setGeolocation(createLocationOptions('moscow', 3000).geolocation ?? null);
  await page.reload();
  await expect(page.getByRole('alert').filter({ hasText: 'Нет связи' })).toBeVisible();
  await expect(getHeart(page, 'Тесто и пар')).toBeChecked();
  await getTab(page, 'Избранное').click();
  await expect(page.getByRole('heading', { name: 'Избранное' })).toBeVisible();
  await expect(getButton(page, 'Тесто и пар')).toBeVisible();
});
