import type { Page } from '@playwright/test';
import { linkTo } from '@samobranka/core/contract/links';
import { lastLink } from '../support/accounts';
import { joinBill, openBill, wholeBill } from '../support/bills';
import { pay } from '../support/payments';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { askForLink } from './support/accounts';
import { expect, test } from './support/fixtures';

const tapLink = (phone: Page, link: string) =>
  phone.evaluate((tapped) => window.postMessage({ link: tapped }), link);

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

test('a bill’s link waits while a newcomer signs in by e-mail and gives a name', async ({
  world,
  openPhone,
}) => {
  const bill = await openBill(await addStaff(world, await addVenue(world)));
  const phone = await openPhone(null, { link: bill.qrUrl ?? '' });

  await askForLink(phone, 'vera@example.com');
  await tapLink(phone, lastLink(world, 'vera@example.com'));
  await phone.getByLabel('Имя').fill('Вера');
  await phone.getByRole('button', { name: 'Продолжить' }).click();

  await expect(phone.getByRole('heading', { name: 'Стол 7' })).toBeVisible();
});

test('the bank’s return link opens the receipt, and links still work while the app runs', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const anna = await addGuest(world);
  const bill = await joinBill(anna, await openBill(await addStaff(world, venue)));
  const payment = await pay(world, anna, wholeBill(bill));

  const link = linkTo(world.url, { kind: 'paymentReturn', value: payment.id });
  const phone = await openPhone(anna, { link });
  await expect(phone.getByText(payment.id)).toBeVisible();

  await tapLink(phone, `samobranka://v/${venue.id}`);
  await expect(phone.getByRole('button', { name: 'Забронировать стол' })).toBeVisible();
});
