import {
  checkoutRoutes,
  type PaymentRequest,
  type Target,
} from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { keyOf } from '../../../src/hooks/requests';
import { useSession } from '../../../src/hooks/services';
import { ApiError } from '../../../src/services/api';
import { haptics } from '../../../src/services/haptics';
import { newId } from '../../../src/services/new-id';
import { paymentBegan, paymentEnded } from '../../../src/state/payment';
import { useAppStore } from '../../../src/state/store';
import { useCardPage } from '../useCardPage';
import { PAYING } from '../usePayment';

export type Choices = Omit<PaymentRequest, 'id' | 'target'>;

/** After any other failure the payment may exist, and only asking for it can tell. */
function certainlyRefused(error: unknown): boolean {
  return error instanceof ApiError && (error.isFinal || error.code === 'payments_unavailable');
}

/** Resolves to the id of the payment to follow, and rejects only when there is certainly none. */
export function useSendPayment(target: Target): UseMutationResult<string, ApiError, Choices> {
  const { api, queryClient } = useSession();
  const store = useAppStore();
  const openCardPage = useCardPage();

  return useMutation({
    mutationKey: PAYING,
    onError: haptics.failure,
    async mutationFn(choices: Choices) {
      const id = newId();
      store.dispatch(paymentBegan(id));
      await store.flush();
      try {
        const payment = await api(checkoutRoutes.pay, { body: { id, target, ...choices } });
        queryClient.setQueryData(keyOf(paymentRoutes.get, { params: { id } }), payment);
        openCardPage(payment);
      } catch (error) {
        if (!certainlyRefused(error)) return id;
        store.dispatch(paymentEnded({ id, paidFor: null }));
        throw error;
      }
      return id;
    },
  });
}
