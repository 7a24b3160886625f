import { menuRoutes, type WholeMenu } from '@samobranka/core/contract/menus';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../../src/hooks/requests';

export function useMenu(venueId: string): UseQueryResult<WholeMenu> {
  return useRead(menuRoutes.whole, { params: { id: venueId } });
}
