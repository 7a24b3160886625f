import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listBalances, listEntries } from './list-loyalty';

export const loyaltyEndpoints: Endpoint[] = [
  endpoint(loyaltyRoutes.balances, (context, { caller, query }) =>
    listBalances(context, caller.id, query),
  ),
  endpoint(loyaltyRoutes.entries, ({ db }, { caller, params, query }) =>
    listEntries(db, { userId: caller.id, venueId: params.venueId }, query),
  ),
];
