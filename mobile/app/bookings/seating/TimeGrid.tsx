import { venueTime } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { DayPartGrid } from './DayPartGrid';
import type { SeatingChoice } from './useSeatingChoice';

interface TimeGridProps {
  choice: SeatingChoice;
  /** The slots on offer, when they are fewer than the hours allow. */
  offered?: string[];
}

function NoSlotsNotice({ choice }: { choice: SeatingChoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nextDate = choice.openDates.find((date) => date > choice.date);
  const action = nextDate
    ? {
        label: t('bookings.form.showDate', { date: format.date(nextDate) }),
        onPress: () => choice.pickDate(nextDate),
      }
    : undefined;
  return <Notice icon="calendar" text={t('bookings.form.noSlots')} action={action} />;
}

export function TimeGrid({ choice, offered = choice.times }: TimeGridProps): ReactElement {
  if (offered.length === 0) return <NoSlotsNotice choice={choice} />;

  const times = offered.map((startAt) => venueTime(startAt, choice.utcOffsetMinutes));
  return (
    <DayPartGrid times={times} value={choice.time} onChange={(time) => choice.pick({ time })} />
  );
}
