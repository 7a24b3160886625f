import { paymentSteps } from '@samobranka/core/rules/payments';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { only, type Executor } from '../../db/connection';
import { payments, type PaymentRow } from '../../db/tables/payments';
import type { ServicePayment } from '../../gateways/payment-service';

/**
 * The only way in which a payment changes state. Of several who try one step at once, one gets
 * the row and the rest get nothing, so whatever follows a step happens once.
 */
export async function movePayment(
  db: Executor,
  paymentId: string,
  step: keyof typeof paymentSteps,
  changes: Partial<PaymentRow> = {},
): Promise<PaymentRow | undefined> {
  const { from, to } = paymentSteps[step];
  const [payment] = await db
    .update(payments)
    .set({ ...changes, state: to })
    .where(and(eq(payments.id, paymentId), inArray(payments.state, from)))
    .returning();
  return payment;
}

/** What a payment keeps of the service's answer. */
export function factsOf({ ref, status, confirmationUrl }: ServicePayment): Partial<PaymentRow> {
  const isFinal = status === 'succeeded' || status === 'canceled';
  return {
    charge: null,
    providerRef: ref,
    providerStatus: status,
    confirmationUrl: confirmationUrl ?? null,
    ...(isFinal && { checkAt: null }),
  };
}

export async function reloadPayment(db: Executor, paymentId: string): Promise<PaymentRow> {
  return only(await db.select().from(payments).where(eq(payments.id, paymentId)));
}

/** Keeps an answer that changes no state, unless a final one has overtaken it. */
export async function noteAnswer(
  db: Executor,
  paymentId: string,
  facts: Partial<PaymentRow>,
): Promise<PaymentRow> {
  const [payment] = await db
    .update(payments)
    .set(facts)
    .where(
      and(
        eq(payments.id, paymentId),
        or(isNotNull(payments.checkAt), isNull(payments.providerRef)),
      ),
    )
    .returning();
  return payment ?? reloadPayment(db, paymentId);
}
