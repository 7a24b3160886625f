import type { Response } from '@playwright/test';
import { staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { staffPostRoutes } from '@samobranka/core/contract/posts';
import { book } from '../support/bookings';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { pushOn } from './support/accounts';
import { expect, test, type OpenPhone } from './support/fixtures';

/** The push channel's stand-in reads the inbox by `fetch`, and the app itself by `xhr`. */
function isInboxResponse(response: Response, resourceType: 'fetch' | 'xhr'): boolean {
  return response.url().endsWith('/inbox') && response.request().resourceType() === resourceType;
}

/** What is in the inbox before its first read by `resourceType` counts as old. */
async function openListening(openPhone: OpenPhone, person, resourceType: 'fetch' | 'xhr') {
  let firstRead: Promise<unknown>;
  const phone = await openPhone(person, {
    async prepare(page) {
      firstRead = page.waitForResponse((response) => isInboxResponse(response, resourceType));
    },
  });
  await firstRead;
  return phone;
}

test('a muted event comes to the inbox alone, a push opens its subject, and seeing the list reads it', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  const [guest, staff] = [await addGuest(world), await addStaff(world, venue)];
  await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
  const { id } = await book(guest, venue);
  const phone = await openListening(openPhone, guest, 'fetch');

  await phone.getByRole('tab', { name: 'Профиль' }).click();
  await phone.getByRole('button', { name: 'Настройки уведомлений' }).click();
  const saved = phone.waitForResponse((response) => response.request().method() === 'PATCH');
  await phone.getByRole('switch', { name: 'Любимые места' }).click();
  await saved;
  await phone.getByRole('button', { name: 'Назад' }).click();

  await staff.call(staffBookingRoutes.confirm, { params: { id } });
  await pushOn(phone).getByText('Бронь подтверждена').click();
  await expect(phone.getByRole('tab', { name: 'Брони', selected: true })).toBeVisible();
  await expect.poll(() => guest.call(inboxRoutes.unread)).toEqual({ count: 0 });

  await staff.call(staffPostRoutes.publish, {
    body: { kind: 'news', title: 'Блинная неделя', body: 'Семь начинок' },
  });
  await world.runJobs();
  await phone.waitForResponse(
    async (response) =>
      isInboxResponse(response, 'fetch') && (await response.text()).includes('Блинная неделя'),
  );

  await phone.getByRole('tab', { name: 'Профиль' }).click();
  await phone.getByRole('button', { name: 'Уведомления, новых: 1' }).click();
  await expect.poll(() => guest.call(inboxRoutes.unread)).toEqual({ count: 0 });
  expect(await pushOn(phone).count()).toBe(0);
  await phone.getByRole('button', { name: /Блинная неделя.*Новое/ }).click();
  await expect(phone.getByRole('tab', { name: 'Новости', selected: true })).toBeVisible();
});

test('staff get a toast for new work, which opens it', async ({ world, openPhone }) => {
  const venue = await addVenue(world);
  const phone = await openListening(openPhone, await addStaff(world, venue), 'xhr');
  await phone.getByRole('tab', { name: 'Профиль' }).click();

  await book(await addGuest(world), venue);

  await phone.getByText('Новая бронь ждёт ответа').click();
  await expect(phone.getByRole('tab', { name: /^Зал/, selected: true })).toBeVisible();
});
