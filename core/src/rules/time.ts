export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Moment = Date | string;

export function after(moment: Moment, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}

export function before(moment: Moment, milliseconds: number): Date {
  return after(moment, -milliseconds);
}

// Time zone data is unreliable on phones, so venue time comes from the offset that the server sends.

/** `YYYY-MM-DD` on the venue's wall calendar. */
export function venueDate(moment: Moment, utcOffsetMinutes: number): string {
  return after(moment, utcOffsetMinutes * MINUTE)
    .toISOString()
    .slice(0, 10);
}

/** `HH:MM` on the venue's wall clock. */
export function venueTime(moment: Moment, utcOffsetMinutes: number): string {
  return after(moment, utcOffsetMinutes * MINUTE)
    .toISOString()
    .slice(11, 16);
}

export function startOfVenueDay(date: string, utcOffsetMinutes: number): Date {
  return before(`${date}T00:00:00Z`, utcOffsetMinutes * MINUTE);
}

export function addDays(date: string, days: number): string {
  return venueDate(after(`${date}T00:00:00Z`, days * DAY), 0);
}
