import { randomUUID } from 'node:crypto';
import {
  bookingRoutes,
  slotWatchRoutes,
  staffBookingRoutes,
} from '@samobranka/core/contract/bookings';
import { MAX_SLOT_WATCHES } from '@samobranka/core/rules/bookings';
import { sum } from '@samobranka/core/rules/money';
import { addDays, HOUR, venueTime } from '@samobranka/core/rules/time';
import { describe, expect, test } from 'vitest';
import { at, book, bookConfirmed, bookingAt, toldTo } from '../../support/bookings';
import { addGuest, addStaff } from '../../support/people';
import { addVenue } from '../../support/venues';
import { worldForFile } from '../../support/world-for-file';

const world = await worldForFile();

/** Ten seats, and a visit of two hours. */
async function scene(changes) {
  const venue = await addVenue(world, { seats: 10, visitMinutes: 120, ...changes });
  const [guest, other] = [await addGuest(world), await addGuest(world)];
  return { venue, guest, other, staff: await addStaff(world, venue) };
}

const timesOf = (slots) => slots.map(({ startAt }) => venueTime(startAt, 180));

const slotsFor = (guest, { id }, query) =>
  guest.call(bookingRoutes.slots, { params: { id }, query: { date: '2027-03-12', ...query } });

async function rush(venue, detailsOf) {
  const guests = await Promise.all(Array.from({ length: 50 }, () => addGuest(world)));
  const answers = await Promise.all(
    guests.map((guest, index) =>
      guest.attempt(bookingRoutes.request, { body: bookingAt(venue, detailsOf(index)) }),
    ),
  );
  const bodies = answers.map(({ body }) => body);
  const confirmed = bodies.filter(({ state }) => state === 'confirmed');
  expect(bodies.filter(({ code }) => code === 'no_room')).toHaveLength(50 - confirmed.length);
  return confirmed;
}

describe('seats', () => {
  test('slots with no room for the party are not offered, and the nearest are', async () => {
    const { venue, guest, other } = await scene();
    await book(other, venue, { partySize: 7 });
    expect((await slotsFor(guest, venue, { partySize: 3 })).full).toEqual([]);

    const { items, full } = await slotsFor(guest, venue, { partySize: 4 });
    expect(timesOf(full)).toEqual(['17:30', '18:00', '18:30', '19:00', '19:30', '20:00', '20:30']);
    expect(timesOf(items)).not.toContain('19:00');

    const body = bookingAt(venue, { startAt: at('20:00') });
    const refusal = await guest.refusal(bookingRoutes.request, { body });
    expect(refusal).toMatchObject({ status: 409, code: 'no_room' });
    expect(timesOf(refusal.details.nearest)).toEqual(['21:00', '21:30', '22:00']);
  });

  test('parties that follow one another at the same seats are not added up', async () => {
    const { venue, guest, other } = await scene();
    await book(other, venue, { startAt: at('18:00'), partySize: 6 });
    await book(other, venue, { startAt: at('20:00'), partySize: 6 });
    expect((await book(guest, venue, { partySize: 4 })).state).toBe('requested');
  });

  test('50 simultaneous requests for 40 seats confirm exactly 40', async () => {
    const { venue } = await scene({ seats: 40, autoConfirm: true });
    expect(await rush(venue, () => ({ partySize: 1 }))).toHaveLength(40);
  });

  test('simultaneous parties at overlapping times never sit more than 40 at once', async () => {
    const { venue } = await scene({ seats: 40, autoConfirm: true });
    const times = ['18:00', '18:30', '19:00', '20:00', '20:30'].map((time) => at(time));
    const confirmed = await rush(venue, (n) => ({ startAt: times[n % 5], partySize: 1 + (n % 7) }));
    const seated = times.map(Date.parse).map((time) => {
      const sitting = confirmed.filter(({ startAt }) => {
        const since = time - Date.parse(startAt);
        return since >= 0 && since < 2 * HOUR;
      });
      return sum(sitting.map(({ partySize }) => partySize));
    });
    expect(Math.max(...seated)).toBeLessThanOrEqual(40);
    expect(Math.max(...seated)).toBeGreaterThan(33);
  });

  test('staff exceed the seats only on purpose', async () => {
    const { staff } = await scene({ bookingsPaused: true });
    const body = { id: randomUUID(), startAt: at('19:00'), partySize: 12, guestName: 'Пётр' };
    expect((await staff.refusal(staffBookingRoutes.enter, { body })).code).toBe('no_room');
    const entered = await staff.call(staffBookingRoutes.enter, {
      body: { ...body, overbook: true },
    });
    expect(entered.state).toBe('confirmed');
  });
});

describe('a change', () => {
  const original = { state: 'confirmed', startAt: at('19:00'), partySize: 4 };
  const later = { startAt: at('21:00'), partySize: 6 };

  test('that fits is made at once with autoConfirm, counting its own seats as free', async () => {
    const { venue, guest } = await scene({ autoConfirm: true });
    const { id } = await book(guest, venue, { partySize: 8 });
    expect((await slotsFor(guest, venue, { partySize: 10, bookingId: id })).full).toEqual([]);

    const body = { startAt: at('19:30'), partySize: 10 };
    const changed = await guest.call(bookingRoutes.change, { params: { id }, body });
    expect(changed).toMatchObject({ ...body, state: 'confirmed', change: null });
  });

  test('that does not fit, or comes too late, leaves the table as it was', async () => {
    const { venue, guest, other } = await scene({ autoConfirm: true });
    const params = { id: (await book(guest, venue)).id };
    await book(other, venue, later);
    expect((await guest.refusal(bookingRoutes.change, { params, body: later })).code).toBe(
      'no_room',
    );

    world.clock.set(at('18:00:01'));
    const late = await guest.refusal(bookingRoutes.change, { params, body: { partySize: 5 } });
    expect(late.code).toBe('too_late_to_cancel');
    expect((await guest.call(bookingRoutes.list)).items).toMatchObject([original]);
  });

  test('waits for staff, and moves the table and its reminder when they accept', async () => {
    const { guest, staff } = await scene();
    const params = await bookConfirmed(guest, staff);
    const asked = await guest.call(bookingRoutes.change, { params, body: later });
    expect(asked).toMatchObject({ ...original, change: later });

    const moved = await staff.call(staffBookingRoutes.acceptChange, { params, body: later });
    expect(moved).toMatchObject({ ...later, state: 'confirmed', change: null });
    world.clock.set(at('17:59'));
    await world.runJobs();
    expect(await toldTo(world, guest)).toEqual(['booking_confirmed', 'booking_change_confirmed']);
  });

  test('that staff decline, or never answer, leaves the table as it was', async () => {
    const { guest, staff } = await scene();
    const params = await bookConfirmed(guest, staff);
    await guest.call(bookingRoutes.change, { params, body: later });
    const body = { reason: 'Банкет' };
    const declined = await staff.call(staffBookingRoutes.declineChange, { params, body });
    expect(declined).toMatchObject({ ...original, change: null, reason: 'Банкет' });

    await guest.call(bookingRoutes.change, { params, body: { startAt: at('15:30') } });
    world.clock.set(at('15:30'));
    await world.runJobs();
    const { items } = await guest.call(bookingRoutes.list);
    expect(items).toMatchObject([{ ...original, change: null }]);
    expect((await toldTo(world, guest)).slice(1)).toEqual(Array(2).fill('booking_change_declined'));
  });

  test('to fewer guests needs no answer, even over the seats', async () => {
    const { guest, staff } = await scene();
    const params = await bookConfirmed(guest, staff);
    const banquet = { id: randomUUID(), startAt: at('19:00'), partySize: 20, guestName: 'Пётр' };
    await staff.call(staffBookingRoutes.enter, { body: { ...banquet, overbook: true } });
    const changed = await guest.call(bookingRoutes.change, { params, body: { partySize: 2 } });
    expect(changed).toMatchObject({ state: 'confirmed', partySize: 2, change: null });
  });

  test('whose seats went meanwhile is accepted only on purpose', async () => {
    const { venue, guest, other, staff } = await scene();
    const params = await bookConfirmed(guest, staff);
    await guest.call(bookingRoutes.change, { params, body: later });
    await book(other, venue, later);
    const { acceptChange } = staffBookingRoutes;
    expect((await staff.refusal(acceptChange, { params, body: later })).code).toBe('no_room');
    const body = { ...later, overbook: true };
    expect(await staff.call(acceptChange, { params, body })).toMatchObject(later);
  });

  test('made while staff read the old request is not confirmed unseen', async () => {
    const { venue, guest, staff } = await scene();
    const { id, startAt, partySize } = await book(guest, venue);
    await guest.call(bookingRoutes.change, { params: { id }, body: { partySize: 10 } });
    const stale = { params: { id }, query: { startAt, partySize } };
    expect((await staff.refusal(staffBookingRoutes.confirm, stale)).code).toBe('booking_changed');
  });
});

describe('a guest who waits for a full slot', () => {
  const watch = (venue, changes) => ({
    body: { venueId: venue.id, startAt: at('19:00'), partySize: 4, ...changes },
  });

  test('is told once, when there is room for the whole party', async () => {
    const { venue, guest, other } = await scene({ autoConfirm: true });
    const params = { id: (await book(other, venue, { partySize: 10 })).id };
    await guest.call(slotWatchRoutes.start, watch(venue));

    await other.call(bookingRoutes.change, { params, body: { partySize: 7 } });
    await world.runJobs();
    expect(await toldTo(world, guest)).toEqual([]);

    await other.call(bookingRoutes.cancel, { params });
    await Promise.all([world.runJobs(), world.runJobs()]);
    expect(await toldTo(world, guest)).toEqual(['slot_freed']);
    expect((await guest.call(slotWatchRoutes.list)).items).toEqual([]);
  });

  test('is not told after giving up, nor when it is too late to book', async () => {
    const { venue, guest, other, staff } = await scene();
    const params = await bookConfirmed(other, staff, { partySize: 10 });
    await guest.call(slotWatchRoutes.start, watch(venue));
    const { id } = await guest.call(slotWatchRoutes.start, watch(venue, { startAt: at('20:00') }));
    await guest.call(slotWatchRoutes.stop, { params: { id } });

    world.clock.set(at('18:31'));
    await staff.call(staffBookingRoutes.cancel, { params, body: { reason: 'Гость позвонил' } });
    await world.runJobs();
    expect(await toldTo(world, guest)).toEqual([]);
  });

  test('waits for a limited number of slots', async () => {
    const { venue, guest } = await scene();
    const on = (day) => watch(venue, { startAt: at('19:00', addDays('2027-03-12', day)) });
    for (let day = 0; day < MAX_SLOT_WATCHES; day++)
      await guest.call(slotWatchRoutes.start, on(day));
    const refusal = await guest.refusal(slotWatchRoutes.start, on(MAX_SLOT_WATCHES));
    expect(refusal.code).toBe('too_many_watches');
  });
});
