import { expect, test } from 'vitest';
import { bookingLabel, guestMayAnswer, nearestFreeSlots } from './bookings';

const at = (time) => new Date(`2027-03-12T${time}Z`);

test('a request is "awaiting venue" from two hours after it was made', () => {
  const request = { state: 'requested', createdAt: at('12:00') };
  expect(bookingLabel(request, at('13:59:59'))).toBe('requested');
  expect(bookingLabel(request, at('14:00'))).toBe('awaiting_venue');
  expect(bookingLabel({ ...request, state: 'confirmed' }, at('14:00'))).toBe('confirmed');
});

test('a guest may say that they are coming from three hours before until an hour after', () => {
  const booking = { state: 'confirmed', startAt: at('16:00') };
  const allowed = ['12:59', '13:00', '16:59', '17:00'].map((t) => guestMayAnswer(booking, at(t)));
  expect(allowed).toEqual([false, true, true, false]);
});

test('the three closest slots that fit the party are suggested, in order of time', () => {
  const room = { '13:00': 9, '15:00': 4, '15:30': 3, '16:00': 0, '16:30': 4, '18:00': 20 };
  const slots = Object.entries(room).map(([time, maxPartySize]) => ({
    startAt: at(time).toISOString(),
    maxPartySize,
  }));
  const nearest = nearestFreeSlots(slots, { startAt: at('16:00'), partySize: 4 });
  expect(nearest.map(({ startAt }) => startAt.slice(11, 16))).toEqual(['15:00', '16:30', '18:00']);
});
