import { UNANSWERED_ORDER_GRACE, UNPAID_ORDER_LIFETIME } from '@samobranka/core/rules/preorders';
import { before, SECOND } from '@samobranka/core/rules/time';
import { and, eq, lte, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { preorders } from '../../db/tables/preorders';
import { processBatches } from '../../jobs/process-batches';
import { cancelOrder } from './cancel-order';
import { withLockedOrder } from './order-rows';

export const EXPIRY_PERIOD = 30 * SECOND;
const BATCH_SIZE = 40;

/** Cancels orders that the guest left unpaid, and refunds those that staff left unanswered. */
export async function expireOrders(context: Context): Promise<void> {
  const now = context.clock.now();
  const { id, state, unpaidSince, pickupAt } = preorders;
  const isOverdue = or(
    and(eq(state, 'pending_payment'), lte(unpaidSince, before(now, UNPAID_ORDER_LIFETIME))),
    and(eq(state, 'paid'), lte(pickupAt, before(now, UNANSWERED_ORDER_GRACE))),
  );

  await processBatches(context, {
    batchSize: BATCH_SIZE,
    timeoutMs: EXPIRY_PERIOD,
    readBatch: (limit) => context.db.select({ id }).from(preorders).where(isOverdue).limit(limit),
    processRow: (overdue) =>
      withLockedOrder(context, overdue.id, async (tx, order) => {
        const isStillOverdue = await tx.$count(preorders, and(eq(id, order.id), isOverdue));
        const cause = order.state === 'paid' ? 'unanswered' : 'unpaid';
        if (isStillOverdue) await cancelOrder(tx, order, { cause }, now);
      }),
  });
}
