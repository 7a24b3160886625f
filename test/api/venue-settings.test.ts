import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@samobranka/core/contract/bookings';
import { managementRoutes, venueLimits } from '@samobranka/core/contract/management';
import { photoRoutes } from '@samobranka/core/contract/photos';
import { venueRoutes } from '@samobranka/core/contract/venues';
import type { NewVenue } from '@samobranka/server/modules/venues/save-venues';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { at, book } from '../support/bookings';
import { snapshot, uploadOf } from '../support/files';
import { addDishes } from '../support/menus';
import { pay } from '../support/payments';
import { addGuest, addManager, addStaff } from '../support/people';
import { addVenue, everyDay } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function cafe(changes?: Partial<NewVenue>) {
  const venue = await addVenue(world, changes);
  const guest = await addGuest(world);
  const asSeen = () => guest.call(venueRoutes.detail, { params: { id: venue.id } });
  return { venue, guest, asSeen, manager: await addManager(world, venue) };
}

test('guests see what a manager changes, and the rest stays as it was', async () => {
  const { manager, asSeen } = await cafe();
  const before = await asSeen();
  const changes = { description: 'Лепим при вас', averageBill: 120_000, bonusRatePct: 7.35 };
  await manager.call(managementRoutes.change, { body: { ...changes, phone: '8 (495) 123-45-67' } });
  expect(await asSeen()).toEqual({ ...before, ...changes, phone: '+74951234567' });

  await manager.call(managementRoutes.change, {
    body: { phone: '', averageBill: null, hours: null },
  });
  expect(await asSeen()).toMatchObject({ phone: null, averageBill: null, hours: null });
});

test.each([
  { phone: '123-45' },
  { bonusRatePct: 100.01 },
  { maxPointsPct: 0.005 },
  { seats: 0 },
  { vatCode: 13 },
  { cuisines: ['martian'] },
  { closedDates: ['2027-02-30'] },
  { hours: [{ day: 1, open: '9:00', close: '24:00' }] },
  { lat: 37.6, lng: 55.7 },
])('refuses %j and saves none of the request', async (wrong) => {
  const { manager, asSeen } = await cafe();
  const refusal = await manager.refusal(managementRoutes.change, {
    body: { ...wrong, name: 'Другое' },
  });
  expect([refusal.status, (await asSeen()).name]).toEqual([400, 'Тесто и пар']);
});

test('a waiter can pause bookings and resume them, and can change nothing else that way', async () => {
  const { venue, guest } = await cafe();
  const waiter = await addStaff(world, venue);
  const paused = await waiter.attempt(managementRoutes.pause, {
    body: { bookingsPaused: true, bonusRatePct: 100 },
  });
  expect(paused.body).toMatchObject({ bookingsPaused: true, bonusRatePct: 5 });
  await expect(book(guest, venue)).rejects.toThrow('409');
  await waiter.call(managementRoutes.pause, { body: { bookingsPaused: false } });
  expect((await book(guest, venue)).state).toBe('requested');
});

test('hours that strand a booking and an order list them first, and cancel neither', async () => {
  const { venue, guest, manager, asSeen } = await cafe();
  await book(guest, venue, { startAt: at('17:30') });
  const late = await book(guest, venue, { startAt: at('20:00') });
  const [soup] = await addDishes(world, venue, [{ name: 'Щи', price: 30_000 }]);
  const lines = [{ menuItemId: String(soup?.id), qty: 1 }];
  await pay(world, guest, {
    type: 'preorder',
    id: randomUUID(),
    venueId: venue.id,
    lines,
    pickupAt: at('18:00'),
    pickupName: 'Аня',
  });

  const hours = everyDay('12:00', '18:00');
  expect(await manager.refusal(managementRoutes.change, { body: { hours } })).toMatchObject({
    code: 'strands_visits',
    details: {
      count: 2,
      visits: [
        { kind: 'preorder', at: at('18:00'), name: 'Аня' },
        { kind: 'booking', id: late.id, name: 'Анна', partySize: 4 },
      ],
    },
  });
  expect((await asSeen()).hours).toEqual(venue.hours);

  await manager.call(managementRoutes.change, { body: { hours, confirmStranded: true } });
  expect((await guest.call(bookingRoutes.list)).items.map(({ state }) => state)).toEqual([
    'requested',
    'requested',
  ]);
  const closing = await manager.refusal(managementRoutes.change, {
    body: { closedDates: ['2027-03-12'] },
  });
  expect(closing.details).toMatchObject({ count: 1, visits: [{ at: at('17:30') }] });
});

test('a photo is turned upright, shrunk, stripped of metadata and cached for good', async () => {
  const { manager, asSeen } = await cafe();
  const original = await snapshot();
  expect(original.includes('Marina Private')).toBe(true);
  await manager.call(managementRoutes.addPhoto, { body: uploadOf(original) });
  const { cover } = await asSeen();
  expect(cover?.placeholder).toMatch(/^data:image\/webp;base64,.{20,300}$/);

  const response = await world.nobody.send(photoRoutes.read, {
    params: { id: String(cover?.id), size: 'large' },
  });
  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  const { format, width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect([format, width, height, exif]).toEqual(['webp', 720, 1440, undefined]);
});

test('refuses SVG, a cut-off JPEG, a huge file and no file at all', async () => {
  const { manager } = await cafe();
  const codeFor = async (body: unknown) =>
    (await manager.refusal(managementRoutes.addPhoto, { body })).code;
  expect(
    await codeFor(uploadOf('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  ).toBe('unreadable_photo');
  expect(await codeFor(uploadOf((await snapshot()).subarray(0, 3000)))).toBe('unreadable_photo');
  expect(await codeFor(uploadOf(Buffer.alloc(16 * 1024 * 1024)))).toBe('too_large');
  expect(await codeFor({})).toBe('no_file');
});

test('the last free place takes one of two photos, which can become the cover and be removed', async () => {
  const earlier = Array.from({ length: venueLimits.photos - 1 }, () => ({
    id: randomUUID(),
    placeholder: '',
  }));
  const { manager, asSeen } = await cafe({ photos: earlier });
  const body = uploadOf(await snapshot());
  const answers = await Promise.all(
    [1, 2].map(() => manager.attempt(managementRoutes.addPhoto, { body })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);

  const params = { id: String((await asSeen()).photos.at(-1)?.id) };
  await manager.call(managementRoutes.makeCover, { params });
  expect((await asSeen()).cover?.id).toBe(params.id);
  expect(
    (await (await cafe()).manager.refusal(managementRoutes.removePhoto, { params })).status,
  ).toBe(404);
  expect((await manager.call(managementRoutes.removePhoto, { params })).photos).toEqual(earlier);
});
