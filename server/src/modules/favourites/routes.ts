import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { removeFavourite, saveFavourite } from './change-favourites';
import { listFavouriteIds, listFavourites } from './list-favourites';

export const favouriteEndpoints: Endpoint[] = [
  endpoint(favouriteRoutes.list, (context, { caller, query }) =>
    listFavourites(context, caller.id, query),
  ),
  endpoint(favouriteRoutes.ids, async ({ db }, { caller }) => ({
    venueIds: await listFavouriteIds(db, caller.id),
  })),
  endpoint(favouriteRoutes.save, (context, { caller, params }) =>
    saveFavourite(context, caller.id, params.venueId),
  ),
  endpoint(favouriteRoutes.remove, ({ db }, { caller, params }) =>
    removeFavourite(db, caller.id, params.venueId),
  ),
];
