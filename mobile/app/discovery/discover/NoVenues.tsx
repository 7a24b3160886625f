import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../src/components';
import { CityPicker } from '../CityPicker';
import { anyChosen, type Search } from './filters';

interface NoVenuesProps {
  search: Search;
  onClearFilters: () => void;
}

export function NoVenues({ search, onClearFilters }: NoVenuesProps): ReactElement {
  const { t } = useTranslation();
  const [pickerOpen, setPickerOpen] = useState(false);
  const commonProps = { illustration: 'magnifier', title: t('discovery.empty.title') } as const;

  if (anyChosen(search.filters)) {
    return (
      <EmptyState
        {...commonProps}
        text={t('discovery.empty.filtered')}
        action={{ label: t('discovery.filters.reset'), onPress: onClearFilters }}
      />
    );
  }
  if (search.text) return <EmptyState {...commonProps} text={t('discovery.empty.searched')} />;
  return (
    <>
      <EmptyState
        {...commonProps}
        text={t('discovery.empty.city')}
        action={{ label: t('discovery.empty.changeCity'), onPress: () => setPickerOpen(true) }}
      />
      <CityPicker open={pickerOpen} onClose={() => setPickerOpen(false)} />
    </>
  );
}
