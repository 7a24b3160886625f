import { tillRoutes } from '@samobranka/core/contract/tills';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { createTillKey, listTillKeys, revokeTillKey } from './till-keys';

export const tillEndpoints: Endpoint[] = [
  endpoint(tillRoutes.list, ({ db }, { caller, query }) => listTillKeys(db, caller.venueId, query)),
  endpoint(tillRoutes.create, (context, { caller, body }) =>
    createTillKey(context, caller.venueId, body.name),
  ),
  endpoint(tillRoutes.revoke, ({ db }, { caller, params }) =>
    revokeTillKey(db, caller.venueId, params.id),
  ),
];
