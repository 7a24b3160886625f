import { meRoutes } from '@samobranka/core/contract/accounts';
import { erasureEffects } from '@samobranka/core/rules/erasure';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  Card,
  Icon,
  Notice,
  Page,
  Row,
  Scroll,
  SectionTitle,
  showSuccess,
  Text,
  useConfirm,
  type IconName,
} from '../../../src/components';
import { showFailure } from '../../../src/hooks/requests';
import { useSessionKeeper } from '../../../src/hooks/services';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { useMe } from '../../../src/hooks/useMe';
import { usePartingApi } from '../usePartingApi';

type Effect = keyof typeof erasureEffects;

const ICONS: Record<Effect, IconName> = {
  profile: 'user-x',
  points: 'gift',
  visits: 'calendar',
  payments: 'credit-card',
  sessions: 'log-out',
};

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirm = useConfirm();
  const keeper = useSessionKeeper();
  const api = usePartingApi();
  const isManager = useMe().data?.isManager;

  const erase = useMutation({
    mutationFn: () => api(meRoutes.erase, {}),
    onSuccess() {
      showSuccess(t('account.erase.done'));
      void keeper.signOut();
    },
    onError: showFailure,
  });

  async function askToErase(): Promise<void> {
    const question = t('account.erase.confirm', { returnObjects: true });
    if (await confirm({ ...question, danger: true })) erase.mutate();
  }

  return (
    <Page title={t('account.erase.title')}>
      <Scroll>
        {isManager && <Notice text={t('account.erase.lastManager')} />}
        <SectionTitle title={t('account.erase.effects')} />
        <Card gap="l">
          {(Object.keys(ICONS) as Effect[]).map((effect) => (
            <Row key={effect} gap="m" align="flex-start">
              <Icon name={ICONS[effect]} tone="quiet" />
              <Text grow>{erasureEffects[effect][language]}</Text>
            </Row>
          ))}
        </Card>
      </Scroll>
      <BottomAction
        variant="danger"
        label={t('account.erase.action')}
        loading={erase.isPending}
        onPress={askToErase}
      />
    </Page>
  );
}
