import { isoWeekday } from '@samobranka/core/rules/hours';
import { addDays } from '@samobranka/core/rules/time';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Row, Tap, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { makeStyles } from '../../../src/theme';
import { WEEKDAYS } from '../hours/day-hours';

const MONTHS_AHEAD = 12;

interface MonthCalendarProps {
  today: string;
  marked: string[];
  onToggle: (date: string) => void;
}

export function MonthCalendar({ today, marked, onToggle }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [ahead, setAhead] = useState(0);
  const month = dayjs(today).startOf('month').add(ahead, 'month');
  const first = month.format('YYYY-MM-DD');
  const dates = Array.from({ length: month.daysInMonth() }, (_, days) => addDays(first, days));

  return (
    <Card gap="xs" padding="xs">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('manage.closedDates.earlier')}
          disabled={ahead === 0}
          onPress={() => setAhead(ahead - 1)}
        />
        <Text variant="subheading" align="center" aria-live="polite" grow>
          {`${format.month(first)} ${month.year()}`}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('manage.closedDates.later')}
          disabled={ahead === MONTHS_AHEAD}
          onPress={() => setAhead(ahead + 1)}
        />
      </Row>
      <Row wrap gap="none">
        {WEEKDAYS.map((day) => (
          <Text key={day} variant="caption" align="center" aria-hidden style={styles.column}>
            {t(`manage.hours.short.day${day}`)}
          </Text>
        ))}
        {WEEKDAYS.slice(1, isoWeekday(first)).map((blank) => (
          <View key={blank} style={styles.column} />
        ))}
        {dates.map((date) => {
          const isMarked = marked.includes(date);
          return (
            <Tap
              key={date}
              role="checkbox"
              aria-checked={isMarked}
              aria-label={format.date(date)}
              disabled={date < today}
              haptic
              onPress={() => onToggle(date)}
              style={[styles.column, styles.cell]}
            >
              <View style={[styles.day, date === today && styles.today, isMarked && styles.marked]}>
                <Text variant="label" tone={isMarked ? 'onSelected' : 'text'} tabular>
                  {Number(date.slice(-2))}
                </Text>
              </View>
            </Tap>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  column: { width: '14.28%' },
  cell: { minHeight: size.touch + space.xs, padding: space.xxs },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  today: { backgroundColor: colors.primaryTint },
  marked: { backgroundColor: colors.selected },
}));
