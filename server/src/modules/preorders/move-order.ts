import { staffOrderSteps } from '@samobranka/core/rules/preorders';
import { allows } from '@samobranka/core/rules/steps';
import type { DataContext } from '../../context';
import type { StaffCaller } from '../../http/caller';
import { notFound } from '../../refusal';
import { notify } from '../inbox/notify';
import { makePointsSpendable } from '../payments/make-points-spendable';
import { cancelOrder } from './cancel-order';
import { changeOrder, wasPaid, withLockedOrder } from './order-rows';
import { wrongState } from './refusals';

export interface Move {
  orderId: string;
  step: keyof typeof staffOrderSteps;
  /** For `cancel`. */
  reason?: string;
}

/** A step that a colleague has just taken is not taken, or announced, again. */
export function moveOrder(
  context: DataContext,
  staff: StaffCaller,
  { orderId, step, reason }: Move,
): Promise<void> {
  return withLockedOrder(context, orderId, async (tx, order, now) => {
    if (order.venueId !== staff.venueId || !wasPaid(order)) throw notFound();
    const { to } = staffOrderSteps[step];
    if (step === 'cancel' ? order.cancelCause === 'staff' : order.state === to) return;
    if (!allows(staffOrderSteps[step], order.state)) throw wrongState(order.state);

    if (step === 'cancel') {
      return cancelOrder(tx, order, { cause: 'staff', reason, madeBy: staff.id }, now);
    }
    await changeOrder(tx, orderId, { state: to });
    if (order.state === 'paid') await makePointsSpendable(tx, order.paymentId);

    const { userId, venueId, number, pickupAt } = order;
    const about = { subjectId: orderId, venueId, number };
    const guest = { userIds: [userId] };
    if (step === 'accept')
      await notify(tx, { type: 'order_accepted', ...about, pickupAt }, guest, now);
    if (step === 'ready') await notify(tx, { type: 'order_ready', ...about }, guest, now);
  });
}
