import { venueFields } from '@samobranka/core/contract/management';
import { after, MINUTE, venueDate, venueTime } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HintCard } from '../HintCard';
import { PresetNumberField } from './PresetNumberField';

const DURATIONS = {
  visitMinutes: { presets: [60, 90, 120, 180], illustration: 'calendar' },
  prepMinutes: { presets: [10, 20, 30, 45], illustration: 'takeaway' },
} as const;
type DurationName = keyof typeof DURATIONS;

const EXAMPLE_START = '2000-01-01T13:00:00Z';

interface DurationFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values> & DurationName;
}

function DurationExample<Values extends FieldValues>(
  props: DurationFieldProps<Values>,
): ReactElement | null {
  const { t } = useTranslation();
  const name: DurationName = props.name;
  const minutes = venueFields.shape[name].safeParse(useWatch(props)).data;
  if (minutes === undefined) return null;

  const end = after(EXAMPLE_START, minutes * MINUTE);
  const endTime = venueTime(end, 0);
  const isSameDay = venueDate(end, 0) === venueDate(EXAMPLE_START, 0);
  return (
    <HintCard
      illustration={DURATIONS[name].illustration}
      title={t(`manage.duration.${name}.example`, { time: venueTime(EXAMPLE_START, 0) })}
      text={t(`manage.duration.${name}.outcome`, {
        time: isSameDay ? endTime : t('manage.duration.nextDay', { time: endTime }),
      })}
    />
  );
}

/** A setting in minutes, followed by an example in clock times. */
export function DurationField<Values extends FieldValues>(
  props: DurationFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const name: DurationName = props.name;
  return (
    <>
      <PresetNumberField
        {...props}
        label={t(`manage.duration.${name}.label`)}
        presets={DURATIONS[name].presets}
        formatPreset={String}
      />
      <DurationExample {...props} />
    </>
  );
}
