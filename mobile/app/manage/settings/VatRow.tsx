import { managementRoutes, vatRates } from '@samobranka/core/contract/management';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, ListRow, showSuccess } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import type { VenueProps } from '../form/SettingsPage';
import { useVenueWrite } from '../useManagedVenue';

export function VatRow({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [choosing, setChoosing] = useState(false);
  const change = useVenueWrite(managementRoutes.change);
  const nameOf = (code: number): string => vatRates.get(code) ?? t('manage.vat.none');

  return (
    <>
      <ListRow
        icon="percent"
        title={t('manage.vat.title')}
        value={nameOf(venue.vatCode)}
        disabled={!online}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('manage.vat.title')}
        subtitle={t('manage.vat.hint')}
        options={[...vatRates.keys()].map((value) => ({ value, label: nameOf(value) }))}
        value={venue.vatCode}
        onChange={(vatCode) =>
          change.mutate({ body: { vatCode } }, { onSuccess: () => showSuccess(t('common.saved')) })
        }
      />
    </>
  );
}
