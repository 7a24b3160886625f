import { bookingRoutes, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { SECOND, venueTime } from '@samobranka/core/rules/time';
import { expect, test } from 'vitest';
import { at, book } from '../../support/bookings';
import { addGuest } from '../../support/people';
import { worldForFile } from '../../support/world-for-file';
import { addVenueWithPeople, getBookingRefusal } from './support';

const world = await worldForFile();

async function listSlotTimes(guest, { id }, date) {
  const { items } = await guest.call(bookingRoutes.slots, { params: { id }, query: { date } });
  return items.map(({ startAt }) => venueTime(startAt, 180));
}

test('slots run from exactly 30 minutes ahead until half an hour before closing', async () => {
  const { venue, guest } = await addVenueWithPeople(world);
  const times = await listSlotTimes(guest, venue, '2027-03-12');
  expect([times[0], times.at(-1), times.length]).toEqual(['15:30', '22:30', 15]);

  await book(guest, venue, { startAt: at('15:30') });
  world.clock.advance(SECOND);
  const late = await getBookingRefusal(await addGuest(world), venue, { startAt: at('15:30') });
  expect(late).toMatchObject({ status: 409, code: 'too_soon' });
});

test("slots of Friday's night are listed under Saturday, and Sunday's night is refused", async () => {
  const { venue, guest } = await addVenueWithPeople(world, {
    hours: [{ day: 5, open: '18:00', close: '02:00' }],
  });
  const friday = await listSlotTimes(guest, venue, '2027-03-12');
  expect([friday[0], friday.at(-1)]).toEqual(['18:00', '23:30']);
  const saturday = await listSlotTimes(guest, venue, '2027-03-13');
  expect(saturday).toEqual(['00:00', '00:30', '01:00', '01:30']);
  const sunday = await getBookingRefusal(guest, venue, { startAt: at('01:00', '2027-03-14') });
  expect(sunday.code).toBe('outside_hours');
});

test('slots reach 90 days ahead and no further', async () => {
  const { venue, guest } = await addVenueWithPeople(world);
  expect(await listSlotTimes(guest, venue, '2027-06-10')).toHaveLength(22);
  expect(await listSlotTimes(guest, venue, '2027-06-11')).toEqual([]);
  const far = await getBookingRefusal(guest, venue, { startAt: at('19:00', '2027-06-11') });
  expect(far.code).toBe('too_far');
});

test("slots in Vladivostok are in the venue's time for guest and staff", async () => {
  const { venue, guest, staff } = await addVenueWithPeople(world, { timeZone: 'Asia/Vladivostok' });
  world.clock.set('2027-03-12T08:10:00Z');
  const input = { params: { id: venue.id }, query: { date: '2027-03-12' } };
  const [{ startAt }] = (await guest.call(bookingRoutes.slots, input)).items;
  expect(startAt).toBe('2027-03-12T09:00:00.000Z');

  const booking = await book(guest, venue, { startAt });
  const [incoming] = (await staff.call(staffBookingRoutes.list)).items;
  expect(venueTime(booking.startAt, booking.venue.utcOffsetMinutes)).toBe('19:00');
  expect(venueTime(incoming.startAt, incoming.utcOffsetMinutes)).toBe('19:00');
});

test.each([
  ['a listing', { hasStaff: false }, 'not_bookable'],
  ['a paused venue', { bookingsPaused: true }, 'not_bookable'],
  ['unknown hours', { hours: null }, 'outside_hours'],
  ['a closed date', { closedDates: ['2027-03-12'] }, 'outside_hours'],
])('slots are neither offered nor taken for %s', async (_, changes, code) => {
  const { venue, guest } = await addVenueWithPeople(world, changes);
  expect(await listSlotTimes(guest, venue, '2027-03-12')).toEqual([]);
  expect(await getBookingRefusal(guest, venue)).toMatchObject({ status: 409, code });
});
