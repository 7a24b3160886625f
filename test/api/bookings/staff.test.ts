import { randomUUID } from 'node:crypto';
import { bookingRoutes, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { expect, test } from 'vitest';
import { at, book, bookConfirmed, toldTo } from '../../support/bookings';
import { addGuest, addStaff } from '../../support/people';
import { worldForFile } from '../../support/world-for-file';
import { addVenueWithPeople, listBookings } from './support';

const world = await worldForFile();

test('staff who confirm and decline together: one wins, and the guest is told once', async () => {
  const { venue, guest, staff } = await addVenueWithPeople(world);
  const params = { id: (await book(guest, venue)).id };
  const colleague = await addStaff(world, venue);
  const answers = await Promise.all([
    staff.attempt(staffBookingRoutes.confirm, { params }),
    colleague.attempt(staffBookingRoutes.decline, { params, body: { reason: 'Банкет' } }),
  ]);
  const [winner, loser] = answers.sort((a, b) => a.status - b.status);
  expect([winner.status, loser.status]).toEqual([200, 409]);
  expect(loser.body.details.state).toBe(winner.body.state);
  expect(await toldTo(world, guest)).toEqual([`booking_${winner.body.state}`]);
});

test('staff give a reason to cancel, which the guest sees', async () => {
  const { guest, staff } = await addVenueWithPeople(world);
  const params = await bookConfirmed(guest, staff);
  const blank = await staff.refusal(staffBookingRoutes.cancel, { params, body: { reason: ' ' } });
  expect(blank.status).toBe(400);

  await staff.call(staffBookingRoutes.cancel, { params, body: { reason: 'Нет света' } });
  expect(await listBookings(guest)).toMatchObject([
    { state: 'cancelled', endedBy: 'staff', reason: 'Нет света' },
  ]);
  expect(await toldTo(world, guest)).toEqual(['booking_confirmed', 'booking_cancelled']);
});

test.each([
  ['complete', 'completed'],
  ['noShow', 'no_show'],
])('staff mark %s only on a confirmed booking whose time has come', async (step, state) => {
  const { venue, guest, staff } = await addVenueWithPeople(world);
  const route = staffBookingRoutes[step];
  const params = await bookConfirmed(guest, staff);
  const { id } = await book(await addGuest(world), venue);
  expect((await staff.refusal(route, { params })).code).toBe('not_started');

  world.clock.set(at('19:00'));
  expect((await staff.refusal(route, { params: { id } })).code).toBe('wrong_state');
  expect((await staff.call(route, { params })).state).toBe(state);
});

test('staff of another venue, and other guests, find no such booking', async () => {
  const { venue, guest } = await addVenueWithPeople(world);
  const params = { id: (await book(guest, venue)).id };
  const { staff: stranger } = await addVenueWithPeople(world);
  expect((await stranger.refusal(staffBookingRoutes.confirm, { params })).status).toBe(404);
  expect((await stranger.refusal(bookingRoutes.cancel, { params })).status).toBe(404);
  expect((await stranger.refusal(bookingRoutes.change, { params, body: {} })).status).toBe(404);
  expect((await stranger.call(staffBookingRoutes.list)).items).toEqual([]);
});

test('staff enter a phone booking for the slot under way, and see guests by day', async () => {
  const { venue, guest, staff } = await addVenueWithPeople(world, {
    hours: [{ day: 5, open: '12:00', close: '02:00' }],
  });
  await bookConfirmed(guest, staff);
  await bookConfirmed(guest, staff, { startAt: at('00:30', '2027-03-13'), partySize: 2 });
  await book(guest, venue, { startAt: at('20:00') });

  world.clock.set(at('15:20'));
  const caller = { guestName: 'Пётр', guestPhone: '8 (900) 111-22-33' };
  const body = { id: randomUUID(), startAt: at('15:00'), partySize: 3, ...caller };
  await staff.call(staffBookingRoutes.enter, { body });
  expect(await staff.call(staffBookingRoutes.enter, { body })).toMatchObject({
    state: 'confirmed',
    guest: { name: 'Пётр', phone: '+79001112233' },
  });

  expect((await staff.call(staffBookingRoutes.diary)).days).toEqual([
    { date: '2027-03-12', bookings: 2, guests: 7 },
    { date: '2027-03-13', bookings: 1, guests: 2 },
  ]);
  const { items } = await staff.call(staffBookingRoutes.list, { query: { date: '2027-03-12' } });
  expect(items.map(({ startAt }) => startAt)).toEqual([at('15:00'), at('19:00'), at('20:00')]);
});
