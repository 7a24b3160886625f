import { and, eq, ne, or, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/connection';
import { billMembers, bills, settlements } from '../../db/tables/bills';
import { payments } from '../../db/tables/payments';
import { preorders } from '../../db/tables/preorders';
import { lockOrder } from '../preorders/order-rows';

/** The sorted ids of the rows that both a person's erasure and a payment may write. */
interface MoneyRows {
  billIds: string[];
  orderIds: string[];
  paymentIds: string[];
}

function sortIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id).sort();
}

export async function findMoneyRows(tx: Transaction, userId: string): Promise<MoneyRows> {
  const isUnclosed = ne(bills.state, 'closed');
  const billRows = await union(
    tx.select({ id: bills.id }).from(bills).where(eq(bills.createdBy, userId)),
    tx
      .select({ id: bills.id })
      .from(bills)
      .innerJoin(billMembers, eq(billMembers.billId, bills.id))
      .where(and(eq(billMembers.userId, userId), isUnclosed)),
    tx
      .select({ id: bills.id })
      .from(bills)
      .innerJoin(settlements, eq(settlements.billId, bills.id))
      .where(and(eq(settlements.madeBy, userId), isUnclosed)),
  );
  const orderRows = await tx
    .select({ id: preorders.id })
    .from(preorders)
    .where(and(eq(preorders.userId, userId), eq(preorders.underWay, true)));
  const paymentRows = await tx
    .select({ id: payments.id })
    .from(payments)
    .where(or(eq(payments.userId, userId), eq(payments.tipStaffId, userId)));
  return {
    billIds: sortIds(billRows),
    orderIds: sortIds(orderRows),
    paymentIds: sortIds(paymentRows),
  };
}

async function lockRows(
  tx: Transaction,
  table: typeof bills | typeof payments,
  ids: string[],
): Promise<void> {
  await tx.execute(
    sql`select from ${table} where id = any(${sql.param(ids)}) order by id for no key update`,
  );
}

/** Locks targets before payments, as `withTargetLocked` does. */
export async function lockMoneyRows(tx: Transaction, rows: MoneyRows): Promise<void> {
  await lockRows(tx, bills, rows.billIds);
  for (const orderId of rows.orderIds) await lockOrder(tx, orderId);
  await lockRows(tx, payments, rows.paymentIds);
}
