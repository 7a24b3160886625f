import type { Page } from '@samobranka/core/contract/common';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { venueRoutes, type VenueCard, type VenueDetail } from '@samobranka/core/contract/venues';
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { keyOf, useRead } from './requests';

function fromLoadedCard(queryClient: QueryClient, venueId: string): VenueDetail | undefined {
  const card = [keyOf(venueRoutes.list), keyOf(favouriteRoutes.list)]
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<Page<VenueCard>>>({ queryKey }))
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === venueId);
  if (!card) return undefined;
  const photos = card.cover ? [card.cover] : [];
  return { ...card, photos, description: '', averageBill: null, autoConfirm: false };
}

/** Answers at once from the venue's card, if a list has loaded one, while the rest arrives. */
export function useVenue(venueId: string): UseQueryResult<VenueDetail> {
  const queryClient = useQueryClient();
  // Unlike a placeholder, initial data stays on screen when the request fails.
  const fromCard = {
    initialData: () => fromLoadedCard(queryClient, venueId),
    initialDataUpdatedAt: 0,
  };
  return useRead(venueRoutes.detail, { params: { id: venueId } }, fromCard);
}
