import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Page, Scroll } from '../../../src/components';
import { StepIntro } from '../StepIntro';
import { useSignOut } from '../useSignOut';
import { NameField } from './NameField';
import { useNameForm } from './useNameForm';

/** Stands between the first sign-in and Discover. */
export function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm();
  return (
    <Page title={t('account.name.title')} onBack={useSignOut()}>
      <Scroll>
        <StepIntro illustration="teapot" headline={t('account.name.question')} />
        <NameField form={form} />
      </Scroll>
      <BottomAction label={t('account.name.next')} loading={form.saving} onPress={form.submit} />
    </Page>
  );
}
