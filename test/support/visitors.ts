import type { Bill } from '@samobranka/core/contract/bills';
import { visitorRoutes, type Visitor } from '@samobranka/core/contract/visitors';
import { apiClient, type ApiClient } from './api-client';
import { tokenOf } from './bills';

/** A friend without the app, who has opened the bill's page. */
export async function addVisitor(
  { url }: { url: string },
  bill: Bill,
  displayName?: string,
): Promise<Visitor & ApiClient> {
  const body = { token: tokenOf(bill), displayName };
  const visitor = await apiClient(url).call(visitorRoutes.arrive, { body });
  return { ...visitor, ...apiClient(url, visitor.token) };
}
