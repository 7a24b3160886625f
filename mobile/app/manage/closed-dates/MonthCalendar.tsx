import { isoWeekday } from '@samobranka/core/rules/hours';
import { addDays } from '@samobranka/core/rules/time';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Row, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { WEEKDAYS } from '../hours/day-hours';
import { DayToggle, WEEK_COLUMN } from '../hours/DayToggle';

const MONTHS_AHEAD = 12;

interface MonthCalendarProps {
  today: string;
  marked: string[];
  onToggle: (date: string) => void;
}

export function MonthCalendar({ today, marked, onToggle }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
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
          <Text key={day} variant="caption" align="center" aria-hidden style={WEEK_COLUMN}>
            {t(`manage.hours.short.day${day}`)}
          </Text>
        ))}
        {WEEKDAYS.slice(1, isoWeekday(first)).map((blank) => (
          <View key={blank} style={WEEK_COLUMN} />
        ))}
        {dates.map((date, index) => (
          <DayToggle
            key={date}
            text={String(index + 1)}
            label={format.date(date)}
            checked={marked.includes(date)}
            tinted={date === today}
            disabled={date < today}
            onPress={() => onToggle(date)}
          />
        ))}
      </Row>
    </Card>
  );
}
