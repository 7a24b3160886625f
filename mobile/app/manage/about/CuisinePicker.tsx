import { cuisineIds, cuisineName, type CuisineId } from '@samobranka/core/catalogue/cuisines';
import { venueLimits } from '@samobranka/core/contract/management';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, SectionTitle, Stack, Text } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { useTheme } from '../../../src/theme';
import { toggled } from '../toggled';

const SHOWN_AT_FIRST = 12;

interface CuisinePickerProps {
  value: CuisineId[];
  onChange: (cuisines: CuisineId[]) => void;
}

export function CuisinePicker({ value, onChange }: CuisinePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { space } = useTheme();
  const [shown, setShown] = useState(() => [
    ...new Set([...value, ...cuisineIds.slice(0, SHOWN_AT_FIRST)]),
  ]);

  return (
    <Stack gap="xs">
      <SectionTitle title={t('manage.about.cuisines')} />
      <Text variant="caption">{t('manage.about.cuisinesHint', { max: venueLimits.cuisines })}</Text>
      <Row wrap role="group" aria-label={t('manage.about.cuisines')} style={{ rowGap: space.none }}>
        {shown.map((cuisine) => {
          const selected = value.includes(cuisine);
          return (
            <Chip
              key={cuisine}
              label={cuisineName(cuisine, language)}
              selected={selected}
              disabled={!selected && value.length >= venueLimits.cuisines}
              onPress={() => onChange(toggled(value, cuisine))}
            />
          );
        })}
        {shown.length < cuisineIds.length && (
          <Chip
            role="button"
            icon="chevron-down"
            label={t('common.showMore')}
            onPress={() => setShown([...new Set([...shown, ...cuisineIds])])}
          />
        )}
      </Row>
    </Stack>
  );
}
