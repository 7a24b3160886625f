import { visitorRoutes } from '@samobranka/core/contract/visitors';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { networkOf } from '../../limits/network';
import { admitVisitor } from './admit-visitor';

export const visitorEndpoints: Endpoint[] = [
  endpoint(visitorRoutes.arrive, (context, { body, request, language }) =>
    admitVisitor(context, body, { address: networkOf(request), language }),
  ),
];
