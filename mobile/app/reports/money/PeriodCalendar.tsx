import type { Period } from '@samobranka/core/contract/reports';
import { isoWeekday } from '@samobranka/core/rules/hours';
import { addDays } from '@samobranka/core/rules/time';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, MainAction, Row, Stack, Tap, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { makeStyles } from '../../../src/theme';

const WEEK = 7;
const CELLS = 6 * WEEK;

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
  const styles = useStyles();
  const [monthsBack, setMonthsBack] = useState(0);
  const [period, setPeriod] = useState<Period | null>(null);

  const month = dayjs(today).subtract(monthsBack, 'month');
  const first = month.format('YYYY-MM-01');
  const dates = Array.from({ length: CELLS }, (_, cell) =>
    addDays(first, cell + 1 - isoWeekday(first)),
  );

  return (
    <Stack>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('reports.earlierMonth')}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text variant="subheading" align="center" grow>
          {format.month(first)} {month.year()}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('reports.laterMonth')}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <Row gap="none" wrap>
        {dates.slice(0, WEEK).map((date) => (
          <Text key={date} variant="caption" align="center" style={styles.column}>
            {format.weekday(date)}
          </Text>
        ))}
        {dates.map((date) => {
          if (!month.isSame(date, 'month'))
            return <View key={date} style={[styles.column, styles.day]} />;
          const chosen = period !== null && period.from <= date && date <= period.to;
          return (
            <Tap
              key={date}
              haptic
              role="checkbox"
              aria-checked={chosen}
              aria-label={format.date(date)}
              disabled={date > today}
              onPress={() => setPeriod(stretched(period, date))}
              style={[
                styles.column,
                styles.day,
                chosen && styles.chosen,
                date === period?.from && styles.first,
                date === period?.to && styles.last,
              ]}
            >
              <Text variant="label" tone={chosen ? 'onSelected' : 'text'}>
                {dayjs(date).date()}
              </Text>
            </Tap>
          );
        })}
      </Row>
      <MainAction
        label={t('reports.show')}
        note={period && format.period(period.from, period.to)}
        blockedBy={!period && t('reports.pickDays')}
        onPress={() => period && onChoose(period)}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  column: { width: '14.28%' },
  day: { height: size.touch, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: colors.selected },
  first: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  last: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
}));
