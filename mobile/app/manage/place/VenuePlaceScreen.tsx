import { venueFields } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Stack } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { useVenueInputs } from '../form/useVenueInputs';
import { PinMap } from './PinMap';

const place = venueFields.pick({ address: true, lat: true, lng: true });

function PlaceForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const inputs = useVenueInputs();
  const form = useSchemaForm(place, {
    defaultValues: { address: venue.address, lat: venue.lat, lng: venue.lng },
  });
  const { control } = form;
  const lat = useController({ control, name: 'lat' }).field;
  const lng = useController({ control, name: 'lng' }).field;

  return (
    <SettingsForm form={form} fixed note={t('manage.place.movePin')}>
      <Stack grow padding="side">
        <Field control={control} name="address" {...inputs.address} />
        <PinMap
          around={venue}
          pin={{ lat: lat.value, lng: lng.value }}
          onChange={(pin) => {
            lat.onChange(pin.lat);
            lng.onChange(pin.lng);
          }}
        />
      </Stack>
    </SettingsForm>
  );
}

export function VenuePlaceScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.place.title')} body={PlaceForm} />;
}
