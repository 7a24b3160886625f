import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../src/components';
import type { NameForm } from './useNameForm';

export function NameField({ form }: { form: NameForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      control={form.control}
      name="displayName"
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      autoComplete="given-name"
      autoCapitalize="words"
      autoFocus
      onSubmitEditing={form.submit}
    />
  );
}
