import type { Period } from '@samobranka/core/contract/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MainAction, MonthCalendar } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';

interface PeriodCalendarProps {
  today: string;
  onChoose: (period: Period) => void;
}

/** The first tap picks one day, and the second stretches it into a period. */
function stretched(period: Period | null, date: string): Period {
  if (!period || period.from !== period.to) return { from: date, to: date };
  return date < period.from ? { from: date, to: period.to } : { from: period.from, to: date };
}

export function PeriodCalendar({ today, onChoose }: PeriodCalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [period, setPeriod] = useState<Period | null>(null);

  return (
    <>
      <MonthCalendar
        today={today}
        max={today}
        isChosen={(date) => period !== null && period.from <= date && date <= period.to}
        onPress={(date) => setPeriod(stretched(period, date))}
      />
      <MainAction
        label={
          period
            ? t('reports.showPeriod', { period: format.period(period.from, period.to) })
            : t('reports.show')
        }
        // A constant note keeps the sheet's height, so the calendar does not move between taps.
        note={t('reports.pickDays')}
        disabled={!period}
        onPress={() => period && onChoose(period)}
      />
    </>
  );
}
