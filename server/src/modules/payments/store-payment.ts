import { paymentSteps } from '@samobranka/core/rules/payments';
import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { only, prepared, type Executor, type Transaction } from '../../db/connection';
import { given } from '../../db/given';
import { payments, type PaymentRow } from '../../db/tables/payments';
import type { ServicePayment } from '../../gateways/payment-service';

const openingColumns = [
  ...(['id', 'userId', 'venueId', 'targetType', 'targetId', 'requestHash'] as const),
  ...(['table', 'lines', 'subtotal', 'amount', 'tip', 'tipStaffId'] as const),
  ...(['pointsUsed', 'pointsEarned', 'pointsPending'] as const),
  ...(['method', 'savesCard', 'charge', 'checkAt', 'createdAt', 'expiresAt'] as const),
];
type OpeningColumn = (typeof openingColumns)[number];

const insertion = prepared((db) => {
  const values = Object.fromEntries(openingColumns.map((name) => [name, given(name)]));
  return db
    .insert(payments)
    .values({ ...(values as Record<OpeningColumn, SQL>), state: 'created' })
    .onConflictDoNothing({ target: payments.id })
    .returning()
    .prepare('insert_payment');
});

/** Resolves to nothing when the id is taken. */
export async function insertPayment(
  db: Executor,
  values: Pick<PaymentRow, OpeningColumn>,
): Promise<PaymentRow | undefined> {
  // The driver would send a list as an SQL array.
  const [payment] = await insertion(db).execute({ ...values, lines: JSON.stringify(values.lines) });
  return payment;
}

/** What has happened to a payment: the service's answer, or a reason to fail it, or both. */
export interface Happening {
  paymentId: string;
  answer?: ServicePayment;
  reason?: string;
}

type Update = (db: Executor, happening: Happening, now?: Date) => Promise<PaymentRow | undefined>;

function update(name: string, changes: object, condition: SQL | undefined): Update {
  const statement = prepared((db) =>
    db
      .update(payments)
      .set(changes)
      .where(and(eq(payments.id, given('paymentId')), condition))
      .returning()
      .prepare(`${name}_payment`),
  );
  return async (db, { paymentId, answer, reason }, now) => {
    const { ref, status, confirmationUrl } = answer ?? {};
    const values = { paymentId, ref, status, confirmationUrl, reason, now };
    const [payment] = await statement(db).execute(values);
    return payment;
  };
}

function step(name: keyof typeof paymentSteps, changes: object): Update {
  const { from, to } = paymentSteps[name];
  return update(name, { ...changes, state: to }, inArray(payments.state, from));
}

const answered = {
  charge: null,
  providerRef: given('ref'),
  providerStatus: given('status'),
  confirmationUrl: given('confirmationUrl'),
  checkAt: sql`case when ${given('status')} in ('pending', 'waiting_for_capture') then check_at end`,
};

const failed = { failureReason: given('reason'), failedAt: given('now') };

/**
 * The only ways in which a payment changes state. Of several who try one step at once, one gets
 * the row and the rest get nothing, so whatever follows a step happens once.
 */
export const movePayment: Record<keyof typeof paymentSteps, Update> = {
  authorise: step('authorise', { ...answered, authorisedAt: given('now') }),
  capture: step('capture', { ...answered, capturedAt: given('now') }),
  end: step('end', failed),
  decline: step('decline', { ...answered, ...failed }),
  refund: step('refund', {}),
};

const note = update(
  'note',
  answered,
  or(isNotNull(payments.checkAt), isNull(payments.providerRef)),
);

export async function reloadPayment(db: Executor, paymentId: string): Promise<PaymentRow> {
  return only(await db.select().from(payments).where(eq(payments.id, paymentId)));
}

/** Call it before writing the payment's refund or points, to keep the lock order. */
export async function lockPayment(tx: Transaction, paymentId: string): Promise<PaymentRow> {
  const query = tx.select().from(payments).where(eq(payments.id, paymentId));
  return only(await query.for('no key update'));
}

/** Keeps an answer that changes no state, unless a final one has overtaken it. */
export async function noteAnswer(db: Executor, happening: Happening): Promise<PaymentRow> {
  return (await note(db, happening)) ?? reloadPayment(db, happening.paymentId);
}
