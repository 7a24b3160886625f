import { managementRoutes, vatRates } from '@samobranka/core/contract/management';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid, ListRow, Sheet, showSuccess } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import type { VenueProps } from '../form/SettingsPage';
import { useVenueWrite } from '../useManagedVenue';

export function VatRow({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [choosing, setChoosing] = useState(false);
  const change = useVenueWrite(managementRoutes.change);
  const formatRate = (code: number): string => vatRates.get(code) ?? t('manage.vat.none');

  function saveRate(vatCode: number): void {
    setChoosing(false);
    change.mutate({ body: { vatCode } }, { onSuccess: () => showSuccess(t('common.saved')) });
  }

  return (
    <>
      <ListRow
        icon="percent"
        title={t('manage.vat.title')}
        value={formatRate(venue.vatCode)}
        disabled={!online}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('manage.vat.title')}
        subtitle={t('manage.vat.hint')}
      >
        <ChoiceGrid
          label={t('manage.vat.title')}
          columns={3}
          options={[...vatRates.keys()].map((value) => ({
            value,
            label: formatRate(value),
            disabled: !online,
          }))}
          value={venue.vatCode}
          onChange={saveRate}
        />
      </Sheet>
    </>
  );
}
