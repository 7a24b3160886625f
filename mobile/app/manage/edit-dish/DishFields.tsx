import { dishLengths } from '@samobranka/core/contract/menus';
import type { Photo } from '@samobranka/core/contract/venue-brief';
import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, MoneyField, Row, Scroll, SwitchField } from '../../../src/components';
import { AllergenPicker } from './AllergenPicker';
import { CategoryField } from './CategoryField';
import { DishPhoto } from './DishPhoto';
import type { DishForm, PhotoChoice } from './useSaveDish';

interface DishFieldsProps {
  control: Control<DishForm>;
  storedPhoto?: Photo | null;
  photo: PhotoChoice;
  onPhotoChange: (photo: PhotoChoice) => void;
}

/** Memoised because the screen re-renders each time a field becomes dirty. */
export const DishFields = memo(function DishFields(props: DishFieldsProps): ReactElement {
  const { control, storedPhoto, photo, onPhotoChange } = props;
  const { t } = useTranslation();
  return (
    <Scroll>
      <Field
        control={control}
        name="name"
        label={t('menu.dish.name')}
        maxLength={dishLengths.name}
      />
      <Row align="flex-start">
        <MoneyField
          grow
          control={control}
          name="price"
          label={t('menu.dish.price')}
          invalid={t('menu.dish.invalidPrice')}
        />
        <Field
          grow
          control={control}
          name="weight"
          label={t('menu.dish.weight')}
          placeholder={t('menu.dish.weightExample')}
          maxLength={dishLengths.weight}
        />
      </Row>
      <CategoryField control={control} />
      <Field
        control={control}
        name="description"
        label={t('menu.dish.description')}
        maxLength={dishLengths.description}
        multiline
      />
      <DishPhoto control={control} stored={storedPhoto} value={photo} onChange={onPhotoChange} />
      <AllergenPicker control={control} />
      <SwitchField
        control={control}
        name="alcohol"
        label={t('menu.dish.alcohol')}
        hint={t('menu.dish.alcoholHint')}
      />
    </Scroll>
  );
});
