import type { LoyaltyEntry } from '@samobranka/core/contract/loyalty';
import { sum } from '@samobranka/core/rules/money';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { prepared, type Transaction } from '../../db/connection';
import { given } from '../../db/given';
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
const posting = prepared((db) => {
  const [userId, venueId, now] = [given('userId'), given('venueId'), given('now')];
  const entries = db.$with('entries', {}).as(sql`
    insert into ${loyaltyEntries} (user_id, venue_id, payment_id, created_at, reason, delta)
    select ${userId}, ${venueId}, ${given('paymentId')}, ${now}, reason, delta
    from json_to_recordset(${given('entries')}) as entry(reason text, delta int)`);
  return db
    .with(entries)
    .insert(loyaltyBalances)
    .values({
      userId,
      venueId,
      balance: given('delta'),
      pending: sql`greatest(0, ${given('pendingDelta')})`,
      changedAt: now,
    })
    .onConflictDoUpdate({
      target: [loyaltyBalances.userId, loyaltyBalances.venueId],
      set: {
        balance: sql`${balance} + ${given('delta')}`,
        held: sql`${held} + ${given('heldDelta')}`,
        pending: sql`${pending} + ${given('pendingDelta')}`,
        changedAt: now,
      },
    })
    .prepare('post_points');
});

async function post(
  tx: Transaction,
  { id: paymentId, userId, venueId }: PaymentRow,
  now: Date,
  { entries, ...setAside }: Posting,
): Promise<void> {
  const moves = entries.filter((entry) => entry.delta !== 0);
  if (userId === null || moves.length === 0) return;

  const ledger = { entries: JSON.stringify(moves), delta: sum(moves.map(({ delta }) => delta)) };
  await posting(tx).execute({ paymentId, userId, venueId, now, ...ledger, ...setAside });
  await signal(tx, 'loyalty', { userIds: [userId] });
}

function pendingPointsOf(payment: PaymentRow): number {
  return payment.pointsPending ? payment.pointsEarned : 0;
}

/** At capture: the held points are spent, and the earned ones credited. */
export function settlePoints(tx: Transaction, payment: PaymentRow, now: Date): Promise<void> {
  return post(tx, payment, now, {
    entries: [
      { reason: 'spend', delta: -payment.pointsUsed },
      { reason: 'earn', delta: payment.pointsEarned },
    ],
    heldDelta: -payment.pointsUsed,
    pendingDelta: pendingPointsOf(payment),
  });
}

/** At a refund: undoes exactly what `settlePoints` wrote, even if that leaves a debt. */
export function reversePoints(tx: Transaction, payment: PaymentRow, now: Date): Promise<void> {
  return post(tx, payment, now, {
    entries: [
      { reason: 'refund', delta: payment.pointsUsed },
      { reason: 'refund', delta: -payment.pointsEarned },
    ],
    heldDelta: 0,
    pendingDelta: -pendingPointsOf(payment),
  });
}
