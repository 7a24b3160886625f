import { tillKeyForm, tillRoutes } from '@samobranka/core/contract/tills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button, Card, Field, MainAction, Notice, Text } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useDevice } from '../../../src/hooks/services';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';

function ShownOnce({ secret, onDone }: { secret: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, files } = useDevice();

  function share(): void {
    const text = `SAMOBRANKA_URL=${apiUrl}\nSAMOBRANKA_KEY=${secret}\n`;
    files
      .share({ name: 'samobranka-till.txt', mimeType: 'text/plain', text })
      .catch(() => toast.error(t('tills.shareFailed')));
  }

  return (
    <>
      <Notice text={t('tills.shownOnce')} />
      <Card gap="xs">
        <Text variant="caption">{t('tills.address')}</Text>
        <Text variant="label" selectable>
          {apiUrl}
        </Text>
      </Card>
      <Card gap="xs" aria-label={t('tills.key')}>
        <Text variant="caption">{t('tills.key')}</Text>
        <Text variant="label" selectable>
          {secret}
        </Text>
      </Card>
      <Button variant="secondary" icon="share" label={t('tills.share')} onPress={share} />
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}

export function NewKey({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(tillKeyForm, { defaultValues: { name: '' } });
  const create = useWrite(tillRoutes.create);
  if (create.data) return <ShownOnce secret={create.data.key} onDone={onDone} />;
  return (
    <>
      <Field control={control} name="name" label={t('tills.name')} hint={t('tills.nameHint')} />
      <MainAction
        label={t('tills.create')}
        loading={create.isPending}
        onPress={handleSubmit((body) => create.mutate({ body }))}
      />
    </>
  );
}
