import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOpenAt, isoWeekday, openStatus, openTimesOn, weekRanges } from './hours';
import { addDays, after, before, MINUTE, startOfVenueDay, venueDate, venueTime } from './time';

const MOSCOW = 180;
const [FRIDAY, SATURDAY, SUNDAY] = ['2027-03-12', '2027-03-13', '2027-03-14'];

const at = (date, time) => new Date(`${date}T${time}:00+03:00`);
const daily = (open, close) => [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open, close }));
const schedule = (hours, closedDates = []) => ({ hours, closedDates, utcOffsetMinutes: MOSCOW });
const timesOn = (venue, date) => openTimesOn(venue, date, 30).map((t) => venueTime(t, MOSCOW));

test('a night is listed under the two calendar dates that it touches', () => {
  const bar = schedule([{ day: 5, open: '18:00', close: '02:00' }]);
  const friday = timesOn(bar, FRIDAY);
  expect([friday[0], friday.at(-1), friday.length]).toEqual(['18:00', '23:30', 12]);
  expect(timesOn(bar, SATURDAY)).toEqual(['00:00', '00:30', '01:00', '01:30']);
  expect(timesOn(bar, SUNDAY)).toEqual([]);
});

test('opening time is part of the hours and closing time is not', () => {
  const cafe = schedule(daily('12:00', '23:00'));
  const open = ['11:59', '12:00', '22:59', '23:00'].map((time) => isOpenAt(cafe, at(FRIDAY, time)));
  expect(open).toEqual([false, true, true, false]);
});

test('a venue on its break says when it opens again', () => {
  const cafe = schedule([...daily('17:00', '22:00'), ...daily('09:00', '15:00')]);
  expect(openStatus(cafe, at(FRIDAY, '14:00'))).toEqual({
    state: 'open',
    closesAt: at(FRIDAY, '15:00'),
  });
  expect(openStatus(cafe, at(FRIDAY, '15:00'))).toEqual({
    state: 'closed',
    opensAt: at(FRIDAY, '17:00'),
  });
});

test('a venue open round the clock closes only for a closed date', () => {
  const now = at(FRIDAY, '15:00');
  expect(openStatus(schedule(daily('08:00', '08:00')), now).closesAt).toBeNull();
  expect(openStatus(schedule(daily('00:00', '00:00'), [SUNDAY]), now).closesAt).toEqual(
    at(SUNDAY, '00:00'),
  );
});

test('a closed date keeps the night before it and cancels its own', () => {
  const bar = schedule(daily('18:00', '02:00'), [SATURDAY]);
  expect(isOpenAt(bar, at(SATURDAY, '01:00'))).toBe(true);
  expect(isOpenAt(bar, at(SUNDAY, '01:00'))).toBe(false);
  expect(openStatus(bar, at(SATURDAY, '19:00')).opensAt).toEqual(at(SUNDAY, '18:00'));
});

test('unknown hours are neither open nor closed, and offer no times', () => {
  expect(openStatus(schedule(null), at(FRIDAY, '15:00'))).toEqual({ state: 'unknown' });
  expect(timesOn(schedule(null), FRIDAY)).toEqual([]);
});

test('week ranges and the next change agree with being open, for any hours', () => {
  const time = fc.constantFrom('00:00', '02:00', '09:30', '15:00', '23:00');
  const interval = fc.record({ day: fc.integer({ min: 1, max: 7 }), open: time, close: time });
  const venues = fc.record({
    hours: fc.array(interval, { maxLength: 12 }),
    closedDates: fc.array(
      fc.nat(9).map((days) => addDays(FRIDAY, days)),
      { maxLength: 3 },
    ),
    utcOffsetMinutes: fc.constantFrom(120, 180, 720),
  });
  const moments = fc.nat(7 * 48).map((step) => after(at(FRIDAY, '00:00'), step * 30 * MINUTE));

  fc.assert(
    fc.property(venues, moments, (venue, now) => {
      const open = isOpenAt(venue, now);
      const date = venueDate(now, venue.utcOffsetMinutes);
      const sinceMidnight = (now - startOfVenueDay(date, venue.utcOffsetMinutes)) / MINUTE;
      const minute = (isoWeekday(date) - 1) * 1440 + sinceMidnight;
      const inRanges = (point, openedOn) =>
        !venue.closedDates.includes(openedOn) &&
        weekRanges(venue.hours).some(([start, end]) => start <= point && point < end);
      expect(inRanges(minute, date) || inRanges(minute + 10_080, addDays(date, -1))).toBe(open);

      const { closesAt, opensAt } = openStatus(venue, now);
      const change = closesAt ?? opensAt;
      if (!change) return;
      expect(isOpenAt(venue, before(change, MINUTE))).toBe(open);
      expect(isOpenAt(venue, change)).toBe(!open);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
