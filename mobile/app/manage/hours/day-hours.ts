import type { OpeningHours, OpeningInterval } from '@samobranka/core/contract/hours';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** A day as its times in order: opening, the start and end of each break, closing. */
export type DayTimes = string[];

export const ALL_DAY: DayTimes = ['00:00', '00:00'];
export const USUAL_DAY: DayTimes = ['10:00', '22:00'];

export function timesOn(hours: OpeningHours, day: number): DayTimes {
  return (hours ?? [])
    .filter((interval) => interval.day === day)
    .sort((a, b) => a.open.localeCompare(b.open))
    .flatMap(({ open, close }) => [open, close]);
}

export function intervalsOf(times: DayTimes): Omit<OpeningInterval, 'day'>[] {
  return times.flatMap((open, index) =>
    index % 2 ? [] : { open, close: times[index + 1] ?? open },
  );
}

export function withTimes(
  hours: OpeningHours,
  days: readonly number[],
  times: DayTimes,
): OpeningInterval[] {
  return WEEKDAYS.flatMap((day) =>
    intervalsOf(days.includes(day) ? times : timesOn(hours, day)).map((interval) => ({
      day,
      ...interval,
    })),
  );
}

export function isAllDay(times: DayTimes): boolean {
  return times.join() === ALL_DAY.join();
}

/** Puts the colon in as digits are typed, since a number pad has none: `930` shows as `09:30`. */
export function maskTime(typed: string): string {
  const digits = typed
    .replace(/^(\d[:.]|[3-9])/, '0$1')
    .replace(/\D/g, '')
    .slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, 2)}:${digits.slice(2)}` : digits;
}

/** `22` is 22:00, and `24:00` is midnight. Null when it is no time of day. */
export function readTime(masked: string): string | null {
  const [, hours, minutes = '00'] =
    /^([01]?\d|2[0-3]|24(?=$|:00))(?::([0-5]\d))?$/.exec(masked) ?? [];
  return hours ? `${String(Number(hours) % 24).padStart(2, '0')}:${minutes}` : null;
}

/** Only the closing time may fall on the next day, and no later than the day opened. */
export function isInOrder(times: DayTimes): boolean {
  return times.every((time, index) => {
    const closesNextDay = index === times.length - 1 && time <= (times[0] ?? '');
    return time > (times[index - 1] ?? '') || closesNextDay;
  });
}
