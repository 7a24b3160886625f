import { StackActions, useNavigation } from '@react-navigation/native';
import { checkoutRoutes, type Quote, type Target } from '@samobranka/core/contract/checkout';
import type { Payment, ReceiptLine } from '@samobranka/core/contract/payments';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../src/hooks/requests';
import { neverArrived, usePayment } from '../usePayment';
import { useSendPayment, type Choices } from './useSendPayment';

interface Checkout {
  quote: UseQueryResult<Quote>;
  /** Why this cannot be paid at all, such as "already paid". */
  refusal?: string;
  /** Why the last try failed. */
  failure?: string;
  /** The lines as they were at the last try. */
  seenLines?: ReceiptLine[];
  sending: boolean;
  /** The last try may still take the money, so there must be no other. */
  underWay: boolean;
  payment?: Payment;
  pay: (choices: Choices) => void;
}

export function useCheckout(target: Target): Checkout {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [seenLines, setSeenLines] = useState<ReceiptLine[]>();
  const send = useSendPayment(target);
  const { data: payment, error } = usePayment(send.data ?? null);

  const lost = !payment && neverArrived(error);
  const underWay = send.isSuccess && !lost && payment?.state !== 'failed';
  const quote = useRead(
    checkoutRoutes.quote,
    { body: { target } },
    { staleTime: 0, gcTime: 0, enabled: !send.isPending && !underWay },
  );
  const refused = quote.error?.status === 409 && !quote.isFetching ? quote.error : undefined;

  // The server names a payment that the guest has started before, so that it can be reopened.
  const paymentId = payment?.capturedAt ? payment.id : refused?.details?.paymentId;
  useEffect(() => {
    if (paymentId) navigation.dispatch(StackActions.replace('Receipt', { paymentId }));
  }, [navigation, paymentId]);

  return {
    quote,
    refusal: paymentId ? undefined : refused?.message,
    failure: lost ? t('checkout.lost') : (send.error?.message ?? payment?.failureMessage),
    seenLines,
    sending: send.isPending,
    underWay,
    payment,
    pay(choices) {
      setSeenLines(quote.data?.lines);
      send.mutate(choices);
    },
  };
}
