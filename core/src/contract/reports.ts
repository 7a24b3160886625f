import { z } from 'zod';
import { DAY } from '../rules/time';
import { calendarDate, id } from './common';
import { defineRoutes } from './route';

const MAX_CHARTED_DAYS = 366;

/** Both days are part of it, by the venue's calendar. */
export const period = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before `from`' });
export type Period = z.output<typeof period>;

export function canChart({ from, to }: Period): boolean {
  return Date.parse(to) - Date.parse(from) < MAX_CHARTED_DAYS * DAY;
}

// Any sum can be below zero, on a day that refunds more than it takes.
const dayTakings = z.object({
  /** For food and drink: by card in the app, in cash and on the terminal. */
  takings: z.int(),
  tips: z.int(),
});
export type DayTakings = z.output<typeof dayTakings>;

const takings = dayTakings.extend({
  /** For food and drink in the app, less refunds. */
  card: z.int(),
  cash: z.int(),
  terminal: z.int(),
  /** Tips included. Already taken off `card` and `tips`. */
  refunded: z.int(),
  /** What the operator owes the venue: `card + tips`. */
  payout: z.int(),
  pointsGiven: z.int(),
  pointsSpent: z.int(),
  days: z.array(dayTakings.extend({ date: calendarDate })),
  /** The largest first. Tips that were for nobody in particular have no id or name. */
  tipsByStaff: z.array(z.object({ id: id.nullable(), name: z.string().nullable(), tips: z.int() })),
});
export type Takings = z.output<typeof takings>;

export function statementFileName({ from, to }: Period): string {
  return `samobranka-${from}-${to}.csv`;
}

/** Without it Excel reads a CSV in the system's code page, not in UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

export const reportRoutes = defineRoutes('reports', {
  today: {
    method: 'GET',
    path: '/staff/takings/today',
    summary: "The venue's takings and tips since its midnight",
    access: 'staff',
    reply: dayTakings,
  },
  takings: {
    method: 'GET',
    path: '/staff/takings',
    summary: 'Takings by day, tips by staff member and points, for up to 366 days',
    access: 'manager',
    query: period.refine(canChart, { path: ['to'], error: 'At most 366 days' }),
    reply: takings,
  },
  statement: {
    method: 'GET',
    path: '/staff/statement',
    summary: 'Every payment, refund and cash entry of a period, as CSV for Russian Excel',
    access: 'manager',
    query: period,
  },
});
