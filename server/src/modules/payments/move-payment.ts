import { paymentSteps } from '@samobranka/core/rules/payments';
import { and, eq, inArray } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/connection';
import { payments, type PaymentRow } from '../../db/tables/payments';

export type PaymentChanges = PgUpdateSetSource<typeof payments>;

/**
 * The only way in which a payment changes state. Of several who try one step at once, one gets
 * the row and the rest get nothing, so whatever follows a step happens once.
 */
export async function movePayment(
  db: Executor,
  paymentId: string,
  step: keyof typeof paymentSteps,
  changes: PaymentChanges = {},
): Promise<PaymentRow | undefined> {
  const { from, to } = paymentSteps[step];
  const [payment] = await db
    .update(payments)
    .set({ ...changes, state: to })
    .where(and(eq(payments.id, paymentId), inArray(payments.state, from)))
    .returning();
  return payment;
}
