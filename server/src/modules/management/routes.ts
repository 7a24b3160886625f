import { managementRoutes } from '@samobranka/core/contract/management';
import { MAX_PHOTO_BYTES } from '@samobranka/core/contract/photos';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { readUpload } from '../../http/upload';
import { changeVenue } from './change-venue';
import { readManagedVenue } from './managed-venue';
import { addVenuePhoto, makeCover, removeVenuePhoto } from './venue-photos';

export const managementEndpoints: Endpoint[] = [
  endpoint(managementRoutes.venue, (context, { caller }) =>
    readManagedVenue(context, caller.venueId),
  ),
  endpoint(managementRoutes.change, (context, { caller, body }) =>
    changeVenue(context, caller.venueId, body),
  ),
  endpoint(managementRoutes.pause, (context, { caller, body }) =>
    changeVenue(context, caller.venueId, body),
  ),
  endpoint(managementRoutes.addPhoto, async (context, { caller, request }) =>
    addVenuePhoto(context, caller.venueId, await readUpload(request, MAX_PHOTO_BYTES)),
  ),
  endpoint(managementRoutes.makeCover, (context, { caller, params }) =>
    makeCover(context, caller.venueId, params.id),
  ),
  endpoint(managementRoutes.removePhoto, (context, { caller, params }) =>
    removeVenuePhoto(context, caller.venueId, params.id),
  ),
];
