import type { Payment } from '@samobranka/core/contract/payments';
import { isUnresolved } from '@samobranka/core/rules/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, EmptyState, Loaded, Page, Scroll } from '../../../src/components';
import { selectCart } from '../../../src/state/cart';
import { useAppSelector } from '../../../src/state/store';
import type { ScreenProps } from '../../navigation/params';
import { PaymentUnderWay } from '../PaymentUnderWay';
import { placeOf, PurchaseLines } from '../PurchaseLines';
import { ReceiptSkeleton } from '../skeletons';
import { usePayment } from '../usePayment';
import { Receipt, RefundNotice } from './Receipt';

/** Any payment by its id: the receipt, or else how it stands. */
export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { paymentId, paying = false } = route.params;
  const query = usePayment(paymentId);
  const isFollowed = useAppSelector((state) => state.payment.underWayIds.includes(paymentId));
  const cart = useAppSelector(selectCart);

  function openTarget({ targetType, targetId }: Payment): void {
    if (targetType === 'preorder' && cart?.id === targetId)
      navigation.replace('Checkout', { type: 'preorder' });
    else if (targetType === 'preorder')
      navigation.popTo('Tabs', { screen: 'Visits', params: { section: 'preorders' } });
    else navigation.popTo('Bill', { billId: targetId });
  }

  function body(payment: Payment | null): ReactElement {
    if (!payment) {
      return (
        <>
          <Scroll>
            <EmptyState
              illustration="card"
              title={t('checkout.failed')}
              text={t('checkout.lost')}
            />
          </Scroll>
          <BottomAction
            label={t('common.close')}
            needsNetwork={false}
            onPress={navigation.goBack}
          />
        </>
      );
    }
    if (isUnresolved(payment.state)) return <PaymentUnderWay payment={payment} />;
    const failed = payment.state === 'failed';
    return (
      <>
        <Scroll onRefresh={query.refetch}>
          <RefundNotice payment={payment} />
          {failed ? (
            <>
              <EmptyState
                illustration="card"
                title={t('checkout.failed')}
                text={payment.failureMessage}
              />
              <PurchaseLines purchase={payment} />
            </>
          ) : (
            <Receipt payment={payment} isJustPaid={paying} />
          )}
        </Scroll>
        <BottomAction
          label={t(failed ? 'common.retry' : 'common.done')}
          needsNetwork={failed}
          onPress={() => (paying || failed ? openTarget(payment) : navigation.goBack())}
        />
      </>
    );
  }

  return (
    <Page
      title={t(query.data?.capturedAt ? 'checkout.receipt' : 'checkout.title')}
      subtitle={query.data && placeOf(t, query.data)}
    >
      {isFollowed && query.data === undefined ? (
        <PaymentUnderWay />
      ) : (
        <Loaded query={query} skeleton={<ReceiptSkeleton />}>
          {body}
        </Loaded>
      )}
    </Page>
  );
}
