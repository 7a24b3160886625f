import type { Language, Page, PageQuery } from '@samobranka/core/contract/common';
import type { VenuePayment } from '@samobranka/core/contract/payments';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { users } from '../../db/tables/accounts';
import { payments, refunds } from '../../db/tables/payments';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { recordColumns } from './find-payments';
import { toPayment } from './payment-view';

const payers = alias(users, 'payers');
const tipStaff = alias(users, 'tip_staff');
const refunders = alias(users, 'refunders');

/** `from` and `to` are days of the venue's calendar, both included. */
type Filter = PageQuery & { from?: string; to?: string; id?: string };

function matching(venueId: string, { from, to, id }: Filter): SQL | undefined {
  const zone = sql`(select time_zone from venues where id = ${venueId})`;
  return and(
    eq(payments.venueId, venueId),
    isNotNull(payments.capturedAt),
    sql`${payments.id} = ${id}`.if(id),
    sql`${payments.capturedAt} >= ${from}::timestamp at time zone ${zone}`.if(from),
    sql`${payments.capturedAt} < (${to}::date + 1)::timestamp at time zone ${zone}`.if(to),
  );
}

export async function listVenuePayments(
  db: Executor,
  venueId: string,
  filter: Filter,
  language: Language,
): Promise<Page<VenuePayment>> {
  const paging = byTime('newest', [payments.capturedAt, payments.id], filter.cursor);
  const rows = await db
    .select({
      ...recordColumns,
      payerName: payers.displayName,
      tipStaffName: tipStaff.displayName,
      refundedByName: refunders.displayName,
    })
    .from(payments)
    .innerJoin(venues, eq(venues.id, payments.venueId))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .leftJoin(payers, eq(payers.id, payments.userId))
    .leftJoin(tipStaff, eq(tipStaff.id, payments.tipStaffId))
    .leftJoin(refunders, eq(refunders.id, refunds.madeBy))
    .where(and(matching(venueId, filter), paging.where))
    .orderBy(...paging.orderBy)
    .limit(filter.limit + 1);
  return toPage(rows, filter.limit, {
    item: ({ payment, venue, refund, ...names }) => ({
      ...toPayment({ payment, venue, refund }, language),
      ...names,
    }),
    key: ({ payment }) => [payment.capturedAt, payment.id],
  });
}

export async function findVenuePayment(
  db: Executor,
  venueId: string,
  id: string,
  language: Language,
): Promise<VenuePayment> {
  const { items } = await listVenuePayments(db, venueId, { id, limit: 1 }, language);
  return found(items[0]);
}
