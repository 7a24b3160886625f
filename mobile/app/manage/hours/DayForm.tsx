import type { OpeningHours } from '@samobranka/core/contract/hours';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceGrid, DayToggle, FieldError, Row, Text } from '../../../src/components';
import { toggled } from '../toggled';
import {
  ALL_DAY,
  isAllDay,
  isInOrder,
  readTime,
  timesOn,
  USUAL_DAY,
  WEEKDAYS,
  type DayTimes,
  type Weekday,
} from './day-hours';
import { TimeInputs } from './TimeInputs';

const KINDS = ['byHours', 'allDay', 'dayOff'] as const;
type DayKind = (typeof KINDS)[number];

interface DayFormProps {
  day: Weekday;
  hours: OpeningHours;
  onDone: (days: readonly Weekday[], times: DayTimes) => void;
}

function kindOf(times: DayTimes): DayKind {
  if (times.length === 0) return 'dayOff';
  return isAllDay(times) ? 'allDay' : 'byHours';
}

interface WeekdayPickerProps {
  /** The edited day, which cannot be deselected. */
  day: Weekday;
  days: readonly Weekday[];
  onChange: (days: Weekday[]) => void;
}

const WeekdayPicker = memo(function WeekdayPicker(props: WeekdayPickerProps): ReactElement {
  const { day, days, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <Text variant="strong">{t('manage.hours.sameOn')}</Text>
      <Row gap="none" role="group" aria-label={t('manage.hours.sameOn')}>
        {WEEKDAYS.map((other) => (
          <DayToggle
            key={other}
            tinted
            text={t(`manage.hours.short.day${other}`)}
            label={t(`manage.hours.weekdays.day${other}`)}
            checked={days.includes(other)}
            onPress={() => other !== day && onChange(toggled(days, other))}
          />
        ))}
      </Row>
    </>
  );
});

export function DayForm({ day, hours, onDone }: DayFormProps): ReactElement {
  const { t } = useTranslation();
  const present = hours ? timesOn(hours, day) : USUAL_DAY;
  const [kind, setKind] = useState(kindOf(present));
  const [typed, setTyped] = useState(kind === 'byHours' ? present : USUAL_DAY);
  // Giving hours to one day of an unknown week would close the other six.
  const [days, setDays] = useState<readonly Weekday[]>(hours ? [day] : WEEKDAYS);
  const [checked, setChecked] = useState(false);

  const times = typed.flatMap((time) => readTime(time) ?? []);
  const readable = times.length === typed.length;

  function finish(): void {
    setChecked(true);
    if (kind !== 'byHours') onDone(days, kind === 'allDay' ? ALL_DAY : []);
    else if (readable && isInOrder(times)) onDone(days, times);
  }

  return (
    <>
      <ChoiceGrid
        columns={KINDS.length}
        label={t('manage.hours.title')}
        options={KINDS.map((value) => ({ value, label: t(`manage.hours.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'byHours' && (
        <>
          <TimeInputs times={typed} showErrors={checked} onChange={setTyped} />
          {checked && readable && !isInOrder(times) && (
            <FieldError message={t('manage.hours.badBreak')} />
          )}
        </>
      )}
      <WeekdayPicker day={day} days={days} onChange={setDays} />
      <Button label={t('common.done')} onPress={finish} />
    </>
  );
}
