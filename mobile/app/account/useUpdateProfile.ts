import { meRoutes } from '@samobranka/core/contract/accounts';
import { keyOf, useWrite, type Write } from '../../src/hooks/requests';
import { useSession } from '../../src/hooks/services';

/** Shows the saved profile from the reply, without waiting for it to be read again. */
export function useUpdateProfile(): Write<typeof meRoutes.update> {
  const { queryClient } = useSession();
  return useWrite(meRoutes.update, {
    onSuccess: (user) => queryClient.setQueryData(keyOf(meRoutes.read, {}), user),
  });
}
