import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { menuRoutes, type MenuItem } from '@samobranka/core/contract/menus';
import { postRoutes, type Post } from '@samobranka/core/contract/posts';
import { reviewRoutes, type Review } from '@samobranka/core/contract/reviews';
import { usePages, useRead, type PagedQuery } from '../../../src/hooks/requests';
import { useVenue } from '../../../src/hooks/useVenue';
import type { VenueTab } from '../params';

export interface VenueTabs {
  current: VenueTab;
  promotions: PagedQuery<Post>;
  menu: PagedQuery<MenuItem>;
  news: PagedQuery<Post>;
  reviews: PagedQuery<Review>;
  points: number;
}

/** What the first tab shows is asked for at once, beside the venue itself. The rest waits for its tab. */
export function useVenueTabs(venueId: string, current: VenueTab): VenueTabs {
  const params = { id: venueId };
  const balances = useRead(loyaltyRoutes.balances, { query: { venueId } });
  const promotions = usePages(postRoutes.ofVenue, { params, query: { kind: 'promotion' } });
  const reviews = usePages(reviewRoutes.ofVenue, { params });
  const besidePromotions = [useVenue(venueId), balances, reviews];

  function refetchOverview(): ReturnType<typeof promotions.refetch> {
    for (const query of besidePromotions) void query.refetch();
    return promotions.refetch();
  }

  return {
    current,
    promotions: { ...promotions, refetch: refetchOverview },
    menu: usePages(menuRoutes.list, { params }, { enabled: current === 'menu' }),
    news: usePages(postRoutes.ofVenue, { params }, { enabled: current === 'news' }),
    reviews,
    points: balances.data?.items[0]?.balance ?? 0,
  };
}
