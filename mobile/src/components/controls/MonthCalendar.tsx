import { isoWeekday } from '@samobranka/core/rules/hours';
import { addDays } from '@samobranka/core/rules/time';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { DayToggle, WEEK_COLUMN } from './DayToggle';
import { IconButton } from './IconButton';

const WEEK = 7;
// Every month is as tall as the longest, so that the arrows stay under the finger in a sheet.
const CELLS = 6 * WEEK;

interface MonthCalendarProps {
  today: string;
  /** Its month is shown first. Defaults to `today`. */
  initialDate?: string;
  /** The first and the last date that can be pressed. */
  min?: string;
  max: string;
  isChosen: (date: string) => boolean;
  onPress: (date: string) => void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { today, initialDate = today, min = '', max, isChosen, onPress } = props;
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const format = useFormat();
  const [month, setMonth] = useState(() => dayjs(initialDate).startOf('month'));
  const first = month.format('YYYY-MM-DD');
  const monday = addDays(first, 1 - isoWeekday(first));
  const dates = Array.from({ length: CELLS }, (_, cell) => addDays(monday, cell));
  const blank = { ...WEEK_COLUMN, height: size.touch + 2 * space.xxs };

  return (
    <Card gap="xs" padding="xs">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('common.earlierMonth')}
          disabled={first <= min}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Text variant="subheading" align="center" aria-live="polite" grow>
          {`${format.month(first)} ${month.year()}`}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.laterMonth')}
          disabled={month.isSame(max, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <Row wrap gap="none">
        {dates.slice(0, WEEK).map((date) => (
          <Text key={date} variant="caption" align="center" aria-hidden style={WEEK_COLUMN}>
            {format.weekday(date)}
          </Text>
        ))}
        {dates.map((date) =>
          month.isSame(date, 'month') ? (
            <DayToggle
              key={date}
              text={dayjs(date).format('D')}
              label={format.date(date)}
              checked={isChosen(date)}
              tinted={date === today}
              disabled={date < min || date > max}
              onPress={() => onPress(date)}
            />
          ) : (
            <View key={date} style={blank} />
          ),
        )}
      </Row>
    </Card>
  );
}
