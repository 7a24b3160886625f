import { managementRoutes, type ManagedVenue } from '@samobranka/core/contract/management';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { keyOf, showFailure, useRead, useWrite, type Write } from '../../src/hooks/requests';
import type { ApiError } from '../../src/services/api';

type ManagementRoute = (typeof managementRoutes)[keyof typeof managementRoutes];

export function useManagedVenue(): UseQueryResult<ManagedVenue> {
  return useRead(managementRoutes.venue, {}, { keepOffline: true });
}

/** Every write to the venue answers with all of it, so the screens show the change at once. */
export function useVenueWrite<R extends ManagementRoute>(
  route: R,
  onError: (error: ApiError) => void = showFailure,
): Write<R> {
  const queryClient = useQueryClient();
  return useWrite(route, {
    refreshes: ['venues', 'bookings', 'preorders'],
    onSuccess: (venue) =>
      queryClient.setQueryData<ManagedVenue>(keyOf(managementRoutes.venue, {}), venue),
    onError,
  });
}
