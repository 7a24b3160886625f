import { authRoutes, CODE_LENGTH, meRoutes } from '@samobranka/core/contract/accounts';
import { formatPhone } from '@samobranka/core/rules/phone';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import { Button, CodeInput, Page, Scroll, showSuccess, Text } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSession, useSessionKeeper } from '../../../src/hooks/services';
import type { ApiError } from '../../../src/services/api';
import { haptics } from '../../../src/services/haptics';
import type { ScreenProps } from '../../navigation/params';
import { StepIntro } from '../StepIntro';
import { ResendAction } from './ResendAction';

export function CodeScreen({ route, navigation }: ScreenProps<'Code'>): ReactElement {
  const { phone, waitSeconds } = route.params;
  const { t } = useTranslation();
  const keeper = useSessionKeeper();
  const input = useRef<OtpInputRef>(null);

  function onError(error: ApiError): void {
    haptics.failure();
    if (error.isFinal) input.current?.clear();
  }
  const signIn = useWrite(authRoutes.verifyPhone, {
    onError,
    onSuccess: ({ token }) => keeper.signIn(token),
  });
  const attach = useWrite(meRoutes.verifyPhone, {
    onError,
    onSuccess() {
      showSuccess(t('account.phone.saved'));
      navigation.popToTop();
    },
  });
  const verify = useSession().token ? attach : signIn;

  return (
    <Page title={t('account.code.title')}>
      <Scroll>
        <StepIntro
          illustration="key"
          lead={t('account.code.sentTo')}
          headline={formatPhone(phone)}
        />
        <CodeInput
          ref={input}
          label={t('account.code.label')}
          length={CODE_LENGTH}
          error={verify.error?.message}
          onTextChange={() => verify.isError && verify.reset()}
          onFilled={(code) => verify.isPending || verify.mutate({ body: { phone, code } })}
        />
        {verify.isError && !verify.error.isFinal && (
          <Button label={t('common.retry')} onPress={() => verify.mutate(verify.variables)} />
        )}
        <Text variant="caption" align="center" aria-live="polite">
          {t(verify.isPending ? 'account.code.checking' : 'account.code.hint')}
        </Text>
      </Scroll>
      <ResendAction contact={{ phone }} waitSeconds={waitSeconds} />
    </Page>
  );
}
