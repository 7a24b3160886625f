import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Page, Scroll } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { StepIntro } from '../StepIntro';
import { ResendAction } from './ResendAction';

const PLACE_TO_WRAP = '\u200b';

export function LinkSentScreen({ route, navigation }: ScreenProps<'LinkSent'>): ReactElement {
  const { email, waitSeconds } = route.params;
  const { t } = useTranslation();
  const confirmed = useMe().data?.email === email;

  useEffect(() => {
    if (confirmed) navigation.popToTop();
  }, [confirmed, navigation]);

  return (
    <Page title={t('account.link.title')}>
      <Scroll>
        <StepIntro
          illustration="envelope"
          lead={t('account.link.sentTo')}
          headline={email.replace('@', `${PLACE_TO_WRAP}@`)}
        />
        <Notice tone="neutral" text={t('account.link.hint')} />
      </Scroll>
      <ResendAction contact={{ email }} waitSeconds={waitSeconds} />
    </Page>
  );
}
