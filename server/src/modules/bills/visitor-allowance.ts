import { sum } from '@samobranka/core/rules/money';
import { before, HOUR, MINUTE } from '@samobranka/core/rules/time';
import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import { payments } from '../../db/tables/payments';
import { Refusal } from '../../refusal';

const RESERVATION_TIME = 5 * MINUTE;
const WASTED_TIME_AN_HOUR = 15 * MINUTE;
const FAILURES_AN_HOUR = 20;

/**
 * Anyone who has seen the QR can come back as a new visitor, so all of a bill's visitors share one
 * allowance for payments that come to nothing. Once it is spent, this refuses them.
 */
export async function visitorReservationTime(
  db: Executor,
  billId: string,
  now: Date,
): Promise<number> {
  const failures = await db
    .select({ from: payments.createdAt, to: payments.failedAt })
    .from(payments)
    .innerJoin(users, and(eq(users.id, payments.userId), eq(users.kind, 'visitor')))
    .where(and(eq(payments.targetId, billId), gt(payments.failedAt, before(now, HOUR))));
  const wasted = sum(failures.map(({ from, to }) => (to ?? now).getTime() - from.getTime()));

  if (wasted >= WASTED_TIME_AN_HOUR || failures.length >= FAILURES_AN_HOUR) {
    throw new Refusal(429, 'too_many_tries', {
      ru: 'По этому счёту слишком много незавершённых оплат. Заплатите в приложении или официанту',
      en: 'Too many payments on this bill were left unfinished. Pay in the app, or pay your waiter',
    });
  }
  return RESERVATION_TIME;
}
