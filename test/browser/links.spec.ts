import { linkTo } from '@samobranka/core/contract/links';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { expect, test } from './support/fixtures';

test('a venue’s link opens it from a cold start, and Back leads to the tabs', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const link = linkTo(world.url, { kind: 'venue', value: venue.id });
  const phone = await openPhone(await addGuest(world), { link });

  await expect(phone.getByRole('button', { name: 'Забронировать стол' })).toBeVisible();
  await phone.getByRole('button', { name: 'Назад' }).click();
  await expect(phone.getByRole('tab', { name: 'Места', selected: true })).toBeVisible();
});
