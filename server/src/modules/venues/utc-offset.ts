import { HOUR } from '@samobranka/core/rules/time';
import { IANAZone } from 'luxon';

const latest = new Map<string, { hour: number; minutes: number }>();

/** Remembered for the hour, since asking the time zone database costs more than a list's row. */
export function utcOffsetOf(timeZone: string, at: Date): number {
  const hour = Math.floor(at.getTime() / HOUR);
  const known = latest.get(timeZone);
  if (known?.hour === hour) return known.minutes;
  const minutes = IANAZone.create(timeZone).offset(at.getTime());
  latest.set(timeZone, { hour, minutes });
  return minutes;
}
