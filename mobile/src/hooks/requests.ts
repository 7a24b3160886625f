import type { Page } from '@samobranka/core/contract/common';
import type { AnyInput, Input, Reply, Route, Subject } from '@samobranka/core/contract/route';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { ApiError } from '../services/api';
import { haptics } from '../services/haptics';
import { CACHE_LIFETIME } from '../services/session';
import { useSession } from './services';

/** Without `input`, the prefix of all the route's cached replies. */
export function keyOf<R extends Route>(route: R, input?: Input<R>): QueryKey {
  return input ? [route.subject, route.path, input] : [route.subject, route.path];
}

interface Keeping {
  /** Saves the reply on the phone, to be shown after a cold start and offline. */
  keepOffline?: boolean;
}

const KEPT = { meta: { keepOffline: true }, gcTime: CACHE_LIFETIME };

type ReadOptions<R, Data> = Keeping &
  Omit<UseQueryOptions<Reply<R>, ApiError, Data>, 'queryKey' | 'queryFn'>;

export function useRead<R extends Route, Data = Reply<R>>(
  route: R,
  input: Input<R>,
  { keepOffline, ...options }: ReadOptions<R, Data> = {},
): UseQueryResult<Data> {
  const { api } = useSession();
  return useQuery({
    queryKey: keyOf(route, input),
    queryFn: () => api(route, input),
    ...(keepOffline && KEPT),
    ...options,
  });
}

type ItemOf<R> = Reply<R> extends Page<infer Item> ? Item : never;

/** Its `data` is the items of all the pages loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagesOptions extends Keeping {
  enabled?: boolean;
  /** Keeps showing the last list while one for new input loads. */
  keepPrevious?: boolean;
  /** Loads every page without waiting for a scroll. */
  whole?: boolean;
}

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** All that `usePages` has loaded of a route, whatever the input. */
export function loadedItems<R extends Route>(queryClient: QueryClient, route: R): ItemOf<R>[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<ItemOf<R>>>>({ queryKey: keyOf(route) })
    .flatMap(([, list]) => (list ? itemsOf(list) : []));
}

export function usePages<R extends Route>(
  route: R,
  input: Input<R>,
  { keepOffline, keepPrevious, whole, enabled }: PagesOptions = {},
): PagedQuery<ItemOf<R>> {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: [...keyOf(route, input), 'pages'],
    queryFn: ({ pageParam }) => {
      const cursor = pageParam ?? undefined;
      const page = { ...input, query: { ...(input as AnyInput).query, cursor } };
      return api(route, page) as Promise<Page<ItemOf<R>>>;
    },
    // Null, because that is what an undefined one becomes when the list is saved on the phone.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<ItemOf<R>>,
    placeholderData: keepPrevious ? (previous) => previous : undefined,
    enabled,
    ...(keepOffline && KEPT),
  });

  const { fetchNextPage } = query;
  const wantsMore = whole && query.hasNextPage && !query.isFetching && !query.isError;
  const loadedAt = whole && query.dataUpdatedAt;
  useEffect(() => {
    if (wantsMore) void fetchNextPage({ cancelRefetch: false });
  }, [wantsMore, loadedAt, fetchNextPage]);

  return query;
}

interface WriteOptions<R, Undo> extends Omit<
  UseMutationOptions<Reply<R>, ApiError, Input<R>, Undo>,
  'mutationFn' | 'onSettled'
> {
  /** Subjects that the write changes besides its own. */
  refreshes?: Subject[];
}

export type Write<R> = UseMutationResult<Reply<R>, ApiError, Input<R>>;

export function showFailure(error: unknown): void {
  // A request cut off by signing out has nobody left to tell.
  if (!(error instanceof ApiError)) return;
  haptics.failure();
  toast.error(error.message);
}

/** A failure shows the server's reason in a toast, unless `onError` takes that over. */
export function useWrite<R extends Route, Undo = unknown>(
  route: R,
  { refreshes = [], ...options }: WriteOptions<R, Undo> = {},
): Write<R> {
  const session = useSession();
  return useMutation({
    mutationFn: (input: Input<R>) => session.api(route, input),
    onError: showFailure,
    // After a refusal too, since it usually means that the screen was behind.
    onSettled: () => void session.refresh(route.subject, ...refreshes),
    ...options,
  });
}
