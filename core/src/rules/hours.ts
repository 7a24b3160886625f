import type { OpeningHours, OpeningInterval } from '../contract/hours';
import { addDays, DAY, MINUTE, startOfVenueDay, venueDate, type Moment } from './time';

const DAY_MINUTES = DAY / MINUTE;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** A closed date cancels the intervals that open on it, nights included, and no others. */
export interface Schedule {
  hours: OpeningHours;
  closedDates: readonly string[];
  utcOffsetMinutes: number;
}

/** `closesAt` is null round the clock, and `opensAt` when the hours name no interval. */
export type OpenStatus =
  | { state: 'unknown' }
  | { state: 'open'; closesAt: Date | null }
  | { state: 'closed'; opensAt: Date | null };

/** The end is not part of it. */
type Range = [start: number, end: number];

export function isoWeekday(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay() || 7;
}

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** In minutes from the midnight before it opens. */
function rangeOf({ open, close }: OpeningInterval): Range {
  const [start, end] = [minuteOfDay(open), minuteOfDay(close)];
  return [start, end > start ? end : end + DAY_MINUTES];
}

/** The intervals that open on a date, as timestamps, earliest first. */
function shiftsOn({ hours, closedDates, utcOffsetMinutes }: Schedule, date: string): Range[] {
  if (!hours || closedDates.includes(date)) return [];
  const midnight = startOfVenueDay(date, utcOffsetMinutes).getTime();
  const weekday = isoWeekday(date);
  return hours
    .filter(({ day }) => day === weekday)
    .map(rangeOf)
    .sort(([a], [b]) => a - b)
    .map(([start, end]) => [midnight + start * MINUTE, midnight + end * MINUTE]);
}

function shiftsTouching(schedule: Schedule, date: string): Range[] {
  return [...shiftsOn(schedule, addDays(date, -1)), ...shiftsOn(schedule, date)];
}

function covers(ranges: Range[], point: number): boolean {
  return ranges.some(([start, end]) => start <= point && point < end);
}

/** False when the hours are unknown; `openStatus` tells that apart from closed. */
export function isOpenAt(schedule: Schedule, moment: Moment): boolean {
  const date = venueDate(moment, schedule.utcOffsetMinutes);
  return covers(shiftsTouching(schedule, date), new Date(moment).getTime());
}

function nextClosing(schedule: Schedule, now: Date): Date | null {
  const today = venueDate(now, schedule.utcOffsetMinutes);
  let openUntil = now.getTime();
  for (let days = -1; days <= 7; days++) {
    for (const [start, end] of shiftsOn(schedule, addDays(today, days))) {
      if (start > openUntil) return new Date(openUntil);
      openUntil = Math.max(openUntil, end);
    }
  }
  return openUntil > now.getTime() + 7 * DAY ? null : new Date(openUntil);
}

function nextOpening(schedule: Schedule, now: Date): Date | null {
  const today = venueDate(now, schedule.utcOffsetMinutes);
  // Each closed date can put the opening off by a week at most.
  const horizon = 7 * (schedule.closedDates.length + 1);
  for (let days = 0; days <= horizon; days++) {
    const shift = shiftsOn(schedule, addDays(today, days)).find(([start]) => start > now.getTime());
    if (shift) return new Date(shift[0]);
  }
  return null;
}

export function openStatus(schedule: Schedule, moment: Moment): OpenStatus {
  if (!schedule.hours) return { state: 'unknown' };
  const now = new Date(moment);
  return isOpenAt(schedule, now)
    ? { state: 'open', closesAt: nextClosing(schedule, now) }
    : { state: 'closed', opensAt: nextOpening(schedule, now) };
}

/** The moments of a calendar date, a step apart from midnight, at which the venue is open. */
export function openTimesOn(schedule: Schedule, date: string, stepMinutes: number): Date[] {
  const midnight = startOfVenueDay(date, schedule.utcOffsetMinutes).getTime();
  const shifts = shiftsTouching(schedule, date);
  const times: Date[] = [];
  for (let time = midnight; time < midnight + DAY; time += stepMinutes * MINUTE) {
    if (covers(shifts, time)) times.push(new Date(time));
  }
  return times;
}

/**
 * The hours as minutes from Monday 00:00, for a database to search. What runs past midnight is put
 * a week later, because it is closed by the date before. Ranges may overlap.
 */
export function weekRanges(hours: OpeningHours): Range[] {
  return (hours ?? []).flatMap((interval): Range[] => {
    const [start, end] = rangeOf(interval);
    const midnight = (interval.day - 1) * DAY_MINUTES;
    const sameDay: Range = [midnight + start, midnight + Math.min(end, DAY_MINUTES)];
    const night = WEEK_MINUTES + (interval.day % 7) * DAY_MINUTES;
    return end > DAY_MINUTES ? [sameDay, [night, night + end - DAY_MINUTES]] : [sameDay];
  });
}
