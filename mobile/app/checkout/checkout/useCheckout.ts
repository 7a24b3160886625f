import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { checkoutRoutes, type Quote, type Target } from '@samobranka/core/contract/checkout';
import type { Payment, ReceiptLine } from '@samobranka/core/contract/payments';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../src/hooks/requests';
import type { ApiError } from '../../../src/services/api';
import { cartEmptied, orderLapsed } from '../../../src/state/cart';
import { paymentBegan } from '../../../src/state/payment';
import { useAppDispatch } from '../../../src/state/store';
import { PAYING, usePayment } from '../usePayment';
import { useSendPayment, type Choices } from './useSendPayment';

export interface CheckoutState {
  quote: UseQueryResult<Quote>;
  /** Why this cannot be paid as it stands, such as "already paid". */
  refusal?: ApiError;
  /** Why the last try failed. */
  failure?: string;
  /** The lines that the guest tried to pay, when the server has priced them otherwise. */
  seenLines?: ReceiptLine[];
  busy: boolean;
  /** The last try may still take the money, so there must be no other. */
  underWay: boolean;
  payment?: Payment;
  pay: (choices: Choices) => void;
  forgetFailure: () => void;
}

const REFUSING_STATUSES = [400, 404, 409];

function failureOf(
  t: TFunction,
  error: ApiError | null,
  payment: Payment | null | undefined,
): string | undefined {
  if (error?.code === 'order_cancelled') return t('checkout.lapsed');
  return error?.message ?? (payment === null ? t('checkout.lost') : payment?.failureMessage);
}

/** Puts the payment in Checkout's place. Going back from a paid order must not find its cart. */
function showPayment(
  paymentId: string,
  isPaidOrder: boolean,
): (state: NavigationState) => NavigationAction {
  const left = isPaidOrder ? ['Checkout', 'Cart', 'Menu'] : ['Checkout'];
  return (state) => {
    const kept = state.routes.filter(({ name }) => !left.includes(name));
    const receipt = { key: paymentId, name: 'Receipt', params: { paymentId, paying: true } };
    const routes = [...kept.filter(({ key }) => key !== paymentId), receipt];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}

export function useCheckout(target: Target): CheckoutState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const [triedLines, setTriedLines] = useState<ReceiptLine[]>();
  const send = useSendPayment(target);
  const { data: payment } = usePayment(send.data);

  const underWay = send.isSuccess && payment !== null && payment?.state !== 'failed';
  const quote = useRead(
    checkoutRoutes.quote,
    { body: { target } },
    { staleTime: 0, gcTime: 0, enabled: !send.isPending && !underWay },
  );
  const { error, isFetching } = quote;
  const refusal =
    error && !isFetching && REFUSING_STATUSES.includes(error.status ?? 0) ? error : undefined;

  const paidId = payment?.capturedAt ? payment.id : undefined;
  useEffect(() => {
    if (paidId) navigation.dispatch(showPayment(paidId, target.type === 'preorder'));
  }, [navigation, paidId, target.type]);

  // The server names a payment that the guest has started before, perhaps on another phone.
  const startedId = refusal?.details?.paymentId as string | undefined;
  useEffect(() => {
    if (!startedId) return;
    dispatch(paymentBegan(startedId));
    navigation.dispatch(showPayment(startedId, false));
  }, [dispatch, navigation, startedId]);

  const orderFate = target.type === 'preorder' && !startedId && refusal?.code;
  useEffect(() => {
    if (orderFate === 'order_cancelled') dispatch(orderLapsed({ lapsedId: target.id }));
    if (orderFate === 'already_paid') dispatch(cartEmptied());
  }, [dispatch, orderFate, target.id]);

  const failure = failureOf(t, send.error, payment);
  return {
    quote,
    refusal: startedId || orderFate === 'order_cancelled' ? undefined : refusal,
    failure,
    seenLines: send.error?.code === 'total_changed' ? triedLines : undefined,
    // After a refusal, the sum on the button may be stale until the new quote comes.
    busy: send.isPending || (send.isError && isFetching),
    underWay,
    payment: payment ?? undefined,
    pay(choices) {
      // A second tap can come before the button is drawn disabled.
      if (queryClient.isMutating({ mutationKey: PAYING }) > 0) return;
      setTriedLines(quote.data?.lines);
      send.mutate(choices);
    },
    forgetFailure: send.reset,
  };
}
