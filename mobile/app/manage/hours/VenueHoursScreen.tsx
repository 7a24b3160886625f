import { venueFields } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../src/hooks/useFormat';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { WeekEditor } from './WeekEditor';

const week = venueFields.pick({ hours: true });

function HoursForm({ venue }: VenueProps): ReactElement {
  const format = useFormat();
  const form = useSchemaForm(week, { defaultValues: { hours: venue.hours } });
  const hours = useController({ control: form.control, name: 'hours' }).field;
  return (
    <SettingsForm form={form} note={format.zoneNote(venue.utcOffsetMinutes)}>
      <WeekEditor value={hours.value} onChange={hours.onChange} />
    </SettingsForm>
  );
}

export function VenueHoursScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.hours.title')} body={HoursForm} />;
}
