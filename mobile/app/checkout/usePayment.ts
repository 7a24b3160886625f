import type { Page } from '@samobranka/core/contract/common';
import { paymentRoutes, type Payment } from '@samobranka/core/contract/payments';
import { isUnresolved } from '@samobranka/core/rules/payments';
import { SECOND } from '@samobranka/core/rules/time';
import { useIsMutating, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keyOf, useRead } from '../../src/hooks/requests';
import { useSession } from '../../src/hooks/services';
import { ApiError } from '../../src/services/api';
import { CACHE_LIFETIME } from '../../src/services/session';

export const PAYING = ['paying'];

const POLL_INTERVAL = 2 * SECOND;
const LATEST_RECEIPTS = { query: { limit: 40 } };

/** Keeps the latest receipts on the phone, so that even those never opened here open offline. */
export function useKeptReceipts(enabled: boolean): void {
  useRead(paymentRoutes.receipts, LATEST_RECEIPTS, { keepOffline: true, enabled });
}

export function hasEnded(payment: Payment | null | undefined): boolean {
  return payment === null || (payment !== undefined && !isUnresolved(payment.state));
}

function nullIfUnknown(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}

/**
 * Reads a payment, and keeps asking until its outcome is known. Null means that the request to pay
 * was lost on its way, so nothing was charged.
 */
export function usePayment(id: string | undefined): UseQueryResult<Payment | null> {
  const { api, queryClient } = useSession();
  // Asked too early, the server would not know the payment yet.
  const sending = useIsMutating({ mutationKey: PAYING }) > 0;
  const input = { params: { id: id ?? '' } };
  return useQuery({
    queryKey: keyOf(paymentRoutes.get, input),
    queryFn: () => api(paymentRoutes.get, input).catch(nullIfUnknown),
    enabled: id !== undefined && !sending,
    refetchInterval: ({ state }) => !hasEnded(state.data) && POLL_INTERVAL,
    placeholderData: () =>
      queryClient
        .getQueryData<Page<Payment>>(keyOf(paymentRoutes.receipts, LATEST_RECEIPTS))
        ?.items.find((receipt) => receipt.id === id),
    meta: { keepOffline: true },
    gcTime: CACHE_LIFETIME,
  });
}
