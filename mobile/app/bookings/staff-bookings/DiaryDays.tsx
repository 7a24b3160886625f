import type { Diary } from '@samobranka/core/contract/bookings';
import { bookingDates, DIARY_DAYS_BACK } from '@samobranka/core/rules/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip, Notice, SectionTitle, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';

interface DiaryDaysProps {
  diary: Diary | undefined;
  today: string;
  value: string;
  onChange: (date: string) => void;
}

/** The strip of days with the guests expected on each. */
export function DiaryDays({ diary, today, value, onChange }: DiaryDaysProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const days = new Map(diary?.days.map((day) => [day.date, day]));
  const chosen = days.get(value);
  const formatGuests = (count: number): string => t('bookings.guests', { count });
  const zoneNote = diary && format.zoneNote(diary.utcOffsetMinutes);

  return (
    <>
      <SectionTitle
        title={value === today ? t('common.today') : format.date(value)}
        trailing={
          chosen && (
            <Text variant="caption">
              {`${t('bookings.staff.bookings', { count: chosen.bookings })} · ${formatGuests(chosen.guests)}`}
            </Text>
          )
        }
      />
      <DayStrip
        dates={bookingDates(today, DIARY_DAYS_BACK)}
        value={value}
        onChange={onChange}
        noteOf={(date) => {
          if (!diary) return null;
          const count = days.get(date)?.guests ?? 0;
          return { text: count > 0 ? formatGuests(count) : '—', label: formatGuests(count) };
        }}
      />
      {zoneNote && <Notice tone="neutral" icon="globe" text={zoneNote} />}
    </>
  );
}
