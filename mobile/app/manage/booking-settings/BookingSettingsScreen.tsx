import { venueFields } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Card, Notice, NumberField, SwitchField } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { DurationField } from '../form/DurationField';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';

const schema = venueFields.pick({ seats: true, visitMinutes: true, autoConfirm: true });

function SeatsWarning({
  control,
}: {
  control: Control<z.output<typeof schema>>;
}): ReactElement | null {
  const { t } = useTranslation();
  const [autoConfirm, seats] = useWatch({ control, name: ['autoConfirm', 'seats'] });
  return autoConfirm && seats === null ? <Notice text={t('manage.bookings.uncounted')} /> : null;
}

function BookingSettingsForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { defaultValues: venue });
  const { control } = form;

  return (
    <SettingsForm form={form}>
      <SwitchField
        control={control}
        name="autoConfirm"
        label={t('manage.bookings.autoConfirm')}
        hint={t('manage.bookings.autoConfirmHint')}
      />
      <Card>
        <NumberField
          control={control}
          name="seats"
          label={t('manage.bookings.seats')}
          hint={t('manage.bookings.seatsHint')}
        />
        <SeatsWarning control={control} />
      </Card>
      <DurationField control={control} name="visitMinutes" />
    </SettingsForm>
  );
}

export function BookingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.bookings.title')} body={BookingSettingsForm} />;
}
