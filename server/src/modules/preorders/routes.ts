import { preorderRoutes, type Preorder } from '@samobranka/core/contract/preorders';
import type { Context } from '../../context';
import type { StaffCaller } from '../../http/caller';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { cancelOwnOrder } from './cancel-order';
import { moveOrder, type Move } from './move-order';
import { listOwnOrders, listQueue, readOrder } from './read-orders';

async function moved(context: Context, staff: StaffCaller, move: Move): Promise<Preorder> {
  await moveOrder(context, staff, move);
  return readOrder(context.db, move.orderId);
}

export const preorderEndpoints: Endpoint[] = [
  endpoint(preorderRoutes.mine, ({ db }, { caller, query }) => listOwnOrders(db, caller.id, query)),
  endpoint(preorderRoutes.cancel, async (context, { caller, params }) => {
    await cancelOwnOrder(context, caller.id, params.id);
    return readOrder(context.db, params.id);
  }),

  endpoint(preorderRoutes.queue, ({ db }, { caller, query }) =>
    listQueue(db, caller.venueId, query),
  ),
  ...(['accept', 'ready', 'collect'] as const).map((step) =>
    endpoint(preorderRoutes[step], (context, { caller, params }) =>
      moved(context, caller, { orderId: params.id, step }),
    ),
  ),
  endpoint(preorderRoutes.staffCancel, (context, { caller, params, body }) =>
    moved(context, caller, { orderId: params.id, step: 'cancel', reason: body.reason }),
  ),
];
