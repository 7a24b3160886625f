import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Page, Scroll, Text } from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { ContactField } from './ContactField';
import { useContactForm } from './useContactForm';

export function ChangeContactScreen({ route }: ScreenProps<'ChangeContact'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { control, sending, submit } = useContactForm(kind);
  return (
    <Page title={t(`account.${kind}.change`)}>
      <Scroll>
        <Text tone="quiet">{t(`account.${kind}.changeHint`)}</Text>
        <ContactField kind={kind} control={control} onSubmit={submit} autoFocus />
      </Scroll>
      <BottomAction label={t(`account.${kind}.send`)} loading={sending} onPress={submit} />
    </Page>
  );
}
