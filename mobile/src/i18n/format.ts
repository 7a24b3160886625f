import type { Language } from '@samobranka/core/contract/common';
import {
  addDays,
  DAY,
  HOUR,
  MINUTE,
  venueDate,
  venueTime,
  type Moment,
} from '@samobranka/core/rules/time';
import dayjs from 'dayjs';
import 'dayjs/locale/ru';
import { i18n } from '.';

/** A `date` is `YYYY-MM-DD`. An `offset` is a venue's, in minutes; without one, the phone's. */
export interface Format {
  /** «19:00» */
  time(moment: Moment, offset?: number): string;
  /** «Сегодня», «Завтра», «Вчера» or «9 марта» */
  day(moment: Moment, offset?: number): string;
  /** «Сегодня, 19:00» */
  dayTime(moment: Moment, offset?: number): string;
  /** «9 марта», with the year unless it is this one */
  date(date: string): string;
  /** «6–12 марта», «28 февраля – 12 марта» */
  period(from: string, to: string): string;
  /** «Пт» */
  weekday(date: string): string;
  /** «Март» */
  month(date: string): string;
  /** «12 минут назад», and after a day «Вчера, 19:00» */
  ago(moment: Moment, offset?: number): string;
  /** Says that times are the venue's. Null when the phone's clock shows the same. */
  zoneNote(offset: number): string | null;
  /** «350 м», «1,2 км» */
  distance(metres: number): string;
  /** «4,8» */
  rating(stars: number): string;
  /** «7,5%» */
  percent(percent: number): string;
}

const capitalise = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export function createFormat(language: Language, now: Date): Format {
  const t = i18n.getFixedT(language);
  const phoneOffset = -now.getTimezoneOffset();
  const spell = (date: string, pattern: string): string =>
    dayjs(date).locale(language).format(pattern);
  const decimal = (digits: string | number): string =>
    String(digits).replace('.', t('common.format.decimalMark'));

  const format: Format = {
    time: (moment, offset = phoneOffset) => venueTime(moment, offset),
    day(moment, offset = phoneOffset) {
      const date = venueDate(moment, offset);
      const today = venueDate(now, offset);
      if (date === today) return t('common.today');
      if (date === addDays(today, 1)) return t('common.tomorrow');
      if (date === addDays(today, -1)) return t('common.yesterday');
      return format.date(date);
    },
    dayTime: (moment, offset) => `${format.day(moment, offset)}, ${format.time(moment, offset)}`,
    date: (date) => spell(date, dayjs(date).isSame(now, 'year') ? 'D MMMM' : 'D MMMM YYYY'),
    period(from, to) {
      if (from === to) return format.date(to);
      const start = dayjs(from).isSame(to, 'month')
        ? `${spell(from, 'D')}–`
        : `${format.date(from)} – `;
      return start + format.date(to);
    },
    weekday: (date) => capitalise(spell(date, t('common.format.weekday'))),
    month: (date) => capitalise(spell(date, 'MMMM')),
    ago(moment, offset) {
      const passed = now.getTime() - new Date(moment).getTime();
      if (passed < MINUTE) return t('common.justNow');
      if (passed < HOUR) return t('common.minutesAgo', { count: Math.floor(passed / MINUTE) });
      if (passed < DAY) return t('common.hoursAgo', { count: Math.floor(passed / HOUR) });
      return format.dayTime(moment, offset);
    },
    zoneNote: (offset) =>
      offset === phoneOffset ? null : t('common.venueTime', { hours: decimal(offset / 60) }),
    distance(metres) {
      const rounded = Math.max(Math.round(metres / 10) * 10, 10);
      if (rounded < 1000) return t('common.metres', { value: rounded });
      const kilometres = Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0));
      return t('common.kilometres', { value: decimal(kilometres) });
    },
    rating: (stars) => decimal(stars.toFixed(1)),
    percent: (percent) => `${decimal(percent)}%`,
  };
  return format;
}
