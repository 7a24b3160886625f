import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { preorders } from '../../db/tables/preorders';
import { cancelOrder } from './cancel-order';
import { findOrder, lockOrder, signalOrder } from './order-rows';

/** Orders that staff have not accepted are cancelled and refunded. The rest stay, with no name. */
export async function eraseOrders(tx: Transaction, user: { id: string }, now: Date): Promise<void> {
  const isTheirs = eq(preorders.userId, user.id);
  const underWay = await tx
    .select({ id: preorders.id })
    .from(preorders)
    .where(and(isTheirs, eq(preorders.underWay, true)));

  for (const { id } of underWay) {
    await lockOrder(tx, id);
    const order = await findOrder(tx, id);
    if (order?.state === 'pending_payment' || order?.state === 'paid') {
      await cancelOrder(tx, order, { cause: 'guest' }, now);
    }
    if (order) await signalOrder(tx, order);
  }
  await tx.update(preorders).set({ pickupName: '', note: '', cancelReason: null }).where(isTheirs);
}
