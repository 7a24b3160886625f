import { venueLimits } from '@samobranka/core/contract/management';
import { MAX_COMMENT_LENGTH } from '@samobranka/core/contract/team';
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
  Text,
  VenuePicture,
} from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { CityPicker } from '../../discovery/CityPicker';
import { useCity } from '../../discovery/useCity';
import { CuisinePicker } from '../about/CuisinePicker';
import { WeekEditor } from '../hours/WeekEditor';
import { PinMap } from '../place/PinMap';
import type { StepProps } from './draft';
import { usePin } from './usePin';

export function NameStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city } = useCity();
  const [choosingCity, setChoosingCity] = useState(false);
  const cuisines = useController({ control, name: 'cuisines' }).field;
  return (
    <Scroll>
      <Field
        control={control}
        name="name"
        label={t('manage.about.name')}
        maxLength={venueLimits.nameLength}
      />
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
  const { t } = useTranslation();
  const { city } = useCity();
  const { onChange } = useController({ control, name: 'pin' }).field;
  return (
    <Stack grow padding="side">
      <Field
        control={control}
        name="address"
        label={t('manage.place.address')}
        maxLength={venueLimits.addressLength}
      />
      <PinMap around={city.centre} pin={usePin(control)} onChange={onChange} />
    </Stack>
  );
}

export function HoursStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
  const hours = useController({ control, name: 'hours' }).field;
  return (
    <Scroll>
      <Text tone="quiet">{t('manage.hours.text')}</Text>
      <WeekEditor value={hours.value} onChange={hours.onChange} />
    </Scroll>
  );
}

export function ContactStep({ control }: StepProps): ReactElement {
  const { t } = useTranslation();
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
      <Text tone="quiet">{t('team.application.check')}</Text>
      <Field
        control={control}
        name="phone"
        label={t('manage.about.phone')}
        invalid={t('manage.about.badPhone')}
        inputMode="tel"
      />
      <Field
        control={control}
        name="comment"
        label={t('team.application.comment')}
        placeholder={t('team.application.commentExample')}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </Scroll>
  );
}
