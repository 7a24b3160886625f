import type { Seating } from '@samobranka/core/contract/bookings';
import { cancelDeadline } from '@samobranka/core/rules/bookings';
import { venueDate } from '@samobranka/core/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';

interface SeatingWords {
  /** «19:00 · 4 гостя» */
  short(seating: Seating): string;
  /** «Сегодня, 19:00 · 4 гостя» */
  long(seating: Seating): string;
  /** «Отменить можно до 18:00» */
  cancelUntil(startAt: string): string;
}

export function useSeatingWords(utcOffsetMinutes: number): SeatingWords {
  const { t } = useTranslation();
  const format = useFormat();
  const today = venueDate(useNow(), utcOffsetMinutes);
  const short: SeatingWords['short'] = ({ startAt, partySize }) =>
    `${format.time(startAt, utcOffsetMinutes)} · ${t('bookings.guests', { count: partySize })}`;

  return {
    short,
    long: (seating) => `${format.day(seating.startAt, utcOffsetMinutes)}, ${short(seating)}`,
    cancelUntil(startAt) {
      const time = format.time(cancelDeadline(startAt), utcOffsetMinutes);
      const date = venueDate(cancelDeadline(startAt), utcOffsetMinutes);
      return date === today
        ? t('bookings.form.cancelUntil', { time })
        : t('bookings.form.cancelUntilDate', { time, date: format.date(date) });
    },
  };
}
