import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Page, Scroll } from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { StepIntro } from '../StepIntro';
import { ContactField } from './ContactField';
import { useContactForm } from './useContactForm';

const ILLUSTRATIONS = { phone: 'key', email: 'envelope' } as const;

export function ChangeContactScreen({ route }: ScreenProps<'ChangeContact'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { control, sending, submit } = useContactForm(kind);
  return (
    <Page title={t(`account.${kind}.change`)}>
      <Scroll>
        <StepIntro
          illustration={ILLUSTRATIONS[kind]}
          headline={t(`account.${kind}.changeQuestion`)}
        />
        <ContactField
          kind={kind}
          control={control}
          hint={t(`account.${kind}.changeHint`)}
          onSubmit={submit}
          autoFocus
        />
      </Scroll>
      <BottomAction label={t(`account.${kind}.send`)} loading={sending} onPress={submit} />
    </Page>
  );
}
