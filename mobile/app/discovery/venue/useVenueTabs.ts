import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { menuRoutes, type MenuItem } from '@samobranka/core/contract/menus';
import { postRoutes, type Post } from '@samobranka/core/contract/posts';
import { reviewRoutes, type Review } from '@samobranka/core/contract/reviews';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePages, useRead, type PagedQuery } from '../../../src/hooks/requests';
import { useVenue } from '../../../src/hooks/useVenue';
import { useRating, type RatingQuery } from '../../reviews/useRating';
import type { VenueTab } from '../params';

export interface VenueTabs {
  current: VenueTab;
  promotions: PagedQuery<Post>;
  menu: PagedQuery<MenuItem>;
  news: PagedQuery<Post>;
  reviews: PagedQuery<Review>;
  rating: RatingQuery;
  points: number;
  /** What the overview shows besides promotions, to be refetched with them. */
  overviewQueries: Pick<UseQueryResult, 'refetch'>[];
}

/** The overview and reviews load in parallel with the venue. The menu and news load on demand. */
export function useVenueTabs(venueId: string, current: VenueTab): VenueTabs {
  const params = { id: venueId };
  const venue = useVenue(venueId);
  const balances = useRead(loyaltyRoutes.balances, { query: { venueId } });
  const reviews = usePages(reviewRoutes.ofVenue, { params });

  return {
    current,
    promotions: usePages(postRoutes.ofVenue, { params, query: { kind: 'promotion' } }),
    menu: usePages(menuRoutes.list, { params }, { enabled: current === 'menu' }),
    news: usePages(postRoutes.ofVenue, { params }, { enabled: current === 'news' }),
    reviews,
    rating: useRating(venueId),
    points: balances.data?.items[0]?.balance ?? 0,
    overviewQueries: [venue, balances, reviews],
  };
}
