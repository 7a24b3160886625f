import type { Seating } from '@samobranka/core/contract/bookings';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChoiceStrip, MainAction, Sheet } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { DayAndParty } from '../seating/DayAndParty';
import { useSeatingChoice } from '../seating/useSeatingChoice';
import { useSeatingWords } from '../seating/useSeatingWords';

/** The hours at which people look for a table. */
const DINING_HOURS = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: '08:00', close: '00:00' }));

interface TableFilterProps {
  value: Seating | null;
  onChange: (wanted: Seating | null) => void;
  /** The city's. */
  utcOffsetMinutes: number;
}

function TableFilter({ value, onChange, utcOffsetMinutes }: TableFilterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useSeatingWords(utcOffsetMinutes);
  const schedule = useMemo(
    () => ({ hours: DINING_HOURS, closedDates: [], utcOffsetMinutes }),
    [utcOffsetMinutes],
  );
  const choice = useSeatingChoice(schedule, value ?? undefined);
  const { seating } = choice;
  const times = choice.times.map((startAt) => format.time(startAt, utcOffsetMinutes));

  return (
    <>
      <DayAndParty choice={choice} />
      <ChoiceStrip
        key={choice.date}
        label={t('bookings.form.chooseTime')}
        options={times.map((time) => ({ value: time, label: time }))}
        value={choice.time}
        onChange={(time) => choice.pick({ time })}
      />
      <MainAction
        label={
          seating
            ? t('bookings.filter.showFor', { seating: words.short(seating) })
            : t('bookings.filter.show')
        }
        blockedBy={!seating && t('bookings.form.chooseTime')}
        onPress={() => onChange(seating)}
      />
      {value && (
        <Button variant="plain" label={t('bookings.filter.reset')} onPress={() => onChange(null)} />
      )}
    </>
  );
}

/** Discover's filter "a table for so many at this time". */
export function TableFilterChip(props: TableFilterProps): ReactElement {
  const { t } = useTranslation();
  const words = useSeatingWords(props.utcOffsetMinutes);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={props.value ? words.long(props.value) : t('bookings.filter.chip')}
        selected={props.value !== null}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('bookings.filter.title')}>
        <TableFilter
          {...props}
          onChange={(wanted) => {
            setOpen(false);
            props.onChange(wanted);
          }}
        />
      </Sheet>
    </>
  );
}
