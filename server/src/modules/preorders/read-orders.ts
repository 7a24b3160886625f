import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { Preorder } from '@samobranka/core/contract/preorders';
import type { VisitReview } from '@samobranka/core/contract/reviews';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { only, type Executor } from '../../db/connection';
import { byTime, readCursor, toPage } from '../../db/paging';
import { preorders, type PreorderRow } from '../../db/tables/preorders';
import { reviewOfVisit } from '../../db/tables/reviews';
import { venues } from '../../db/tables/venues';
import { toVenueBrief, venueBriefColumns, type VenueBriefRow } from '../venues/venue-brief';

interface OrderRecord {
  order: PreorderRow;
  venue: VenueBriefRow;
  review: VisitReview;
}

const { id, userId, venueId, underWay, number, pickupAt, createdAt } = preorders;

async function findRecords(
  db: Executor,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<OrderRecord[]> {
  return db
    .select({
      order: preorders,
      venue: venueBriefColumns,
      review: reviewOfVisit('preorder', id, userId),
    })
    .from(preorders)
    .innerJoin(venues, eq(venues.id, venueId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

function toPreorder({ order, venue, review }: OrderRecord): Preorder {
  return {
    ...order,
    venue: toVenueBrief(venue, order.pickupAt),
    pickupAt: order.pickupAt.toISOString(),
    createdAt: order.createdAt.toISOString(),
    review,
  };
}

export async function readOrder(db: Executor, orderId: string): Promise<Preorder> {
  return toPreorder(only(await findRecords(db, eq(id, orderId))));
}

const placeInList = z.tuple([z.boolean(), z.iso.datetime().startsWith('2'), z.uuid()]);

export async function listOwnOrders(
  db: Executor,
  guestId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Preorder>> {
  const last = readCursor(placeInList, cursor);
  const where = and(eq(userId, guestId), last && sql`(${underWay}, ${createdAt}, ${id}) < ${last}`);
  const records = await findRecords(
    db,
    where,
    [desc(underWay), desc(createdAt), desc(id)],
    limit + 1,
  );
  return toPage(records, limit, {
    item: toPreorder,
    key: ({ order }) => [order.underWay, order.createdAt, order.id],
  });
}

export async function listQueue(
  db: Executor,
  staffVenueId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Preorder>> {
  const paging = byTime('oldest', [pickupAt, id], cursor);
  const where = and(eq(venueId, staffVenueId), eq(underWay, true), isNotNull(number), paging.where);
  const records = await findRecords(db, where, paging.orderBy, limit + 1);
  return toPage(records, limit, {
    item: toPreorder,
    key: ({ order }) => [order.pickupAt, order.id],
  });
}
