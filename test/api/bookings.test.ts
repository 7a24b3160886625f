import { randomUUID } from 'node:crypto';
import { bookingRoutes, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { MAX_OPEN_BOOKINGS } from '@samobranka/core/rules/bookings';
import { addDays, SECOND, venueTime } from '@samobranka/core/rules/time';
import { eraseBookings } from '@samobranka/server/modules/bookings/erase-bookings';
import { describe, expect, test } from 'vitest';
import { at, book, bookConfirmed, bookingAt, toldTo } from '../support/bookings';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function scene(changes) {
  const venue = await addVenue(world, changes);
  return { venue, guest: await addGuest(world), staff: await addStaff(world, venue) };
}

async function slotTimes(guest, { id }, date) {
  const { items } = await guest.call(bookingRoutes.slots, { params: { id }, query: { date } });
  return items.map(({ startAt }) => venueTime(startAt, 180));
}

const refusalOf = (guest, venue, changes) =>
  guest.refusal(bookingRoutes.request, { body: bookingAt(venue, changes) });

const bookingsOf = async (guest) => (await guest.call(bookingRoutes.list)).items;

describe('slots', () => {
  test('run from exactly 30 minutes ahead until half an hour before closing', async () => {
    const { venue, guest } = await scene();
    const times = await slotTimes(guest, venue, '2027-03-12');
    expect([times[0], times.at(-1), times.length]).toEqual(['15:30', '22:30', 15]);

    await book(guest, venue, { startAt: at('15:30') });
    world.clock.advance(SECOND);
    const late = await refusalOf(await addGuest(world), venue, { startAt: at('15:30') });
    expect(late).toMatchObject({ status: 409, code: 'too_soon' });
  });

  test("of Friday's night are listed under Saturday, and Sunday's night is refused", async () => {
    const { venue, guest } = await scene({ hours: [{ day: 5, open: '18:00', close: '02:00' }] });
    const friday = await slotTimes(guest, venue, '2027-03-12');
    expect([friday[0], friday.at(-1)]).toEqual(['18:00', '23:30']);
    const saturday = await slotTimes(guest, venue, '2027-03-13');
    expect(saturday).toEqual(['00:00', '00:30', '01:00', '01:30']);
    const sunday = await refusalOf(guest, venue, { startAt: at('01:00', '2027-03-14') });
    expect(sunday.code).toBe('outside_hours');
  });

  test('reach 90 days ahead and no further', async () => {
    const { venue, guest } = await scene();
    expect(await slotTimes(guest, venue, '2027-06-10')).toHaveLength(22);
    expect(await slotTimes(guest, venue, '2027-06-11')).toEqual([]);
    const far = await refusalOf(guest, venue, { startAt: at('19:00', '2027-06-11') });
    expect(far.code).toBe('too_far');
  });

  test("in Vladivostok are in the venue's time for guest and staff", async () => {
    const { venue, guest, staff } = await scene({ timeZone: 'Asia/Vladivostok' });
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
  ])('are neither offered nor taken for %s', async (_, changes, code) => {
    const { venue, guest } = await scene(changes);
    expect(await slotTimes(guest, venue, '2027-03-12')).toEqual([]);
    expect(await refusalOf(guest, venue)).toMatchObject({ status: 409, code });
  });
});

describe('a request', () => {
  test('reaches staff with the contact, the wishes and the guests around it', async () => {
    const { venue, guest, staff } = await scene();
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
  ])('with bad details is refused and leaves nothing (%#)', async (changes, status) => {
    const { venue, guest } = await scene();
    expect((await refusalOf(guest, venue, changes)).status).toBe(status);
    expect(await bookingsOf(guest)).toEqual([]);
  });

  test('sent twice at once, and again after a lost reply, makes one booking', async () => {
    const { venue, guest, staff } = await scene();
    const id = randomUUID();
    await Promise.all([book(guest, venue, { id }), book(guest, venue, { id })]);
    world.clock.set(at('18:50'));
    expect((await book(guest, venue, { id })).id).toBe(id);
    expect(await bookingsOf(guest)).toHaveLength(1);
    expect(await toldTo(world, staff)).toEqual(['staff_booking_requested']);
  });

  test('cannot reuse an id with other details or for another guest', async () => {
    const { venue, guest } = await scene();
    const { id } = await book(guest, venue);
    expect((await refusalOf(guest, venue, { id, partySize: 2 })).code).toBe('id_reused');
    expect((await refusalOf(await addGuest(world), venue, { id })).code).toBe('id_reused');
  });

  test('for a time that the guest has booked is refused until they cancel', async () => {
    const { venue, guest } = await scene();
    const { id } = await book(guest, venue);
    expect((await refusalOf(guest, venue)).code).toBe('already_booked');
    await guest.call(bookingRoutes.cancel, { params: { id } });
    expect((await book(guest, venue)).state).toBe('requested');
  });

  test('over the limit of open bookings is refused, even among parallel ones', async () => {
    const { venue, guest } = await scene();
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

  test('still unanswered an hour after its start is declined as "no answer"', async () => {
    const { venue, guest } = await scene();
    await book(guest, venue);
    world.clock.set(at('19:59:59'));
    await world.runJobs();
    expect(await bookingsOf(guest)).toMatchObject([{ state: 'requested' }]);

    world.clock.advance(SECOND);
    await Promise.all([world.runJobs(), world.runJobs()]);
    const past = await bookingsOf(guest);
    expect(past).toMatchObject([{ state: 'declined', endedBy: 'no_answer' }]);
    expect(await toldTo(world, guest)).toEqual(['booking_declined']);
  });
});

describe('staff', () => {
  test('who confirm and decline together: one wins, and the guest is told once', async () => {
    const { venue, guest, staff } = await scene();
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

  test('give a reason to cancel, which the guest sees', async () => {
    const { guest, staff } = await scene();
    const params = await bookConfirmed(guest, staff);
    const blank = await staff.refusal(staffBookingRoutes.cancel, { params, body: { reason: ' ' } });
    expect(blank.status).toBe(400);

    await staff.call(staffBookingRoutes.cancel, { params, body: { reason: 'Нет света' } });
    expect(await bookingsOf(guest)).toMatchObject([
      { state: 'cancelled', endedBy: 'staff', reason: 'Нет света' },
    ]);
    expect(await toldTo(world, guest)).toEqual(['booking_confirmed', 'booking_cancelled']);
  });

  test.each([
    ['complete', 'completed'],
    ['noShow', 'no_show'],
  ])('mark %s only on a confirmed booking whose time has come', async (step, state) => {
    const { venue, guest, staff } = await scene();
    const route = staffBookingRoutes[step];
    const params = await bookConfirmed(guest, staff);
    const { id } = await book(await addGuest(world), venue);
    expect((await staff.refusal(route, { params })).code).toBe('not_started');

    world.clock.set(at('19:00'));
    expect((await staff.refusal(route, { params: { id } })).code).toBe('wrong_state');
    expect((await staff.call(route, { params })).state).toBe(state);
  });

  test('of another venue, and other guests, find no such booking', async () => {
    const { venue, guest } = await scene();
    const params = { id: (await book(guest, venue)).id };
    const { staff: stranger } = await scene();
    expect((await stranger.refusal(staffBookingRoutes.confirm, { params })).status).toBe(404);
    expect((await stranger.refusal(bookingRoutes.cancel, { params })).status).toBe(404);
    expect((await stranger.refusal(bookingRoutes.change, { params, body: {} })).status).toBe(404);
    expect((await stranger.call(staffBookingRoutes.list)).items).toEqual([]);
  });

  test('enter a phone booking for the slot under way, and see guests by day', async () => {
    const { venue, guest, staff } = await scene({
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
});

describe('a guest', () => {
  test.each([1, 2, 3])(
    'pages by %i through upcoming bookings, then earlier ones',
    async (limit) => {
      const { guest, staff } = await scene();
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

  test('cancels a 19:00 booking in Yekaterinburg at 13:00:00Z, not a second later', async () => {
    const { venue, guest, staff } = await scene({ timeZone: 'Asia/Yekaterinburg' });
    const params = { id: (await book(guest, venue, { startAt: '2027-03-12T14:00:00Z' })).id };
    world.clock.set('2027-03-12T13:00:01Z');
    expect((await guest.refusal(bookingRoutes.cancel, { params })).code).toBe('too_late_to_cancel');

    world.clock.set('2027-03-12T13:00:00Z');
    expect((await guest.call(bookingRoutes.cancel, { params })).state).toBe('cancelled');
    expect((await toldTo(world, staff)).at(-1)).toBe('staff_booking_cancelled');
  });

  test('is reminded once, three hours before, and staff see the answers', async () => {
    const { guest, staff } = await scene();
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
    expect((await toldTo(world, staff)).slice(1)).toEqual([
      'staff_guest_coming',
      'staff_guest_late',
    ]);
  });

  test('is not reminded of a cancelled booking, nor of one only just made', async () => {
    const { guest, staff } = await scene();
    await guest.call(bookingRoutes.cancel, { params: await bookConfirmed(guest, staff) });
    await bookConfirmed(guest, staff, { startAt: at('17:00') });
    world.clock.set(at('16:00'));
    await world.runJobs();
    expect(await toldTo(world, guest)).not.toContain('booking_reminder');
  });

  test('who is erased has future bookings cancelled, those taken by phone too', async () => {
    const { guest, staff } = await scene();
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
});
