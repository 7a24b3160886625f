import { menuRoutes } from '@samobranka/core/contract/menus';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listDishes, readWholeMenu } from './read-menu';

export const menuEndpoints: Endpoint[] = [
  endpoint(menuRoutes.list, ({ db }, { params, query }) => listDishes(db, params.id, query)),
  endpoint(menuRoutes.whole, (context, { params }) => readWholeMenu(context, params.id)),
];
