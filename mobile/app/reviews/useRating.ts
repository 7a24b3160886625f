import { reviewRoutes } from '@samobranka/core/contract/reviews';
import type { Reply } from '@samobranka/core/contract/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../src/hooks/requests';

export type RatingQuery = UseQueryResult<Reply<typeof reviewRoutes.rating>>;

export function useRating(venueId: string): RatingQuery {
  return useRead(reviewRoutes.rating, { params: { id: venueId } });
}
