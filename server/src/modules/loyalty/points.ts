import type { LoyaltyEntry } from '@samobranka/core/contract/loyalty';
import { sum } from '@samobranka/core/rules/money';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/connection';
import { loyaltyBalances, loyaltyEntries } from '../../db/tables/loyalty';
import type { PaymentRow } from '../../db/tables/payments';
import { signal } from '../../live/signal';

const { balance, held, pending } = loyaltyBalances;

/** Resolves to whether there was such a balance. An erased payer has none. */
async function changeBalance(
  tx: Transaction,
  { userId, venueId }: PaymentRow,
  changes: PgUpdateSetSource<typeof loyaltyBalances>,
  condition?: SQL,
): Promise<boolean> {
  const ofPayer = sql`(${loyaltyBalances.userId}, ${loyaltyBalances.venueId}) = (${userId}, ${venueId})`;
  const { rowCount } = await tx.update(loyaltyBalances).set(changes).where(and(ofPayer, condition));
  await signal(tx, 'loyalty', { userIds: [userId] });
  return rowCount === 1;
}

/** Resolves to false when another payment has just taken the points. */
export async function holdPoints(tx: Transaction, payment: PaymentRow): Promise<boolean> {
  if (payment.pointsUsed === 0) return true;
  const areSpendable = sql`${balance} - ${held} - ${pending} >= ${payment.pointsUsed}`;
  return changeBalance(tx, payment, { held: sql`${held} + ${payment.pointsUsed}` }, areSpendable);
}

export async function releaseHeldPoints(tx: Transaction, payment: PaymentRow): Promise<void> {
  if (payment.pointsUsed === 0) return;
  await changeBalance(tx, payment, { held: sql`${held} - ${payment.pointsUsed}` });
}

export async function clearPendingPoints(tx: Transaction, payment: PaymentRow): Promise<void> {
  if (payment.pointsEarned === 0) return;
  await changeBalance(tx, payment, { pending: sql`${pending} - ${payment.pointsEarned}` });
}

interface Posting {
  entries: Pick<LoyaltyEntry, 'reason' | 'delta'>[];
  heldDelta: number;
  pendingDelta: number;
}

/** The ledger and the balance change in one statement, so they cannot part. */
async function post(
  tx: Transaction,
  { id: paymentId, userId, venueId }: PaymentRow,
  { entries, heldDelta, pendingDelta }: Posting,
  now: Date,
): Promise<void> {
  const moves = entries.filter((entry) => entry.delta !== 0);
  if (userId === null || moves.length === 0) return;

  const delta = sum(moves.map((entry) => entry.delta));
  const rows = moves.map((entry) => ({ ...entry, userId, venueId, paymentId, createdAt: now }));
  await tx
    .with(tx.$with('entries').as(tx.insert(loyaltyEntries).values(rows)))
    .insert(loyaltyBalances)
    .values({ userId, venueId, balance: delta, pending: Math.max(0, pendingDelta), changedAt: now })
    .onConflictDoUpdate({
      target: [loyaltyBalances.userId, loyaltyBalances.venueId],
      set: {
        balance: sql`${balance} + ${delta}`,
        held: sql`${held} + ${heldDelta}`,
        pending: sql`${pending} + ${pendingDelta}`,
        changedAt: now,
      },
    });
  await signal(tx, 'loyalty', { userIds: [userId] });
}

function pendingPointsOf(payment: PaymentRow): number {
  return payment.pointsPending ? payment.pointsEarned : 0;
}

/** At capture: the held points are spent, and the earned ones credited. */
export function settlePoints(tx: Transaction, payment: PaymentRow, now: Date): Promise<void> {
  const posting: Posting = {
    entries: [
      { reason: 'spend', delta: -payment.pointsUsed },
      { reason: 'earn', delta: payment.pointsEarned },
    ],
    heldDelta: -payment.pointsUsed,
    pendingDelta: pendingPointsOf(payment),
  };
  return post(tx, payment, posting, now);
}

/** At a refund: undoes exactly what `settlePoints` wrote, even if that leaves a debt. */
export function reversePoints(tx: Transaction, payment: PaymentRow, now: Date): Promise<void> {
  const posting: Posting = {
    entries: [
      { reason: 'refund', delta: payment.pointsUsed },
      { reason: 'refund', delta: -payment.pointsEarned },
    ],
    heldDelta: 0,
    pendingDelta: -pendingPointsOf(payment),
  };
  return post(tx, payment, posting, now);
}
