import { randomUUID } from 'node:crypto';
import { bookingRoutes, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { SECOND } from '@samobranka/core/rules/time';
import { eraseBookings } from '@samobranka/server/modules/bookings/erase-bookings';
import { expect, test } from 'vitest';
import { at, book, bookConfirmed, toldTo } from '../../support/bookings';
import { worldForFile } from '../../support/world-for-file';
import { addVenueWithPeople } from './support';

const world = await worldForFile();

test.each([1, 2, 3])(
  'a guest pages by %i through upcoming bookings, then earlier ones',
  async (limit) => {
    const { guest, staff } = await addVenueWithPeople(world);
    const times = ['19:00', '20:00', '21:00', '16:00', '15:30'].map((time) => at(time));
    for (const startAt of times) await bookConfirmed(guest, staff, { startAt });
    world.clock.set(at('18:00'));

    const listed = [];
    let cursor = '';
    do {
      const page = await guest.call(bookingRoutes.list, { query: { limit, cursor } });
      listed.push(...page.items.map(({ startAt }) => startAt));
      cursor = page.nextCursor;
    } while (cursor);
    expect(listed).toEqual(times);
  },
);

test('a guest cancels a 19:00 booking in Yekaterinburg at 13:00:00Z, not a second later', async () => {
  const { venue, guest, staff } = await addVenueWithPeople(world, {
    timeZone: 'Asia/Yekaterinburg',
  });
  const params = { id: (await book(guest, venue, { startAt: '2027-03-12T14:00:00Z' })).id };
  world.clock.set('2027-03-12T13:00:01Z');
  expect((await guest.refusal(bookingRoutes.cancel, { params })).code).toBe('too_late_to_cancel');

  world.clock.set('2027-03-12T13:00:00Z');
  expect((await guest.call(bookingRoutes.cancel, { params })).state).toBe('cancelled');
  expect((await toldTo(world, staff)).at(-1)).toBe('staff_booking_cancelled');
});

test('a guest is reminded once, three hours before, and staff see the answers', async () => {
  const { guest, staff } = await addVenueWithPeople(world);
  const params = await bookConfirmed(guest, staff);
  world.clock.set(at('15:59:59'));
  await world.runJobs();
  expect((await guest.refusal(bookingRoutes.coming, { params })).status).toBe(409);
  expect(await toldTo(world, guest)).toEqual(['booking_confirmed']);

  world.clock.advance(SECOND);
  await Promise.all([world.runJobs(), world.runJobs()]);
  expect(await toldTo(world, guest)).toEqual(['booking_confirmed', 'booking_reminder']);

  await guest.call(bookingRoutes.coming, { params });
  await guest.call(bookingRoutes.coming, { params });
  await guest.call(bookingRoutes.late, { params, body: { minutes: 15 } });
  const { items } = await staff.call(staffBookingRoutes.list);
  expect(items).toMatchObject([{ coming: true, lateMinutes: 15 }]);
  expect((await toldTo(world, staff)).slice(1)).toEqual(['staff_guest_coming', 'staff_guest_late']);
});

test('a guest is not reminded of a cancelled booking, nor of one only just made', async () => {
  const { guest, staff } = await addVenueWithPeople(world);
  await guest.call(bookingRoutes.cancel, { params: await bookConfirmed(guest, staff) });
  await bookConfirmed(guest, staff, { startAt: at('17:00') });
  world.clock.set(at('16:00'));
  await world.runJobs();
  expect(await toldTo(world, guest)).not.toContain('booking_reminder');
});

test('a guest who is erased has future bookings cancelled, those taken by phone too', async () => {
  const { guest, staff } = await addVenueWithPeople(world);
  await bookConfirmed(guest, staff, { startAt: at('15:30'), wishes: 'День рождения Анны' });
  const caller = { guestName: 'Анна', guestPhone: guest.phone };
  const body = { id: randomUUID(), startAt: at('20:00'), partySize: 2, ...caller };
  await staff.call(staffBookingRoutes.enter, { body });

  await world.db.transaction((tx) => eraseBookings(tx, guest, world.clock.now()));
  const erased = {
    state: 'cancelled',
    userId: null,
    wishes: '',
    guest: { name: '', phone: null },
  };
  expect((await staff.call(staffBookingRoutes.list)).items).toMatchObject([erased, erased]);
});
