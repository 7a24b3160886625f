import type { Target } from '@samobranka/core/contract/checkout';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BottomAction, BottomBar, Loaded, Notice, Page, Scroll } from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { PaymentUnderWay } from '../PaymentUnderWay';
import { placeOf, PurchaseLines } from '../PurchaseLines';
import { CheckoutSkeleton } from '../skeletons';
import { Sums } from '../Sums';
import { MethodPicker, SaveCardCheckbox } from './MethodPicker';
import { PayButton } from './PayButton';
import { PickupRow } from './PickupRow';
import { PointsCard } from './PointsCard';
import { Refused } from './Refused';
import { TipCard } from './TipCard';
import { useCheckout, type CheckoutState } from './useCheckout';
import { useCheckoutForm, useFigures, type QuotedFormProps } from './useCheckoutForm';
import { useTarget } from './useTarget';

function FormSums({
  subtotalLabel,
  ...props
}: QuotedFormProps & { subtotalLabel: string }): ReactElement {
  return <Sums subtotalLabel={subtotalLabel} figures={useFigures(props)} />;
}

/** Hides `children` while points cover the whole total. */
function WhenCharged({ children, ...props }: PropsWithChildren<QuotedFormProps>): ReactNode {
  return useFigures(props).total > 0 && children;
}

interface CheckoutFormProps extends QuotedFormProps {
  target: Target;
  checkout: CheckoutState;
}

function CheckoutForm({ form, quote, target, checkout }: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  // The bar sits on the keyboard, where the notice would make it cover the focused field.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { failure, seenLines } = checkout;
  const scope = target.type === 'bill' ? target.scope : target.type;
  // A changed total is a new offer to confirm, not a failure to retry.
  const isRetry = failure !== undefined && !seenLines;
  return (
    <>
      <Scroll>
        <PurchaseLines purchase={quote} seen={seenLines}>
          {target.type === 'preorder' && <PickupRow order={target} venue={quote.venue} />}
        </PurchaseLines>
        <PointsCard form={form} quote={quote} scope={scope} />
        <TipCard form={form} />
        <FormSums form={form} quote={quote} subtotalLabel={t(`checkout.subtotal.${scope}`)} />
        <WhenCharged form={form} quote={quote}>
          <SaveCardCheckbox form={form} quote={quote} />
        </WhenCharged>
      </Scroll>
      <BottomBar>
        <WhenCharged form={form} quote={quote}>
          <MethodPicker form={form} quote={quote} />
        </WhenCharged>
        {failure && !isKeyboardVisible && (
          <Notice tone={isRetry ? 'bad' : 'waiting'} text={failure} />
        )}
        <PayButton
          form={form}
          quote={quote}
          isRetry={isRetry}
          loading={checkout.busy}
          onPay={checkout.pay}
        />
      </BottomBar>
    </>
  );
}

function Checkout({
  target,
  initialPoints,
}: {
  target: Target;
  initialPoints?: number;
}): ReactElement {
  const { t } = useTranslation();
  const checkout = useCheckout(target);
  const { quote, refusal } = checkout;
  // Owned here so that the entered values outlive `CheckoutForm`, which unmounts during a payment.
  const form = useCheckoutForm(quote.data?.maxPoints, initialPoints);

  function renderBody(): ReactElement {
    if (checkout.underWay) return <PaymentUnderWay payment={checkout.payment} />;
    if (refusal) {
      return <Refused target={target} refusal={refusal} onMended={checkout.forgetFailure} />;
    }
    return (
      <>
        <Loaded query={quote} skeleton={<CheckoutSkeleton />}>
          {(data) => <CheckoutForm form={form} quote={data} target={target} checkout={checkout} />}
        </Loaded>
        {!quote.data && (
          <BottomAction
            icon="lock"
            label={t('checkout.payUnquoted')}
            blockedBy={t('checkout.awaitingQuote')}
            onPress={quote.refetch}
          />
        )}
      </>
    );
  }

  return (
    <Page title={t('checkout.title')} subtitle={quote.data && placeOf(t, quote.data)}>
      {renderBody()}
    </Page>
  );
}

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactElement | null {
  const target = useTarget(route.params);
  const initialPoints = route.params.type === 'preorder' ? route.params.pointsUsed : undefined;
  return target && <Checkout target={target} initialPoints={initialPoints} />;
}
