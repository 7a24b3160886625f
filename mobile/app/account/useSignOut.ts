import { authRoutes } from '@samobranka/core/contract/accounts';
import { useSessionKeeper } from '../../src/hooks/services';
import { usePartingApi } from './usePartingApi';

/** Works offline too: the phone forgets the token, which then expires unused. */
export function useSignOut(): () => void {
  const keeper = useSessionKeeper();
  const api = usePartingApi();
  return () => {
    api(authRoutes.signOut, {}).catch(() => undefined);
    void keeper.signOut();
  };
}
