import { addDays } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceStrip, DayStrip, Switch } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';

const DAYS_OFFERED = 330;
const USUAL_DAYS = 7;

const monthOf = (date: string): string => date.slice(0, 7);

interface EndDateProps {
  today: string;
  value: string | null | undefined;
  onChange: (date: string | null) => void;
}

export function EndDate({ today, value, onChange }: EndDateProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = Array.from({ length: DAYS_OFFERED }, (_, days) => addDays(today, days));
  const monthEnds = dates.filter((date) => monthOf(date) !== monthOf(addDays(date, 1)));

  return (
    <>
      <Card>
        <Switch
          label={t('posts.editor.limited')}
          hint={
            value
              ? t('posts.editor.through', { date: format.date(value) })
              : t('posts.editor.unlimited')
          }
          value={Boolean(value)}
          onChange={(limited) => onChange(limited ? addDays(today, USUAL_DAYS) : null)}
        />
      </Card>
      {value && (
        <>
          <ChoiceStrip
            label={t('posts.editor.month')}
            options={monthEnds.map((date) => ({ value: date, label: format.month(date) }))}
            value={monthEnds.find((date) => monthOf(date) === monthOf(value))}
            onChange={onChange}
          />
          <DayStrip
            key={monthOf(value)}
            dates={dates.filter((date) => monthOf(date) === monthOf(value))}
            value={value}
            onChange={onChange}
          />
        </>
      )}
    </>
  );
}
