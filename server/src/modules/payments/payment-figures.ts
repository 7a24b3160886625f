import { unresolvedStates } from '@samobranka/core/rules/payments';
import { SECOND } from '@samobranka/core/rules/time';
import { and, count, eq, inArray, isNotNull, min } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { only } from '../../db/connection';
import { payments, refunds } from '../../db/tables/payments';
import { hasOrphanedCharge } from './orphaned-charges';

interface PaymentFigures {
  unresolvedPayments: number;
  /** Zero when nothing is unresolved. */
  oldestUnresolvedSeconds: number;
  orphanedCharges: number;
  pendingRefunds: number;
  failedRefunds: number;
}

/** What an operator watches. It reads only the small indexes of unfinished work. */
export async function paymentFigures({ db, clock }: DataContext): Promise<PaymentFigures> {
  const { total, oldest } = only(
    await db
      .select({ total: count(), oldest: min(payments.createdAt) })
      .from(payments)
      .where(and(isNotNull(payments.checkAt), inArray(payments.state, unresolvedStates))),
  );
  return {
    unresolvedPayments: total,
    oldestUnresolvedSeconds: oldest ? (clock.now().getTime() - oldest.getTime()) / SECOND : 0,
    orphanedCharges: await db.$count(payments, hasOrphanedCharge),
    pendingRefunds: await db.$count(refunds, eq(refunds.state, 'pending')),
    failedRefunds: await db.$count(refunds, eq(refunds.state, 'failed')),
  };
}
