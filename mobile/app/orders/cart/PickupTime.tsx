import {
  PICKUP_DAYS,
  pickupTimesOn,
  soonestPickup,
  type Kitchen,
  type PickupFault,
} from '@samobranka/core/rules/preorders';
import { addDays, venueDate, venueTime } from '@samobranka/core/rules/time';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceList,
  DayStrip,
  FieldError,
  ListRow,
  Sheet,
  Text,
} from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { DayPartGrid } from '../../bookings/seating/DayPartGrid';
import { usePickupWords } from '../usePickupWords';

interface PickupProps {
  kitchen: Kitchen;
  now: Date;
  /** Null means as soon as possible. */
  value: string | null;
  onChange: (pickupAt: string | null) => void;
}

function DayAndTime({ kitchen, now, value, onChange }: PickupProps): ReactElement {
  const offset = kitchen.utcOffsetMinutes;
  const [selectedDate, setSelectedDate] = useState(value && venueDate(value, offset));
  const days = useMemo(
    () =>
      Array.from({ length: PICKUP_DAYS + 1 }, (_, ahead) => addDays(venueDate(now, offset), ahead))
        .map((date) => ({ date, times: pickupTimesOn(kitchen, date, now) }))
        .filter(({ times }) => times.length > 0),
    [kitchen, now, offset],
  );
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  const times = day?.times ?? [];
  const isValueOnDay = value !== null && venueDate(value, offset) === day?.date;

  function selectTime(label: string): void {
    const selected = times.find((time) => venueTime(time, offset) === label);
    if (selected) onChange(selected.toISOString());
  }

  return (
    <>
      <DayStrip dates={days.map(({ date }) => date)} value={day?.date} onChange={setSelectedDate} />
      <DayPartGrid
        times={times.map((time) => venueTime(time, offset))}
        value={isValueOnDay ? venueTime(value, offset) : null}
        onChange={selectTime}
      />
    </>
  );
}

export function PickupTime({
  fault,
  ...pickup
}: PickupProps & { fault: PickupFault | null }): ReactElement {
  const { kitchen, now, value } = pickup;
  const { t } = useTranslation();
  const format = useFormat();
  const pickupWords = usePickupWords(kitchen.utcOffsetMinutes);
  const [choosing, setChoosing] = useState(false);
  const zoneNote = format.zoneNote(kitchen.utcOffsetMinutes);
  const soonest = soonestPickup(kitchen, now);
  const asSoonAsPossible = {
    value: null,
    label: t('orders.pickup.soonest'),
    hint: soonest && t('orders.pickup.readyBy', { when: pickupWords(soonest) }),
  };

  function choose(pickupAt: string | null): void {
    setChoosing(false);
    pickup.onChange(pickupAt);
  }

  return (
    <Card gap="xs">
      <ListRow
        icon="clock"
        title={value ? format.dayTime(value, kitchen.utcOffsetMinutes) : asSoonAsPossible.label}
        subtitle={value ? null : asSoonAsPossible.hint}
        onPress={() => setChoosing(true)}
      />
      <FieldError message={fault && t(`orders.pickup.${fault}`)} />
      {zoneNote && <Text variant="caption">{zoneNote}</Text>}
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('orders.pickup.title')}
        subtitle={zoneNote}
        tall
      >
        <ChoiceList<string | null>
          options={[{ ...asSoonAsPossible, icon: 'zap' }]}
          value={value}
          onChange={choose}
        />
        <DayAndTime {...pickup} onChange={choose} />
      </Sheet>
    </Card>
  );
}
