import type { OpeningHours, OpeningInterval } from '@samobranka/core/contract/hours';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Sheet, Text } from '../../../src/components';
import {
  intervalsOf,
  isAllDay,
  timesOn,
  WEEKDAYS,
  withTimes,
  type DayTimes,
  type Weekday,
} from './day-hours';
import { DayForm } from './DayForm';

interface WeekEditorProps {
  value: OpeningHours;
  onChange: (hours: OpeningInterval[]) => void;
}

export function WeekEditor({ value, onChange }: WeekEditorProps): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<Weekday | null>(null);

  function describeDay(times: DayTimes): string {
    if (times.length === 0) return t(value ? 'manage.hours.dayOff' : 'manage.hours.unknown');
    return isAllDay(times) ? t('manage.hours.allDay') : `${times[0]}–${times.at(-1)}`;
  }

  function describeBreaks(times: DayTimes): string | null {
    const breaks = intervalsOf(times.slice(1, -1)).map(({ open, close }) => `${open}–${close}`);
    return breaks.length > 0 ? t('manage.hours.breakAt', { times: breaks.join(', ') }) : null;
  }

  return (
    <>
      <Text tone="quiet">{t('manage.hours.text')}</Text>
      <RowGroup gap="xs">
        {WEEKDAYS.map((day) => (
          <ListRow
            key={day}
            title={t(`manage.hours.weekdays.day${day}`)}
            subtitle={describeBreaks(timesOn(value, day))}
            value={describeDay(timesOn(value, day))}
            onPress={() => setEdited(day)}
          />
        ))}
      </RowGroup>
      {edited && (
        <Sheet open title={t(`manage.hours.weekdays.day${edited}`)} onClose={() => setEdited(null)}>
          <DayForm
            day={edited}
            hours={value}
            onDone={(days, times) => {
              onChange(withTimes(value, days, times));
              setEdited(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
