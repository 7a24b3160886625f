import { useDevice, useSession } from '../../src/hooks/services';
import { createApi, type Api } from '../../src/services/api';

/** For the request that ends a session, which the session's own client would cut off. */
export function usePartingApi(): Api {
  const { apiUrl } = useDevice();
  const token = useSession().token ?? '';
  const { signal } = new AbortController();
  return (route, input) =>
    createApi(apiUrl, { token, signal, onRefused: () => undefined })(route, input);
}
