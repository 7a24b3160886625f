import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet } from '../../../src/components';
import type { Sort } from './filters';

export function SortChip({
  value,
  onChange,
}: {
  value: Sort;
  onChange: (sort: Sort) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={t(`discovery.sort.${value}`)}
        selected={value !== 'distance'}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet<Sort>
        open={open}
        onClose={() => setOpen(false)}
        title={t('discovery.sort.title')}
        options={[
          { value: 'distance', label: t('discovery.sort.distance'), icon: 'navigation' },
          { value: 'rating', label: t('discovery.sort.rating'), icon: 'star' },
        ]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
