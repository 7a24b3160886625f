import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, Scroll } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { ResendAction } from './ResendAction';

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
        <EmptyState illustration="envelope" title={email} text={t('account.link.hint')} />
      </Scroll>
      <ResendAction contact={{ email }} waitSeconds={waitSeconds} />
    </Page>
  );
}
