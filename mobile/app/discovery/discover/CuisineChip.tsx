import { cuisineIds, cuisineName } from '@samobranka/core/catalogue/cuisines';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Sheet } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';

interface CuisineChipProps {
  value: string | undefined;
  onChange: (cuisine: string | undefined) => void;
}

// A chip's touch area already keeps the lines apart.
const CLOSE_LINES = { rowGap: 0 };

export function CuisineChip({ value, onChange }: CuisineChipProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const title = t('discovery.filters.cuisine');

  function choose(cuisine: string | undefined): void {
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
        <Row wrap role="radiogroup" aria-label={title} style={CLOSE_LINES}>
          {[undefined, ...cuisineIds].map((cuisine) => (
            <Chip
              key={cuisine ?? 'any'}
              role="radio"
              label={cuisine ? cuisineName(cuisine, language) : t('discovery.filters.anyCuisine')}
              selected={cuisine === value}
              onPress={() => choose(cuisine)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
