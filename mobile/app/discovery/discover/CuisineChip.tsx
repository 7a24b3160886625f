import { cuisineName } from '@samobranka/core/catalogue/cuisines';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Sheet } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { CuisineOptions, type CuisineOptionsProps } from './CuisineOptions';

export function CuisineChip({ value, onChange }: CuisineOptionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const title = t('discovery.filters.cuisine');

  function selectCuisine(cuisine: string | undefined): void {
    setOpen(false);
    onChange(cuisine);
  }

  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={value ? cuisineName(value, language) : title}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <CuisineOptions value={value} onChange={selectCuisine} />
      </Sheet>
    </>
  );
}
