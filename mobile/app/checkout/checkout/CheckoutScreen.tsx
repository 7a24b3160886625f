import type { Target } from '@samobranka/core/contract/checkout';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomBar,
  CardBones,
  EmptyState,
  Loaded,
  MainAction,
  Notice,
  Page,
  Scroll,
} from '../../../src/components';
import { selectCart } from '../../../src/state/cart';
import { useAppStore } from '../../../src/state/store';
import type { ScreenProps } from '../../navigation/params';
import { PaymentUnderWay } from '../PaymentUnderWay';
import { placeOf, PurchaseLines } from '../PurchaseLines';
import { Sums } from '../Sums';
import { MethodCard } from './MethodCard';
import { PointsCard } from './PointsCard';
import { TipCard } from './TipCard';
import { useCheckout } from './useCheckout';
import { useCheckoutForm } from './useCheckoutForm';

function Checkout({ target, onBack }: { target: Target; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const checkout = useCheckout(target);
  const { quote, failure, refusal } = checkout;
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
        <Scroll>
          <EmptyState
            illustration="receipt"
            title={refusal}
            text={t('checkout.notCharged')}
            action={{ label: t(`checkout.backTo.${target.type}`), onPress: onBack }}
          />
        </Scroll>
      </Page>
    );
  }

  const amount = quote.data ? formatRoubles(figures.total) : '';
  const action = figures.total === 0 && figures.pointsUsed > 0 ? 'payWithPoints' : 'pay';
  return (
    <Page {...frame}>
      <Loaded query={quote} skeleton={<CardBones count={4} lines={3} />}>
        {(purchase) => (
          <Scroll>
            <PurchaseLines purchase={purchase} seen={checkout.seenLines} />
            {purchase.maxPointsPct > 0 && (
              <PointsCard form={form} quote={purchase} tip={figures.tip} />
            )}
            <TipCard form={form} />
            <Sums
              subtotalLabel={t(
                `checkout.subtotal.${target.type === 'bill' ? target.scope : target.type}`,
              )}
              figures={figures}
            />
            {figures.total > 0 && <MethodCard form={form} options={purchase.options} />}
          </Scroll>
        )}
      </Loaded>
      <BottomBar>
        {failure && <Notice tone="bad" text={failure} />}
        <MainAction
          icon="lock"
          label={t(`checkout.${failure ? 'retry' : action}`, { amount }).trim()}
          disabled={!quote.data}
          blockedBy={obstacle}
          loading={checkout.sending}
          onPress={submit}
        />
      </BottomBar>
    </Page>
  );
}

export function CheckoutScreen({
  route: { params },
  navigation,
}: ScreenProps<'Checkout'>): ReactElement | null {
  const store = useAppStore();
  // Read once: paying empties the cart while this screen still has to show the result.
  const [target] = useState(() => (params.type === 'bill' ? params : selectCart(store.getState())));
  return target && <Checkout target={target} onBack={navigation.goBack} />;
}
