import { isoWeekday, type Schedule } from '@samobranka/core/rules/hours';
import { addDays, venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Row, Sheet, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';

const DAYS_SHOWN = 7;

function Day({
  schedule,
  date,
  isToday,
}: {
  schedule: Schedule;
  date: string;
  isToday: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const intervals = (schedule.hours ?? [])
    .filter(({ day }) => day === isoWeekday(date) && !schedule.closedDates.includes(date))
    .map(({ open, close }) =>
      open === '00:00' && close === open ? t('discovery.hours.always') : `${open}–${close}`,
    )
    .sort();
  const variant = isToday ? 'strong' : 'body';
  return (
    <Row align="flex-start" accessible>
      <Text variant={variant} grow>
        {isToday ? t('common.today') : `${format.weekday(date)}, ${format.date(date)}`}
      </Text>
      <Text variant={variant} tone={intervals.length > 0 ? 'text' : 'quiet'} align="right">
        {intervals.join('\n') || t('discovery.hours.dayOff')}
      </Text>
    </Row>
  );
}

interface HoursSheetProps {
  schedule: Schedule;
  open: boolean;
  onClose: () => void;
}

export function HoursSheet({ schedule, ...sheet }: HoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = venueDate(useNow(), schedule.utcOffsetMinutes);
  const week = Array.from({ length: DAYS_SHOWN }, (_, days) => addDays(today, days));
  const closedLater = schedule.closedDates
    .filter((date) => date >= addDays(today, DAYS_SHOWN))
    .sort();
  return (
    <Sheet
      {...sheet}
      title={t('discovery.hours.title')}
      subtitle={format.zoneNote(schedule.utcOffsetMinutes)}
    >
      <Card gap="m">
        {week.map((date) => (
          <Day key={date} schedule={schedule} date={date} isToday={date === today} />
        ))}
      </Card>
      {closedLater.length > 0 && (
        <Notice
          text={t('discovery.hours.closedOn', { dates: closedLater.map(format.date).join(', ') })}
        />
      )}
    </Sheet>
  );
}
