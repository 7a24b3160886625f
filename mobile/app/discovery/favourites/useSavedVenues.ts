import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import type { VenueCard } from '@samobranka/core/contract/venues';
import { usePages, type PagedQuery } from '../../../src/hooks/requests';

export function useSavedVenues(): PagedQuery<VenueCard> {
  return usePages(favouriteRoutes.list, {}, { keepOffline: true });
}
