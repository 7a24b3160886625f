import { allergens } from '@samobranka/core/contract/menus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Row, SectionTitle, Stack } from '../../../src/components';
import { useTheme } from '../../../src/theme';
import { toggled } from '../toggled';
import type { DishForm } from './useSaveDish';

export function AllergenPicker({ control }: { control: Control<DishForm> }): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { value, onChange } = useController({ control, name: 'allergens' }).field;
  return (
    <Stack gap="xs">
      <SectionTitle title={t('menu.dish.allergens')} />
      <Row wrap role="group" aria-label={t('menu.dish.allergens')} style={{ rowGap: space.none }}>
        {allergens.map((allergen) => (
          <Chip
            key={allergen}
            label={t(`menu.allergens.${allergen}`)}
            selected={value.includes(allergen)}
            onPress={() => onChange(toggled(value, allergen))}
          />
        ))}
      </Row>
    </Stack>
  );
}
