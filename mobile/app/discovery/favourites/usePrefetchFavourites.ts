import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { useRead } from '../../../src/hooks/requests';
import { useSavedVenues } from './useSavedVenues';

/**
 * Requests the saved ids in parallel with the venue list, before any heart mounts, and caches the
 * saved venues so that Favourites opens offline. Neither reply re-renders the caller.
 */
export function usePrefetchFavourites(): void {
  useRead(favouriteRoutes.ids, {}, { keepOffline: true, notifyOnChangeProps: [] });
  useSavedVenues();
}
