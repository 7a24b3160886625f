import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  ListRow,
  RowGroup,
  Scroll,
  Stack,
  VenuePicture,
} from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { CityPicker } from '../../discovery/CityPicker';
import { useCity } from '../../discovery/useCity';
import { CuisinePicker } from '../about/CuisinePicker';
import { useVenueInputs } from '../form/useVenueInputs';
import { WeekEditor } from '../hours/WeekEditor';
import { VerificationHint } from '../join/VerificationHint';
import { PinMap } from '../place/PinMap';
import type { StepProps } from './draft';
import { usePin } from './usePin';

export function NameStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city } = useCity();
  const inputs = useVenueInputs();
  const [choosingCity, setChoosingCity] = useState(false);
  const cuisines = useController({ control, name: 'cuisines' }).field;
  return (
    <Scroll>
      <Field control={control} name="name" {...inputs.name} />
      <RowGroup>
        <ListRow
          icon="map-pin"
          title={t('team.proposal.city')}
          value={city.name[language]}
          onPress={() => setChoosingCity(true)}
        />
      </RowGroup>
      <CuisinePicker value={cuisines.value} onChange={cuisines.onChange} />
      <CityPicker open={choosingCity} onClose={() => setChoosingCity(false)} />
    </Scroll>
  );
}

export function PlaceStep({ control }: StepProps): ReactElement {
  const inputs = useVenueInputs();
  const { city } = useCity();
  const { onChange } = useController({ control, name: 'pin' }).field;
  return (
    <Stack grow padding="side">
      <Field control={control} name="address" {...inputs.address} />
      <PinMap around={city.centre} pin={usePin(control)} onChange={onChange} />
    </Stack>
  );
}

export function HoursStep({ control }: StepProps): ReactElement {
  const hours = useController({ control, name: 'hours' }).field;
  return (
    <Scroll>
      <WeekEditor value={hours.value} onChange={hours.onChange} />
    </Scroll>
  );
}

export function ContactStep({ control }: StepProps): ReactElement {
  const inputs = useVenueInputs();
  const language = useLanguage();
  const { city } = useCity();
  const [name, address, cuisines] = useWatch({ control, name: ['name', 'address', 'cuisines'] });
  return (
    <Scroll>
      <Card>
        <ListRow
          leading={<VenuePicture venue={{ cuisines, cover: null }} />}
          title={name}
          subtitle={`${city.name[language]}, ${address}`}
        />
      </Card>
      <Field control={control} name="phone" {...inputs.phone} />
      <Field control={control} name="comment" {...inputs.comment} />
      <VerificationHint />
    </Scroll>
  );
}
