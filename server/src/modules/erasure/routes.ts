import { meRoutes } from '@samobranka/core/contract/accounts';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { erasePerson } from './erase-person';

export const erasureEndpoints: Endpoint[] = [
  endpoint(meRoutes.erase, (context, { caller }) => erasePerson(context, caller.id)),
];
