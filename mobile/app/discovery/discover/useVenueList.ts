import type { Input } from '@samobranka/core/contract/route';
import { venueRoutes, type VenueCard } from '@samobranka/core/contract/venues';
import { useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keyOf, usePages, type PagedQuery } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { useWhereabouts } from '../useWhereabouts';
import { anyChosen, toQuery, type Search, type Sort } from './filters';

type ListInput = Input<typeof venueRoutes.list>;

function keptLists(city: string): QueryFilters {
  return {
    queryKey: keyOf(venueRoutes.list, { query: { city } }),
    predicate: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
  };
}

/** The phone keeps one unfiltered list per city, and offline shows it wherever it was loaded. */
export function useVenueList(search: Search, sort: Sort): PagedQuery<VenueCard> {
  const queryClient = useQueryClient();
  const online = useOnline();
  const { origin } = useWhereabouts();
  const keepOffline = !search.text && !anyChosen(search.filters) && sort === 'distance';

  const [kept] =
    keepOffline && !online ? queryClient.getQueryCache().findAll(keptLists(search.city)) : [];
  const input = kept
    ? (kept.queryKey[2] as ListInput)
    : { query: { ...toQuery(search), ...origin, sort } };
  const venues = usePages(venueRoutes.list, input, { keepOffline, keepPrevious: online });

  const keptAt = keepOffline && venues.dataUpdatedAt;
  useEffect(() => {
    if (keptAt) queryClient.removeQueries({ ...keptLists(search.city), type: 'inactive' });
  }, [keptAt, queryClient, search.city]);

  return venues;
}
