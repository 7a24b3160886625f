import { newInvitation, teamRoutes } from '@samobranka/core/contract/team';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, MainAction, showSuccess } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { RoleChoice } from './RoleChoice';

export function InviteForm({ onSent }: { onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useSchemaForm(newInvitation, {
    defaultValues: { contact: '', isManager: false },
  });
  const role = useController({ control, name: 'isManager' }).field;
  const invite = useWrite(teamRoutes.invite, {
    onError: ({ message }) => setError('contact', { message }),
    onSuccess() {
      showSuccess(t('team.invite.sent'));
      onSent();
    },
  });

  return (
    <>
      <Field
        control={control}
        name="contact"
        label={t('team.invite.contact')}
        hint={t('team.invite.hint')}
        invalid={t('team.invite.badContact')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleChoice isManager={role.value ?? false} onChange={role.onChange} />
      <MainAction
        label={t('team.invite.send')}
        loading={invite.isPending}
        onPress={handleSubmit((body) => invite.mutate({ body }))}
      />
    </>
  );
}
