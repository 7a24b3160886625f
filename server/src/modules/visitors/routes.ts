import { visitorRoutes } from '@samobranka/core/contract/visitors';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { admitVisitor } from './admit-visitor';

export const visitorEndpoints: Endpoint[] = [
  endpoint(visitorRoutes.arrive, (context, { body, request, language }) =>
    admitVisitor(context, body, { address: request.ip, language }),
  ),
];
