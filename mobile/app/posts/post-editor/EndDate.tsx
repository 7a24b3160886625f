import { addDays } from '@samobranka/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, MonthCalendar, RowGroup, Sheet, Switch } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';

const DEFAULT_DURATION_DAYS = 7;
const MAX_DURATION_DAYS = 365;

interface EndDateProps {
  today: string;
  value: string | null | undefined;
  onChange: (date: string | null) => void;
}

export function EndDate({ today, value, onChange }: EndDateProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const title = t('posts.editor.lastDay');

  function selectDate(date: string): void {
    setCalendarOpen(false);
    onChange(date);
  }

  return (
    <>
      <RowGroup>
        <Switch
          label={t('posts.editor.limited')}
          hint={t(value ? 'posts.editor.limitedHint' : 'posts.editor.unlimitedHint')}
          value={Boolean(value)}
          onChange={(limited) => onChange(limited ? addDays(today, DEFAULT_DURATION_DAYS) : null)}
        />
        {value && (
          <ListRow
            icon="calendar"
            title={title}
            value={format.date(value)}
            onPress={() => setCalendarOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet open={calendarOpen} onClose={() => setCalendarOpen(false)} title={title}>
        <MonthCalendar
          today={today}
          initialDate={value && value > today ? value : today}
          min={today}
          max={addDays(today, MAX_DURATION_DAYS)}
          isChosen={(date) => date === value}
          onPress={selectDate}
        />
      </Sheet>
    </>
  );
}
