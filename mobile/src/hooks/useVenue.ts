import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { venueRoutes, type VenueDetail } from '@samobranka/core/contract/venues';
import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { loadedItems, useRead } from './requests';

function fromLoadedCard(queryClient: QueryClient, venueId: string): VenueDetail | undefined {
  const card = [venueRoutes.list, favouriteRoutes.list]
    .flatMap((list) => loadedItems(queryClient, list))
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
