import type { PreorderTarget } from '@samobranka/core/contract/preorders';
import { eq } from 'drizzle-orm';
import { only } from '../../db/connection';
import { payments } from '../../db/tables/payments';
import { preorders } from '../../db/tables/preorders';
import { found } from '../../refusal';
import { neverStarted } from '../payments/end-payment';
import type { Payable } from '../payments/payable';
import { requestRefund } from '../payments/request-refund';
import { changeOrder, findOrder, lockOrder, signalOrder } from './order-rows';
import { placeOrder } from './place-order';
import { priceOrder, type OrderDraft } from './price-order';

export const preorderPayable: Payable<PreorderTarget, OrderDraft> = {
  // Otherwise ordering, spending the points and cancelling would be free food.
  earnsPendingPoints: true,

  lock: lockOrder,

  price: priceOrder,

  async reserve(tx, { id: paymentId, targetId: id, userId, venueId }, draft, now) {
    const attempt = { ...draft, paymentId, unpaidSince: null };
    const stored = await tx
      .insert(preorders)
      .values({ id, userId, venueId, state: 'pending_payment', createdAt: now, ...attempt })
      .onConflictDoUpdate({ target: preorders.id, set: attempt })
      .returning();
    await signalOrder(tx, only(stored));
  },

  async settle(tx, payment, now) {
    const order = found(await findOrder(tx, payment.targetId));
    if (order.state === 'pending_payment') return placeOrder(tx, order, now);
    // It was cancelled after capture had been asked for.
    await requestRefund(tx, { paymentId: payment.id, cause: 'order_cancelled' }, now);
  },

  async release(tx, { targetId: id }, now) {
    const attempts = await tx
      .select({ failureReason: payments.failureReason })
      .from(payments)
      .where(eq(payments.targetId, id));
    if (!attempts.every(neverStarted)) return changeOrder(tx, id, { unpaidSince: now });

    const removed = await tx.delete(preorders).where(eq(preorders.id, id)).returning();
    await signalOrder(tx, only(removed));
  },

  async refunded(tx, { targetId: id }) {
    // A collected order that a manager refunds stays collected.
    const order = await findOrder(tx, id);
    if (order?.state === 'cancelled') await changeOrder(tx, id, { state: 'refunded' });
  },
};
