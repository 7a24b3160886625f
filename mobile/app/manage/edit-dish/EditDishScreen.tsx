import { dishLengths, menuRoutes } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  Field,
  IconButton,
  MoneyField,
  Page,
  Row,
  Scroll,
  showSuccess,
  SwitchField,
  useConfirm,
  useLeaveGuard,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { AllergenPicker } from './AllergenPicker';
import { CategoryField } from './CategoryField';
import { DishPhoto } from './DishPhoto';
import { dishForm, useSaveDish, type PhotoChoice } from './useSaveDish';

const NEW_DISH = {
  name: '',
  category: '',
  description: '',
  weight: '',
  allergens: [],
  alcohol: false,
};

export function EditDishScreen({ route, navigation }: ScreenProps<'EditDish'>): ReactElement {
  const { dish } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useConfirm();
  const { control, formState, handleSubmit } = useSchemaForm(dishForm, {
    defaultValues: dish ?? NEW_DISH,
  });
  const [photo, setPhoto] = useState<PhotoChoice>('keep');
  const markSaved = useLeaveGuard(
    Object.keys(formState.dirtyFields).length > 0 || photo !== 'keep',
  );
  const save = useSaveDish(dish);
  const remove = useWrite(menuRoutes.removeDish, { refreshes: ['management'] });

  function leave(outcome: string): void {
    markSaved();
    showSuccess(outcome);
    navigation.goBack();
  }

  async function askToRemove(itemId: string): Promise<void> {
    if (await confirm({ ...t('menu.dish.removal', { returnObjects: true }), danger: true })) {
      remove.mutate({ params: { itemId } }, { onSuccess: () => leave(t('menu.dish.removed')) });
    }
  }

  return (
    <Page
      title={dish?.name ?? t('menu.dish.new')}
      actions={
        dish && (
          <IconButton
            icon="trash-2"
            label={t('menu.dish.remove')}
            disabled={!online || remove.isPending}
            onPress={() => askToRemove(dish.id)}
          />
        )
      }
    >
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
        <DishPhoto control={control} stored={dish?.photo} value={photo} onChange={setPhoto} />
        <AllergenPicker control={control} />
        <SwitchField
          control={control}
          name="alcohol"
          label={t('menu.dish.alcohol')}
          hint={t('menu.dish.alcoholHint')}
        />
      </Scroll>
      <BottomAction
        label={t(dish ? 'common.save' : 'menu.dish.addToMenu')}
        loading={save.isPending}
        onPress={handleSubmit((fields) =>
          save.mutate({ fields, photo }, { onSuccess: () => leave(t('common.saved')) }),
        )}
      />
    </Page>
  );
}
