import { and, eq, isNotNull } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { payments } from '../../db/tables/payments';
import { preorders } from '../../db/tables/preorders';
import type { StaffCaller } from '../../http/caller';
import { found, Refusal } from '../../refusal';
import { withTargetLocked } from '../payments/payable';
import { requestRefund } from '../payments/request-refund';
import { payables } from './payables';

function orderInQueue(): Refusal {
  return new Refusal(409, 'order_in_queue', {
    ru: 'Этот заказ ещё не выдан. Отмените его в очереди заказов, и деньги вернутся гостю',
    en: 'This order has not been collected. Cancel it in the queue, and the money goes back',
  });
}

/** Asking again changes nothing, so a manager may safely repeat it after a lost reply. */
export async function refundByManager(
  context: DataContext,
  manager: StaffCaller,
  paymentId: string,
  reason: string,
): Promise<void> {
  const [payment] = await context.db
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.id, paymentId),
        eq(payments.venueId, manager.venueId),
        isNotNull(payments.capturedAt),
      ),
    );
  const { targetType, targetId } = found(payment);

  await withTargetLocked(context, payables[targetType], targetId, async (tx, now) => {
    const isInQueue = and(eq(preorders.id, targetId), eq(preorders.underWay, true));
    if (targetType === 'preorder' && (await tx.$count(preorders, isInQueue))) throw orderInQueue();
    await requestRefund(tx, { paymentId, cause: 'manager', reason, madeBy: manager.id }, now);
  });
}
