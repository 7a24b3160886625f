import { openingHours, type OpeningInterval } from '@samobranka/core/contract/hours';
import { BREAK, CLOSED, DAY_LETTERS, HOLIDAYS, toNotation } from './hours-notation';

/** Minutes from the midnight that starts the day. A night ends past 1,440. */
type Span = [from: number, to: number];

const DAY = 24 * 60;
const MAX_LENGTH = 600;

const list = (item: string): string => `(?:${item})(?:,(?:${item}))*`;
const TIME = '(?:24(?::00)?|(?:2[0-3]|[01]?\\d)(?::[0-5]\\d)?)(?!\\d)';
const SPANS = list(`${TIME}-${TIME}`);
const DAYS = list(`[${DAY_LETTERS}](?:-[${DAY_LETTERS}])?|${HOLIDAYS}`);
const RULE = new RegExp(
  `(?<joint>[,;]*)(?:(?<days>${DAYS}),?)?(?:${CLOSED}|(?<open>${SPANS})(?:,?${BREAK}(?<breaks>${SPANS}))?)`,
  'gy',
);
const DAYS_LAST = new RegExp(`^(?:${SPANS},?${DAYS}[,;]*)+$`);
const STARTS_WITH_DAYS_LAST = new RegExp(`^${SPANS}${DAYS}`);
const SPANS_THEN_DAYS = new RegExp(`(${SPANS}),?(${DAYS})`, 'g');

function daysOf(selector: string): number[] {
  return selector.split(',').flatMap((range) => {
    if (range === HOLIDAYS) return [];
    const [first = 0, last = first] = range.split('-').map((day) => DAY_LETTERS.indexOf(day));
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  });
}

function minutesOf(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function spansOf(spans?: string): Span[] {
  return (spans?.split(',') ?? []).map((span) => {
    const [from = 0, to = 0] = span.split('-').map(minutesOf);
    return [from, to > from ? to : to + DAY];
  });
}

function without(spans: Span[], [start, end]: Span): Span[] {
  return spans
    .flatMap(([from, to]): Span[] => [
      [from, Math.min(to, start)],
      [Math.max(from, end), to],
    ])
    .filter(([from, to]) => from < to);
}

function merged(spans: Span[]): Span[] {
  const result: Span[] = [];
  for (const [from, to] of [...spans].sort(([a], [b]) => a - b)) {
    const last = result.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else result.push([from, to]);
  }
  return result;
}

function overlap(some: Span[], others: Span[]): boolean {
  return some.some(([from, to]) => others.some(([start, end]) => from < end && start < to));
}

function readWeek(hours: string): Span[][] | null {
  let notation = toNotation(hours).replace(/[,;]+$/, '');
  if (DAYS_LAST.test(notation)) notation = notation.replace(SPANS_THEN_DAYS, '$2$1');
  if (STARTS_WITH_DAYS_LAST.test(notation) || notation.replace(RULE, '') !== '') return null;

  const byPerson = /[а-я]/i.test(hours);
  const week = Array.from(DAY_LETTERS, (): Span[] => []);
  for (const { groups: { joint, days, open, breaks } = {}, index } of notation.matchAll(RULE)) {
    // In `11:00-15:00; 17:00-23:00` a map drops the first half, and a person means both.
    if (!days && index > 0) return null;
    const spans = spansOf(breaks).reduce(without, spansOf(open));
    for (const day of daysOf(days ?? 'A-G')) {
      const earlier = week[day] ?? [];
      // On a map a comma adds hours. A person also uses it for an exception: `10–22, вс 11–20`.
      const replaces = joint !== ',' || !open || (byPerson && overlap(earlier, spans));
      week[day] = merged(replaces ? spans : [...earlier, ...spans]);
    }
  }
  return week;
}

/** Maps often cut a night at midnight, as in `00:00-02:00,12:00-24:00`. Guests read it whole. */
function joinNights(week: Span[][]): void {
  for (const [day, spans] of week.entries()) {
    const nextDay = week[(day + 1) % 7] ?? [];
    const [evening, morning] = [spans.at(-1), nextDay[0]];
    if (evening?.[1] === DAY && morning?.[0] === 0 && morning[1] < evening[0]) {
      evening[1] += morning[1];
      nextDay.shift();
    }
  }
}

function clockTime(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Null unless all of the text is understood: `11:00+` and `10:00-sunset` have no closing time. */
export function parseHours(hours: string): OpeningInterval[] | null {
  const week = hours.length <= MAX_LENGTH ? readWeek(hours) : null;
  if (!week || week.flat().some(([from, to]) => from >= DAY || to - from > DAY)) return null;
  joinNights(week);
  const intervals = week.flatMap((spans, index) =>
    spans.map(([from, to]) => ({ day: index + 1, open: clockTime(from), close: clockTime(to) })),
  );
  return intervals.length > 0 && openingHours.safeParse(intervals).success ? intervals : null;
}
