import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, MainAction, Sheet } from '../../../src/components';
import { NameField } from '../name/NameField';
import { useNameForm } from '../name/useNameForm';

function NameEditor({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm(onSaved);
  return (
    <>
      <NameField form={form} />
      <MainAction label={t('common.save')} loading={form.saving} onPress={form.submit} />
    </>
  );
}

export function NameRow({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow
        icon="user"
        title={t('account.name.label')}
        value={name}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={t('account.name.question')}>
        <NameEditor onSaved={close} />
      </Sheet>
    </>
  );
}
