import { paymentRoutes, type Payment } from '@samobranka/core/contract/payments';
import { paymentSteps } from '@samobranka/core/rules/payments';
import { allows } from '@samobranka/core/rules/steps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  BottomBar,
  Button,
  EmptyState,
  MainAction,
  Money,
  Row,
  Scroll,
} from '../../src/components';
import { useWrite } from '../../src/hooks/requests';
import { useTheme } from '../../src/theme';
import { useCardPage } from './useCardPage';

/** Without `payment`, not even its start is known yet. */
export function PaymentUnderWay({ payment }: { payment?: Payment }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openCardPage = useCardPage();
  const abandon = useWrite(paymentRoutes.abandon);
  const stage = payment?.confirmationUrl ? 'waiting' : 'checking';

  return (
    <>
      <Scroll>
        <EmptyState
          illustration="card"
          title={t(`checkout.${stage}.title`)}
          text={t(`checkout.${stage}.text`)}
        >
          <Row padding="s">
            <ActivityIndicator color={colors.primary} aria-hidden />
            {payment && <Money variant="headline" amount={payment.total} />}
          </Row>
        </EmptyState>
      </Scroll>
      {payment && allows(paymentSteps.end, payment.state) && (
        <BottomBar>
          {stage === 'waiting' && (
            <MainAction label={t('checkout.openCardPage')} onPress={() => openCardPage(payment)} />
          )}
          <Button
            variant="secondary"
            label={t('checkout.abandon')}
            needsNetwork
            loading={abandon.isPending}
            onPress={() => abandon.mutate({ params: { id: payment.id } })}
          />
        </BottomBar>
      )}
    </>
  );
}
