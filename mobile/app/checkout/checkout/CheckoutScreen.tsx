import type { Target } from '@samobranka/core/contract/checkout';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomBar,
  CardBones,
  Loaded,
  MainAction,
  Notice,
  Page,
  Scroll,
} from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { PaymentUnderWay } from '../PaymentUnderWay';
import { placeOf, PurchaseLines } from '../PurchaseLines';
import { Sums } from '../Sums';
import { MethodCard } from './MethodCard';
import { PickupRow } from './PickupRow';
import { PointsCard } from './PointsCard';
import { Refused } from './Refused';
import { TipCard } from './TipCard';
import { useCheckout } from './useCheckout';
import { useCheckoutForm } from './useCheckoutForm';
import { useTarget } from './useTarget';

function Checkout({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const checkout = useCheckout(target);
  const { quote, failure, refusal, seenLines } = checkout;
  const { form, figures, obstacle, submit } = useCheckoutForm(quote.data, checkout.pay);
  const frame = { title: t('checkout.title'), subtitle: quote.data && placeOf(t, quote.data) };

  if (checkout.underWay) {
    return (
      <Page {...frame}>
        <PaymentUnderWay payment={checkout.payment} />
      </Page>
    );
  }
  if (refusal) {
    return (
      <Page {...frame}>
        <Refused target={target} refusal={refusal} onMended={checkout.forgetFailure} />
      </Page>
    );
  }

  const scope = target.type === 'bill' ? target.scope : target.type;
  const amount = quote.data ? formatRoubles(figures.total) : '';
  const action = figures.total === 0 && figures.pointsUsed > 0 ? 'payWithPoints' : 'pay';
  // A changed total is agreed to afresh, not tried again.
  const isRetry = failure && !seenLines;
  return (
    <Page {...frame}>
      <Loaded query={quote} skeleton={<CardBones count={4} lines={3} />}>
        {(purchase) => (
          <Scroll>
            <PurchaseLines purchase={purchase} seen={seenLines}>
              {target.type === 'preorder' && <PickupRow order={target} venue={purchase.venue} />}
            </PurchaseLines>
            <PointsCard form={form} quote={purchase} scope={scope} tip={figures.tip} />
            <TipCard form={form} />
            <Sums subtotalLabel={t(`checkout.subtotal.${scope}`)} figures={figures} />
            {figures.total > 0 && <MethodCard form={form} options={purchase.options} />}
          </Scroll>
        )}
      </Loaded>
      <BottomBar>
        {failure && <Notice tone={isRetry ? 'bad' : 'waiting'} text={failure} />}
        <MainAction
          icon="lock"
          label={t(`checkout.${isRetry ? 'retry' : action}`, { amount }).trim()}
          disabled={!quote.data}
          blockedBy={obstacle}
          loading={checkout.busy}
          onPress={submit}
        />
      </BottomBar>
    </Page>
  );
}

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactElement | null {
  const target = useTarget(route.params);
  return target && <Checkout target={target} />;
}
