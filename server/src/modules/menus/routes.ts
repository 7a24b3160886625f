import { menuRoutes } from '@samobranka/core/contract/menus';
import { MAX_PHOTO_BYTES } from '@samobranka/core/contract/photos';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { readUpload } from '../../http/upload';
import { orderCategories, renameCategory } from './categories';
import { addDish, changeDish, removeDish, replaceDishPhoto } from './dishes';
import { importUploadedMenu } from './import/import-menu';
import { menuLayout } from './import/layout';
import { listDishes, readWholeMenu } from './read-menu';

export const menuEndpoints: Endpoint[] = [
  endpoint(menuRoutes.list, ({ db }, { params, query }) => listDishes(db, params.id, query)),
  endpoint(menuRoutes.whole, (context, { params }) => readWholeMenu(context, params.id)),

  endpoint(menuRoutes.addDish, ({ db }, { caller, body }) => addDish(db, caller.venueId, body)),
  endpoint(menuRoutes.changeDish, ({ db }, { caller, params, body }) =>
    changeDish(db, caller, params.itemId, body),
  ),
  endpoint(menuRoutes.removeDish, ({ db }, { caller, params }) =>
    removeDish(db, caller.venueId, params.itemId),
  ),
  endpoint(menuRoutes.setPhoto, async ({ db }, { caller, params, request }) =>
    replaceDishPhoto(db, caller.venueId, params.itemId, await readUpload(request, MAX_PHOTO_BYTES)),
  ),
  endpoint(menuRoutes.removePhoto, ({ db }, { caller, params }) =>
    replaceDishPhoto(db, caller.venueId, params.itemId, null),
  ),
  endpoint(menuRoutes.orderCategories, ({ db }, { caller, body }) =>
    orderCategories(db, caller.venueId, body.names),
  ),
  endpoint(menuRoutes.renameCategory, ({ db }, { caller, body }) =>
    renameCategory(db, caller.venueId, body),
  ),
  endpoint(
    menuRoutes.importFile,
    async ({ db }, { caller: { venueId }, query, request, language }) =>
      importUploadedMenu(
        db,
        await readUpload(request, menuLayout.maxBytes),
        { venueId, ...query },
        language,
      ),
  ),
];
