import type { Moment } from '@samobranka/core/rules/time';
import type { Clock } from '@samobranka/server/context';

/** Friday 12 March 2027, 15:00 in Moscow. */
export const FRIDAY_AFTERNOON = '2027-03-12T12:00:00.000Z';

/** Stands still until it is moved. */
export class TestClock implements Clock {
  private time = Date.parse(FRIDAY_AFTERNOON);

  now(): Date {
    return new Date(this.time);
  }

  set(moment: Moment): void {
    this.time = new Date(moment).getTime();
  }

  advance(milliseconds: number): void {
    this.time += milliseconds;
  }
}
