import { dishLengths } from '@samobranka/core/contract/menus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceStrip, Field, Stack } from '../../../src/components';
import { useOwnCategories } from '../menu-editor/useOwnMenu';
import type { DishForm } from './useSaveDish';

/** Typing a new name makes a new category. The menu's own, or the usual ones, are a tap away. */
export function CategoryField({ control }: { control: Control<DishForm> }): ReactElement {
  const { t } = useTranslation();
  const { data: menuCategories = [], isSuccess } = useOwnCategories();
  const isMenuEmpty = isSuccess && menuCategories.length === 0;
  const suggestions = isMenuEmpty ? t('menu.categories.usual').split(', ') : menuCategories;
  const { value, onChange } = useController({ control, name: 'category' }).field;
  return (
    <Stack gap="xs">
      <Field
        control={control}
        name="category"
        label={t('menu.dish.category')}
        maxLength={dishLengths.category}
      />
      <ChoiceStrip
        label={t('menu.categories.title')}
        options={suggestions.map((category) => ({ value: category, label: category }))}
        value={value}
        onChange={onChange}
      />
    </Stack>
  );
}
