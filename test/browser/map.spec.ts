import { addListings, fromCentre } from '../support/discovery';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { createLocationOptions, getButton, getTab, listVenueNames } from './support/discovery';
import { expect, test } from './support/fixtures';
import { breakMapRendering } from './support/map';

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
  const page = await openPhone(await addGuest(world), createLocationOptions('moscow'));
  await getTab(page, 'Карта').click();
  const map = page.getByRole('application', { name: 'Карта заведений' });

  await expect(map.getByRole('button')).toHaveCount(1);
  await page.mouse.move(310, 650);
  await page.mouse.down();
  await page.mouse.move(10, 650, { steps: 4 });
  await page.mouse.up();
  await expect(getButton(page, 'На окраине')).toBeInViewport();

  await getButton(page, 'Рядом со мной').click();
  await getButton(page, 'Отдалить').click();
  await getButton(page, '4 места').click();
  await getButton(page, '3 места').click();
  await expect
    .poll(async () => (await listVenueNames(page)).sort())
    .toEqual(['Рамен', 'Тако', 'Фо']);
  await page.getByRole('dialog').getByRole('button', { name: 'Закрыть' }).click();

  await getButton(page, 'Пекарня за углом').click();
  await getButton(page, /Пекарня за углом.*пешком/).click();
  await expect(page.getByRole('heading', { name: 'Пекарня за углом' })).toBeVisible();
});

test('the list still works when the map fails to load', async ({ world, openPhone }) => {
  await addVenue(world);
  const page = await openPhone(await addGuest(world));
  await breakMapRendering(page);
  await getTab(page, 'Карта').click();
  await expect(page.getByText('Карта не загрузилась')).toBeVisible();
  await getButton(page, 'Открыть список').click();
  await expect(getButton(page, 'Тесто и пар')).toBeVisible();
});
