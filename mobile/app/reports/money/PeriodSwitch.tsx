import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillSwitch, Sheet } from '../../../src/components';
import { PeriodCalendar } from './PeriodCalendar';
import { USUAL_SPANS, type PeriodChoice } from './usePeriod';

const OTHER = 0;

export function PeriodSwitch({ today, span, choose }: PeriodChoice): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PillSwitch
        label={t('reports.period')}
        options={[...USUAL_SPANS, OTHER].map((value) => ({
          value,
          label: value === OTHER ? t('reports.period') : t('reports.days', { count: value }),
        }))}
        value={typeof span === 'number' ? span : OTHER}
        onChange={(value) => (value === OTHER ? setPicking(true) : choose(value))}
      />
      <Sheet open={picking} onClose={() => setPicking(false)} title={t('reports.period')}>
        <PeriodCalendar
          today={today}
          onChoose={(period) => {
            choose(period);
            setPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
