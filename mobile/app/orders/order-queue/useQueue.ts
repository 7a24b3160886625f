import { preorderRoutes, type Preorder } from '@samobranka/core/contract/preorders';
import { usePages, type PagedQuery } from '../../../src/hooks/requests';

export function useQueue(enabled = true): PagedQuery<Preorder> {
  return usePages(preorderRoutes.queue, {}, { enabled, whole: true });
}

/** How many paid orders staff have yet to accept. */
export function useNewOrders(enabled: boolean): number {
  return useQueue(enabled).data?.filter(({ state }) => state === 'paid').length ?? 0;
}
