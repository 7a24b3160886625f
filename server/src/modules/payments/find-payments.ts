import type { Language, Page, PageQuery } from '@samobranka/core/contract/common';
import type { Payment } from '@samobranka/core/contract/payments';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { prepared, type Executor } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { payments, refunds } from '../../db/tables/payments';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { venueBriefColumns } from '../venues/venue-brief';
import { toPayment, type PaymentRecord } from './payment-view';

export const recordColumns = { payment: payments, venue: venueBriefColumns, refund: refunds };

const ownPayment = prepared((db) =>
  db
    .select(recordColumns)
    .from(payments)
    .innerJoin(venues, eq(venues.id, payments.venueId))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(
      and(eq(payments.id, sql.placeholder('id')), eq(payments.userId, sql.placeholder('userId'))),
    )
    .prepare('own_payment'),
);

export async function findOwnPayment(
  db: Executor,
  userId: string,
  id: string,
): Promise<PaymentRecord> {
  const [record] = await ownPayment(db).execute({ id, userId });
  return found(record);
}

export async function findRecords(
  db: Executor,
  where: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<PaymentRecord[]> {
  return db
    .select(recordColumns)
    .from(payments)
    .innerJoin(venues, eq(venues.id, payments.venueId))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function listReceipts(
  db: Executor,
  userId: string,
  { targetId, cursor, limit }: PageQuery & { targetId?: string },
  language: Language,
): Promise<Page<Payment>> {
  const paging = byTime('newest', [payments.createdAt, payments.id], cursor);
  const where = and(
    eq(payments.userId, userId),
    isNotNull(payments.capturedAt),
    targetId ? eq(payments.targetId, targetId) : undefined,
    paging.where,
  );
  const records = await findRecords(db, where, paging.orderBy, limit + 1);
  return toPage(records, limit, {
    item: (record) => toPayment(record, language),
    key: ({ payment }) => [payment.createdAt, payment.id],
  });
}
