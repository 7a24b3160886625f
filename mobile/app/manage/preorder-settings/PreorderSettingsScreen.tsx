import { useNavigation } from '@react-navigation/native';
import { venueFields } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, SwitchField } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { DurationField } from '../form/DurationField';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';

const schema = venueFields.pick({ acceptsPreorder: true, prepMinutes: true });

function PreorderSettingsForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(schema, { defaultValues: venue });
  const { control } = form;
  const accepts = useWatch({ control, name: 'acceptsPreorder' });

  return (
    <SettingsForm form={form}>
      <SwitchField
        control={control}
        name="acceptsPreorder"
        label={t('manage.preorders.accept')}
        hint={t('manage.preorders.acceptHint')}
      />
      {accepts && !venue.hasMenu && (
        <Notice
          tone="waiting"
          text={t('manage.preorders.noMenu')}
          action={{
            label: t('manage.setup.MenuEditor'),
            onPress: () => navigation.navigate('MenuEditor'),
          }}
        />
      )}
      <DurationField control={control} name="prepMinutes" />
    </SettingsForm>
  );
}

export function PreorderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.preorders.title')} body={PreorderSettingsForm} />;
}
