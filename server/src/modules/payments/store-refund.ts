import { after, MINUTE } from '@samobranka/core/rules/time';
import { and, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { refunds, type RefundRow } from '../../db/tables/payments';

/** The `failureReason` of a refund that the service may or may not have made. */
export const OUTCOME_UNKNOWN = 'outcome_unknown';

/** After this many refusals in a row, a refund waits for the operator. */
const MAX_ATTEMPTS = 3;
const RETRY_DELAY = MINUTE;

/** The column changes that give a refund a new idempotence key. */
export const nextAttemptChanges = {
  attempt: sql`${refunds.attempt} + 1`,
  providerRef: null,
  sendCount: 0,
};

/** Resolves to false when the refund is no longer pending at this `attempt`. */
export async function updateAttempt(
  db: Executor,
  { id, attempt }: RefundRow,
  changes: PgUpdateSetSource<typeof refunds>,
): Promise<boolean> {
  const { rowCount } = await db
    .update(refunds)
    .set(changes)
    .where(and(eq(refunds.id, id), eq(refunds.attempt, attempt), eq(refunds.state, 'pending')));
  return rowCount === 1;
}

/** Call it before sending, so that a send interrupted by a crash is counted. */
export function countSend({ db, clock }: DataContext, refund: RefundRow): Promise<boolean> {
  const { sendCount, firstSentAt } = refunds;
  return updateAttempt(db, refund, {
    sendCount: sql`${sendCount} + 1`,
    firstSentAt: sql`case when ${sendCount} = 0 then ${clock.now()} else ${firstSentAt} end`,
  });
}

/** Reverts `countSend` for a send that certainly had no effect. */
export async function revertSend({ db }: DataContext, refund: RefundRow): Promise<void> {
  await updateAttempt(db, refund, { sendCount: sql`${refunds.sendCount} - 1` });
}

async function failRefund(
  { db, clock }: DataContext,
  refund: RefundRow,
  details: Pick<RefundRow, 'failureReason' | 'providerRef'>,
): Promise<void> {
  const finishedAt = clock.now();
  await updateAttempt(db, refund, { ...details, state: 'failed', checkAt: null, finishedAt });
}

/** Stops sending the refund until the operator has looked it up at the service. */
export function recordUnknownOutcome(context: DataContext, refund: RefundRow): Promise<void> {
  return failRefund(context, refund, { failureReason: OUTCOME_UNKNOWN, providerRef: null });
}

/** Schedules the next attempt, or fails the refund after the last one. */
export async function recordRefusal(
  context: DataContext,
  refund: RefundRow,
  failureReason: string,
): Promise<void> {
  if (refund.attempt % MAX_ATTEMPTS === 0) {
    return failRefund(context, refund, { failureReason, providerRef: refund.providerRef });
  }
  const checkAt = after(context.clock.now(), RETRY_DELAY);
  await updateAttempt(context.db, refund, { ...nextAttemptChanges, failureReason, checkAt });
}
