import { isUnresolved, unresolvedStates } from '@samobranka/core/rules/payments';
import { before, MINUTE } from '@samobranka/core/rules/time';
import { and, desc, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import { prepared, type Executor } from '../../db/connection';
import { given } from '../../db/given';
import { payments, type PaymentRow } from '../../db/tables/payments';
import { createLimitRefusal } from '../../limits/limit';
import { paymentUnderWay, TOO_MANY_PAYMENTS } from './refusals';

/** A payer may have this many uncaptured payments that were created within the last period. */
const MAX_UNCAPTURED_PAYMENTS = 20;
const LIMIT_PERIOD = 10 * MINUTE;

type EarlierColumn = 'id' | 'targetId' | 'state' | 'requestHash' | 'createdAt';

interface EarlierPayment extends Pick<PaymentRow, EarlierColumn> {
  countsTowardsLimit: boolean;
}

const selectEarlierPayments = prepared((db) => {
  const { id, userId, targetId, state, requestHash, createdAt, capturedAt } = payments;
  const isOfPayer = eq(userId, given('userId'));
  const isUnderWay = and(
    isOfPayer,
    eq(targetId, given('targetId')),
    inArray(state, unresolvedStates).inlineParams(),
  );
  const isCounted = and(isOfPayer, gt(createdAt, given('periodStart')), isNull(capturedAt));
  const countsTowardsLimit = sql<boolean>`${isCounted}`;
  return db
    .select({ id, targetId, state, requestHash, createdAt, countsTowardsLimit })
    .from(payments)
    .where(or(eq(id, given('id')), isUnderWay, isCounted))
    .orderBy(desc(createdAt))
    .prepare('earlier_payments');
});

/**
 * Reads in one query, newest first, every payment that can stop a new one: the one with this `id`,
 * the payer's unresolved one for `targetId`, and those that count towards the payer's limit.
 */
export function findEarlierPayments(
  db: Executor,
  attempt: { id: string | null; targetId: string; userId: string },
  now: Date,
): Promise<EarlierPayment[]> {
  return selectEarlierPayments(db).execute({ ...attempt, periodStart: before(now, LIMIT_PERIOD) });
}

export function requireNoneUnderWay(earlierPayments: EarlierPayment[], targetId: string): void {
  const underWay = earlierPayments.find(
    (payment) => payment.targetId === targetId && isUnresolved(payment.state),
  );
  if (underWay) throw paymentUnderWay(underWay.id);
}

export function requireWithinLimit(earlierPayments: EarlierPayment[], now: Date): void {
  const counted = earlierPayments.filter((payment) => payment.countsTowardsLimit);
  const lastAllowed = counted[MAX_UNCAPTURED_PAYMENTS - 1];
  if (!lastAllowed) return;
  const retryAfterMs = lastAllowed.createdAt.getTime() + LIMIT_PERIOD - now.getTime();
  throw createLimitRefusal({ reason: TOO_MANY_PAYMENTS }, retryAfterMs);
}
