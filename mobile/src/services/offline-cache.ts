import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import type { KeyValueStorage } from '../device/ports/device';
import { CACHE_LIFETIME } from './session';

const KEY = 'offline-cache';
const KEPT_PAGES = 3;

/** Each kept page is read again, in turn, at every start; and Android cannot load over 2 MB. */
function firstPages(data: Partial<InfiniteData<unknown>> | null): unknown {
  if (!data?.pages || !data.pageParams) return data;
  return {
    pages: data.pages.slice(0, KEPT_PAGES),
    pageParams: data.pageParams.slice(0, KEPT_PAGES),
  };
}

/** Restores the replies marked `keepOffline`, and keeps saving them until `signal` aborts. */
export async function keepOfflineCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  signal: AbortSignal,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: KEY,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Saving is throttled, so one may come due after sign-out.
      setItem: (key, value) => (signal.aborted ? undefined : storage.setItem(key, value)),
    },
  });
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME,
    // Another release may expect replies of another shape.
    buster: version,
    dehydrateOptions: {
      // A write is never kept to go out later.
      shouldDehydrateMutation: () => false,
      // By the reply's own age, since each start sets the cache's timers anew.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keepOffline === true && Date.now() - state.dataUpdatedAt < CACHE_LIFETIME,
      serializeData: firstPages,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME } } },
  });
  signal.addEventListener('abort', stopSaving);
  // An unreadable cache has been discarded; the app starts without it.
  await restored.catch(() => undefined);
}

export function clearOfflineCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(KEY);
}
