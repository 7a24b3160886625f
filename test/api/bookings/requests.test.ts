import { randomUUID } from 'node:crypto';
import { bookingRoutes, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { MAX_OPEN_BOOKINGS } from '@samobranka/core/rules/bookings';
import { addDays, SECOND } from '@samobranka/core/rules/time';
import { expect, test } from 'vitest';
import { at, book, bookConfirmed, bookingAt, toldTo } from '../../support/bookings';
import { addGuest } from '../../support/people';
import { addVenue } from '../../support/venues';
import { worldForFile } from '../../support/world-for-file';
import { addVenueWithPeople, getBookingRefusal, listBookings } from './support';

const world = await worldForFile();

test('a request reaches staff with the contact, the wishes and the guests around it', async () => {
  const { venue, guest, staff } = await addVenueWithPeople(world);
  await bookConfirmed(await addGuest(world), staff, { startAt: at('18:00'), partySize: 6 });
  await bookConfirmed(await addGuest(world), staff, { startAt: at('21:00'), partySize: 9 });
  const { id, state } = await book(guest, venue, { wishes: 'Стол у окна' });
  expect(state).toBe('requested');

  const { items } = await staff.call(staffBookingRoutes.list, { query: { waiting: true } });
  expect(items).toMatchObject([
    { id, wishes: 'Стол у окна', guest: { name: 'Анна', phone: guest.phone }, guestsAround: 6 },
  ]);
});

test.each([
  [{ partySize: 0 }, 400],
  [{ partySize: 21 }, 400],
  [{ wishes: 'я'.repeat(301) }, 400],
  [{ startAt: at('19:15') }, 409],
  [{ startAt: at('23:00') }, 409],
])('a request with bad details is refused and leaves nothing (%#)', async (changes, status) => {
  const { venue, guest } = await addVenueWithPeople(world);
  expect((await getBookingRefusal(guest, venue, changes)).status).toBe(status);
  expect(await listBookings(guest)).toEqual([]);
});

test('a request sent twice at once, and again after a lost reply, makes one booking', async () => {
  const { venue, guest, staff } = await addVenueWithPeople(world);
  const id = randomUUID();
  await Promise.all([book(guest, venue, { id }), book(guest, venue, { id })]);
  world.clock.set(at('18:50'));
  expect((await book(guest, venue, { id })).id).toBe(id);
  expect(await listBookings(guest)).toHaveLength(1);
  expect(await toldTo(world, staff)).toEqual(['staff_booking_requested']);
});

test('a request cannot reuse an id with other details or for another guest', async () => {
  const { venue, guest } = await addVenueWithPeople(world);
  const { id } = await book(guest, venue);
  expect((await getBookingRefusal(guest, venue, { id, partySize: 2 })).code).toBe('id_reused');
  expect((await getBookingRefusal(await addGuest(world), venue, { id })).code).toBe('id_reused');
});

test('a request for a time that the guest has booked is refused until they cancel', async () => {
  const { venue, guest } = await addVenueWithPeople(world);
  const { id } = await book(guest, venue);
  expect((await getBookingRefusal(guest, venue)).code).toBe('already_booked');
  await guest.call(bookingRoutes.cancel, { params: { id } });
  expect((await book(guest, venue)).state).toBe('requested');
});

test('a request over the limit of open bookings is refused, even among parallel ones', async () => {
  const { venue, guest } = await addVenueWithPeople(world);
  const venues = [venue, await addVenue(world)];
  const answers = await Promise.all(
    Array.from({ length: MAX_OPEN_BOOKINGS + 3 }, (_, day) => {
      const startAt = at('19:00', addDays('2027-03-12', day));
      return guest.attempt(bookingRoutes.request, {
        body: bookingAt(venues[day % 2], { startAt }),
      });
    }),
  );
  expect(answers.filter(({ body }) => body.code === 'too_many_bookings')).toHaveLength(3);
});

test('a request still unanswered an hour after its start is declined as "no answer"', async () => {
  const { venue, guest } = await addVenueWithPeople(world);
  await book(guest, venue);
  world.clock.set(at('19:59:59'));
  await world.runJobs();
  expect(await listBookings(guest)).toMatchObject([{ state: 'requested' }]);

  world.clock.advance(SECOND);
  await Promise.all([world.runJobs(), world.runJobs()]);
  const past = await listBookings(guest);
  expect(past).toMatchObject([{ state: 'declined', endedBy: 'no_answer' }]);
  expect(await toldTo(world, guest)).toEqual(['booking_declined']);
});
