import { paymentRoutes, type Payment } from '@samobranka/core/contract/payments';
import { isUnresolved } from '@samobranka/core/rules/payments';
import { SECOND } from '@samobranka/core/rules/time';
import { useIsMutating, type UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../src/hooks/requests';
import type { ApiError } from '../../src/services/api';

export const PAYING = ['paying'];

const POLL_INTERVAL = 2 * SECOND;

/** The request to pay was lost on its way, so nothing was charged. */
export function neverArrived(error: ApiError | null): boolean {
  return error?.status === 404;
}

/** Reads a payment, and keeps asking until its outcome is known. */
export function usePayment(id: string | null): UseQueryResult<Payment> {
  // Asked too early, the server would not know the payment yet.
  const sending = useIsMutating({ mutationKey: PAYING }) > 0;
  return useRead(
    paymentRoutes.get,
    { params: { id: id ?? '' } },
    {
      keepOffline: true,
      enabled: id !== null && !sending,
      refetchInterval: ({ state: { data, error } }) =>
        (data ? isUnresolved(data.state) : !neverArrived(error)) && POLL_INTERVAL,
    },
  );
}
