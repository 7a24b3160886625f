import { nameForm } from '@samobranka/core/contract/accounts';
import type { Control } from 'react-hook-form';
import { useMe } from '../../../src/hooks/useMe';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useUpdateProfile } from '../useUpdateProfile';

export interface NameForm {
  control: Control<{ displayName: string }>;
  saving: boolean;
  submit: () => Promise<void>;
}

export function useNameForm(onSaved?: () => void): NameForm {
  const form = useSchemaForm(nameForm, {
    defaultValues: { displayName: useMe().data?.displayName },
  });
  const update = useUpdateProfile();
  return {
    control: form.control,
    saving: update.isPending,
    submit: form.handleSubmit((body) => update.mutate({ body }, { onSuccess: onSaved })),
  };
}
