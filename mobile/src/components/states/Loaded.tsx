import { onlineManager, type RefetchOptions, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Scroll } from '../page/Scroll';
import { Failure } from './Failure';
import { CardBones, Skeleton } from './Skeleton';

export interface Loadable<Data> extends Pick<UseQueryResult, 'error' | 'fetchStatus'> {
  data: Data | undefined;
  refetch: (options?: RefetchOptions) => Promise<unknown>;
}

interface NotLoadedProps {
  query: Loadable<unknown>;
  /** Bones in the shape of what is coming. */
  skeleton?: ReactNode;
  /** For a part of a page or a sheet that already scrolls and has its margins. */
  inline?: boolean;
}

export function NotLoaded(props: NotLoadedProps & { onRetry?: () => unknown }): ReactElement {
  const { query, skeleton = <CardBones />, inline, onRetry = query.refetch } = props;
  const { error, fetchStatus } = query;
  const stuck = fetchStatus === 'paused' || (error && fetchStatus === 'idle');
  if (!stuck) return <Skeleton>{skeleton}</Skeleton>;

  function retry(): void {
    // Offline, React Query would hold the request back instead of trying it.
    onlineManager.setOnline(true);
    void onRetry();
  }
  return <Failure message={error?.message} compact={inline} onRetry={retry} />;
}

interface LoadedProps<Data> extends NotLoadedProps {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, however old; until there is any, its skeleton or why it failed. */
export function Loaded<Data>({ query, skeleton, inline, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  const state = <NotLoaded query={query} skeleton={skeleton} inline={inline} />;
  return inline ? state : <Scroll>{state}</Scroll>;
}
