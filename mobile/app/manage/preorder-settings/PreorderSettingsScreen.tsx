import { useNavigation } from '@react-navigation/native';
import { venueFields } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, NumberField, SwitchField } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';

const kitchen = venueFields.pick({ acceptsPreorder: true, prepMinutes: true });

function KitchenForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptsPreorder, prepMinutes } = venue;
  const form = useSchemaForm(kitchen, { defaultValues: { acceptsPreorder, prepMinutes } });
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
      <NumberField
        control={control}
        name="prepMinutes"
        label={t('manage.preorders.prep')}
        hint={t('manage.preorders.prepHint')}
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
    </SettingsForm>
  );
}

export function PreorderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.preorders.title')} body={KitchenForm} />;
}
