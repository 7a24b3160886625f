import type { Subject } from '@samobranka/core/contract/route';
import { DAY, SECOND } from '@samobranka/core/rules/time';
import { QueryClient } from '@tanstack/react-query';
import { ApiError, createApi, type Api, type Credentials } from './api';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { keepOffline?: boolean };
  }
}

/** Under the 24 days that a timer can hold. */
export const CACHE_LIFETIME = 14 * DAY;

/** Subjects that are worked out from another, and so change with it. */
const derived: Partial<Record<Subject, Subject>> = {
  bills: 'reports',
  preorders: 'reports',
  payments: 'reports',
};

/** One user's way to the server, with a cache that nobody else ever shares. */
export interface Session {
  token: string | null;
  api: Api;
  queryClient: QueryClient;
  /** Refetches what is on screen about these subjects, and marks the rest stale. */
  refresh(...subjects: Subject[]): Promise<void>;
}

export function createSession(apiUrl: string, credentials?: Credentials): Session {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND,
        // A refusal will not change, and a timeout has already taken its 15 seconds.
        retry: (failures, error) => failures < 1 && (error.status ?? 0) >= 500,
      },
      // By default a write made offline would be held and sent later, unasked.
      mutations: { networkMode: 'always' },
    },
  });
  return {
    token: credentials?.token ?? null,
    api: createApi(apiUrl, credentials),
    queryClient,
    async refresh(...subjects) {
      const changed = new Set(
        subjects.flatMap((subject) => [subject, derived[subject] ?? subject]),
      );
      await Promise.all(
        [...changed].map(async (subject) => {
          // A first load under way is not restarted by itself, and may predate the change.
          await queryClient.cancelQueries({ queryKey: [subject] });
          await queryClient.invalidateQueries({ queryKey: [subject] });
        }),
      );
    },
  };
}
