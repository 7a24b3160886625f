import { meRoutes } from '@samobranka/core/contract/accounts';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { readProfile, updateProfile } from './profile';

export const accountEndpoints: Endpoint[] = [
  endpoint(meRoutes.read, (context, { caller }) => readProfile(context, caller.id)),
  endpoint(meRoutes.update, (context, { caller, body }) => updateProfile(context, caller.id, body)),
];
