import { and, eq, isNotNull } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { payments } from '../../db/tables/payments';
import type { StaffCaller } from '../../http/caller';
import { found } from '../../refusal';
import { withTargetLocked } from '../payments/payable';
import { requestRefund } from '../payments/request-refund';
import { payables } from './payables';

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
    await requestRefund(tx, { paymentId, cause: 'manager', reason, madeBy: manager.id }, now);
  });
}
