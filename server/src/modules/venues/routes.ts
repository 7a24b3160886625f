import { venueRoutes } from '@samobranka/core/contract/venues';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listVenues } from './list-venues';
import { showMap } from './map/show-map';
import { showVenue } from './show-venue';

export const venueEndpoints: Endpoint[] = [
  endpoint(venueRoutes.list, (context, { query, caller }) =>
    listVenues(context, query, caller.city),
  ),
  endpoint(venueRoutes.map, (context, { query }) => showMap(context, query)),
  endpoint(venueRoutes.detail, (context, { params }) => showVenue(context, params.id)),
];
