import { meRoutes, type User } from '@samobranka/core/contract/accounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from './requests';
import { useSession } from './services';

/** The signed-in user. Kept on the phone, so that the app opens offline. */
export function useMe(): UseQueryResult<User> {
  const { token } = useSession();
  return useRead(meRoutes.read, {}, { keepOffline: true, enabled: token !== null });
}
