import { menuRoutes } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  IconButton,
  Page,
  showSuccess,
  useConfirm,
  useLeaveGuard,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/params';
import { DishFields } from './DishFields';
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
      <DishFields
        control={control}
        storedPhoto={dish?.photo}
        photo={photo}
        onPhotoChange={setPhoto}
      />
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
