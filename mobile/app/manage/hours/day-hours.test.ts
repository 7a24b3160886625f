import { expect, test } from 'vitest';
import { isInOrder, maskTime, readTime, timesOn, withTimes } from './day-hours';

test.each([
  ['930', '09:30'],
  ['9', '09:00'],
  ['2:00', '02:00'],
  ['2', '02:00'],
  ['2230', '22:30'],
  ['2400', '00:00'],
  ['2430', null],
  ['1275', null],
  ['123', null],
  ['', null],
])('a time typed as "%s" is %s', (typed, time) => expect(readTime(maskTime(typed))).toBe(time));

test('a day with a break and a night becomes two intervals, and other days stay', () => {
  const monday = { day: 1, open: '09:00', close: '18:00' };
  const times = ['12:00', '15:00', '16:00', '02:00'];
  const hours = withTimes([monday, { ...monday, day: 5 }], [5], times);
  expect(hours).toEqual([
    monday,
    { day: 5, open: '12:00', close: '15:00' },
    { day: 5, open: '16:00', close: '02:00' },
  ]);
  expect(timesOn(hours, 5)).toEqual(times);
});

test('a break must lie inside the working day', () => {
  expect(isInOrder(['12:00', '15:00', '16:00', '02:00'])).toBe(true);
  expect(isInOrder(['12:00', '11:00', '16:00', '23:00'])).toBe(false);
  expect(isInOrder(['12:00', '16:00', '15:00', '23:00'])).toBe(false);
  expect(isInOrder(['12:00', '19:00', '20:00', '18:00'])).toBe(false);
});
