import { venueFields } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, NumberField, SwitchField } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';

const seating = venueFields.pick({ seats: true, visitMinutes: true, autoConfirm: true });

function SeatingForm({ venue: { seats, visitMinutes, autoConfirm } }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(seating, { defaultValues: { seats, visitMinutes, autoConfirm } });
  const { control } = form;
  const automatic = useWatch({ control, name: 'autoConfirm' });
  const countsSeats = useWatch({ control, name: 'seats' }) !== null;

  return (
    <SettingsForm form={form}>
      <NumberField
        control={control}
        name="seats"
        label={t('manage.bookings.seats')}
        hint={t('manage.bookings.seatsHint')}
      />
      <NumberField
        control={control}
        name="visitMinutes"
        label={t('manage.bookings.visit')}
        hint={t('manage.bookings.visitHint')}
      />
      <SwitchField
        control={control}
        name="autoConfirm"
        label={t('manage.bookings.autoConfirm')}
        hint={t('manage.bookings.autoConfirmHint')}
      />
      {automatic && !countsSeats && <Notice tone="waiting" text={t('manage.bookings.uncounted')} />}
    </SettingsForm>
  );
}

export function BookingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.bookings.title')} body={SeatingForm} />;
}
