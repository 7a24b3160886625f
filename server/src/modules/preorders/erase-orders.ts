import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { preorders } from '../../db/tables/preorders';
import { cancelOrder } from './cancel-order';
import { signalOrder } from './order-rows';

/**
 * Orders that staff have not accepted are cancelled and refunded. The rest stay, with no name.
 * The caller holds the locks of the person's orders that are under way.
 */
export async function eraseOrders(tx: Transaction, user: { id: string }, now: Date): Promise<void> {
  const isTheirs = eq(preorders.userId, user.id);
  const underWay = await tx
    .select()
    .from(preorders)
    .where(and(isTheirs, eq(preorders.underWay, true)));

  for (const order of underWay) {
    if (order.state === 'pending_payment' || order.state === 'paid') {
      await cancelOrder(tx, order, { cause: 'guest' }, now);
    }
    await signalOrder(tx, order);
  }
  await tx.update(preorders).set({ pickupName: '', note: '', cancelReason: null }).where(isTheirs);
}
