import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Illustration, Page, Scroll, Stack, Text } from '../../../src/components';
import { scaled } from '../../../src/theme';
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
        <Stack align="center" padding="m">
          <Illustration name="teapot" size={scaled(88)} />
          <Text variant="headline" align="center">
            {t('account.name.question')}
          </Text>
        </Stack>
        <NameField form={form} />
      </Scroll>
      <BottomAction label={t('account.name.next')} loading={form.saving} onPress={form.submit} />
    </Page>
  );
}
