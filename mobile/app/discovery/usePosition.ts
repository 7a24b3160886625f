import { distanceMetres, type Position } from '@samobranka/core/rules/distance';
import { SECOND } from '@samobranka/core/rules/time';
import { useQuery, useQueryClient, type FetchQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Linking } from 'react-native';
import type { LocationAccess, Locator } from '../../src/device/ports/locator';
import { useDevice } from '../../src/hooks/services';

const POSITION_TIMEOUT = 10 * SECOND;
const JITTER_METRES = 50;

function accessQuery(locator: Locator): FetchQueryOptions<LocationAccess> {
  // Always stale, so that it is read again on return from the phone's settings.
  return {
    queryKey: ['location', 'access'],
    queryFn: () => locator.access(),
    networkMode: 'always',
    staleTime: 0,
  };
}

function positionQuery(locator: Locator): FetchQueryOptions<Position | null> {
  return {
    queryKey: ['location', 'position'],
    async queryFn({ client, queryKey }) {
      const timeout = new Promise<null>((resolve) => setTimeout(resolve, POSITION_TIMEOUT, null));
      const position = await Promise.race([locator.position(), timeout]);
      const last = client.getQueryData<Position | null>(queryKey);
      // A phone at rest wanders a little, and each new position would reload the list.
      return position && last && distanceMetres(last, position) < JITTER_METRES ? last : position;
    },
    networkMode: 'always',
    meta: { keepOffline: true },
  };
}

export function useLocationAccess(): LocationAccess | undefined {
  return useQuery(accessQuery(useDevice().locator)).data;
}

/** Undefined while the phone is finding out, and null when it may not or cannot. */
export function usePosition(): Position | null | undefined {
  const access = useLocationAccess();
  const { data } = useQuery({
    ...positionQuery(useDevice().locator),
    enabled: access === 'granted',
  });
  return access === undefined || access === 'granted' ? data : null;
}

/** Gives a function that asks for access where it must, and reads the position afresh. */
export function useLocate(): () => Promise<Position | null> {
  const { locator } = useDevice();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const { queryKey } = accessQuery(locator);
    if (queryClient.getQueryData(queryKey) === 'blocked') {
      await Linking.openSettings();
      return null;
    }
    const access = await locator.ask();
    queryClient.setQueryData(queryKey, access);
    return access === 'granted'
      ? queryClient.fetchQuery({ ...positionQuery(locator), staleTime: 0 })
      : null;
  }, [locator, queryClient]);
}
