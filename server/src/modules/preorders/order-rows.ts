import { eq, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { only, prepared, type Executor, type Transaction } from '../../db/connection';
import { preorders, type PreorderRow } from '../../db/tables/preorders';
import { signal } from '../../live/signal';
import { found } from '../../refusal';
import { withTargetLocked } from '../payments/payable';

const orderLock = prepared((db) =>
  db
    .select({ locked: sql`true` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('orderId')}, 0))`)
    .prepare('lock_order'),
);

/** Locks the id, not the row, since it is paying that creates the row. */
export function lockOrder(tx: Transaction, orderId: string): Promise<unknown> {
  return orderLock(tx).execute({ orderId });
}

const orderById = prepared((db) =>
  db
    .select()
    .from(preorders)
    .where(eq(preorders.id, sql.placeholder('id')))
    .prepare('order_by_id'),
);

export async function findOrder(db: Executor, id: string): Promise<PreorderRow | undefined> {
  const [order] = await orderById(db).execute({ id });
  return order;
}

/** Changes to one order take turns, and each sees all that came before it. */
export function withLockedOrder<Result>(
  context: DataContext,
  orderId: string,
  work: (tx: Transaction, order: PreorderRow, now: Date) => Promise<Result>,
): Promise<Result> {
  return withTargetLocked(context, { lock: lockOrder }, orderId, async (tx, now) =>
    work(tx, found(await findOrder(tx, orderId)), now),
  );
}

/** An order gets its number when it is paid. Until then staff know nothing of it. */
export function wasPaid(order: PreorderRow): order is PreorderRow & { number: number } {
  return order.number !== null;
}

export function signalOrder(tx: Transaction, order: PreorderRow): Promise<void> {
  const staffOf = wasPaid(order) ? order.venueId : undefined;
  return signal(tx, 'preorders', { userIds: [order.userId], staffOf });
}

export async function changeOrder(
  tx: Transaction,
  orderId: string,
  changes: Partial<typeof preorders.$inferInsert>,
): Promise<void> {
  const changed = await tx
    .update(preorders)
    .set(changes)
    .where(eq(preorders.id, orderId))
    .returning();
  await signalOrder(tx, only(changed));
}
