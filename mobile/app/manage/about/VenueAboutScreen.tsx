import { venueFields, venueLimits } from '@samobranka/core/contract/management';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, MoneyField } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { useVenueInputs } from '../form/useVenueInputs';
import { CuisinePicker } from './CuisinePicker';

const about = venueFields.pick({
  name: true,
  description: true,
  phone: true,
  averageBill: true,
  cuisines: true,
});

function AboutForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const inputs = useVenueInputs();
  const { name, description, phone, averageBill, cuisines } = venue;
  const form = useSchemaForm(about, {
    defaultValues: { name, description, phone: formatPhone(phone ?? ''), averageBill, cuisines },
  });
  const { control } = form;
  const chosen = useController({ control, name: 'cuisines' }).field;

  return (
    <SettingsForm form={form}>
      <Field control={control} name="name" {...inputs.name} />
      <Field
        control={control}
        name="description"
        label={t('manage.about.description')}
        placeholder={t('manage.about.descriptionExample')}
        maxLength={venueLimits.descriptionLength}
        multiline
      />
      <Field control={control} name="phone" {...inputs.phone} />
      <MoneyField control={control} name="averageBill" label={t('manage.about.averageBill')} />
      <CuisinePicker value={chosen.value} onChange={chosen.onChange} />
    </SettingsForm>
  );
}

export function VenueAboutScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.about.title')} body={AboutForm} />;
}
