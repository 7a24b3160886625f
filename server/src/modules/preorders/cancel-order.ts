import type { CancelCause } from '@samobranka/core/contract/preorders';
import { guestCancelStep } from '@samobranka/core/rules/preorders';
import { allows } from '@samobranka/core/rules/steps';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import type { PreorderRow } from '../../db/tables/preorders';
import { notFound } from '../../refusal';
import { notify } from '../inbox/notify';
import { endPayment } from '../payments/end-payment';
import { requestRefund } from '../payments/request-refund';
import { changeOrder, wasPaid, withLockedOrder } from './order-rows';
import { preorderPayable } from './preorder-payable';
import { wrongState } from './refusals';

interface Cancellation {
  cause: CancelCause;
  reason?: string;
  /** The staff member. */
  madeBy?: string;
}

/** Ends an order, returns whatever it took, and tells the side that did not ask for it. */
export async function cancelOrder(
  tx: Transaction,
  order: PreorderRow,
  { cause, reason, madeBy }: Cancellation,
  now: Date,
): Promise<void> {
  const { id, userId, venueId, paymentId } = order;
  await changeOrder(tx, id, { state: 'cancelled', cancelCause: cause, cancelReason: reason });
  if (!wasPaid(order)) {
    await endPayment(tx, preorderPayable, { paymentId, reason: 'order_cancelled' }, now);
    return;
  }

  await requestRefund(tx, { paymentId, cause: 'order_cancelled', reason, madeBy }, now);
  const about = { subjectId: id, venueId, number: order.number };
  if (cause !== 'staff') {
    await notify(tx, { type: 'staff_order_cancelled', ...about }, { staffOf: venueId }, now);
  }
  if (cause !== 'guest') {
    const event = { type: 'order_cancelled', ...about, reason: reason ?? null } as const;
    await notify(tx, event, { userIds: [userId] }, now);
  }
}

export function cancelOwnOrder(
  context: DataContext,
  userId: string,
  orderId: string,
): Promise<void> {
  return withLockedOrder(context, orderId, async (tx, order, now) => {
    if (order.userId !== userId) throw notFound();
    // A repeat after a lost reply.
    if (order.cancelCause === 'guest') return;
    if (!allows(guestCancelStep, order.state)) throw wrongState(order.state);
    await cancelOrder(tx, order, { cause: 'guest' }, now);
  });
}
