import { expect, test } from 'vitest';
import { pickupFault, pickupTimesOn, soonestPickup } from './preorders';

const kitchen = {
  hours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: '12:00', close: '23:00' })),
  closedDates: [],
  utcOffsetMinutes: 180,
  prepMinutes: 20,
};
const at = (time: string, day = 12) => new Date(`2027-03-${day}T${time}+03:00`);

test('pickup is from the preparation time to seven days ahead, both included', () => {
  const faultAt = (pickup: Date) => pickupFault(kitchen, pickup, at('15:00'));

  expect([at('15:19:59'), at('15:20')].map(faultAt)).toEqual(['too_soon', null]);
  expect([at('15:00', 19), at('15:00:01', 19)].map(faultAt)).toEqual([null, 'too_far']);
  expect(faultAt(at('23:00'))).toBe('closed');
});

test('as soon as possible is after the preparation time, or else at the next opening', () => {
  expect(soonestPickup(kitchen, at('22:39'))).toEqual(at('22:59'));
  expect(soonestPickup(kitchen, at('22:40'))).toEqual(at('12:00', 13));
});

test('nothing can be collected while the hours are unknown, or closed for over a week', () => {
  const closedDates = [12, 13, 14, 15, 16, 17, 18, 19].map((day) => `2027-03-${day}`);

  expect(soonestPickup({ ...kitchen, hours: null }, at('15:00'))).toBeNull();
  expect(soonestPickup({ ...kitchen, closedDates }, at('15:00'))).toBeNull();
});

test('the times offered are ten minutes apart, and only those that the kitchen can make', () => {
  expect(pickupTimesOn(kitchen, '2027-03-12', at('22:15'))).toEqual([at('22:40'), at('22:50')]);
});
