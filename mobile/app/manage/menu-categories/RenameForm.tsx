import { categoryRenaming, dishLengths, menuRoutes } from '@samobranka/core/contract/menus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, MainAction } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';

export function RenameForm({
  name,
  onRenamed,
}: {
  name: string;
  onRenamed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(categoryRenaming, {
    defaultValues: { from: name, to: name },
  });
  const rename = useWrite(menuRoutes.renameCategory, { onSuccess: onRenamed });
  return (
    <>
      <Field
        control={control}
        name="to"
        label={t('menu.categories.name')}
        hint={t('menu.categories.merging')}
        maxLength={dishLengths.category}
      />
      <MainAction
        label={t('menu.categories.rename')}
        loading={rename.isPending}
        onPress={handleSubmit((body) => rename.mutate({ body }))}
      />
    </>
  );
}
