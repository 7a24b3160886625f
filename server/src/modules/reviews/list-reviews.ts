import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { FullReview, Review } from '@samobranka/core/contract/reviews';
import { and, eq, isNotNull, not, notExists, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { users } from '../../db/tables/accounts';
import { hiddenAuthors, reviews } from '../../db/tables/reviews';
import { found } from '../../refusal';
import { findVenue } from '../venues/find-venue';

async function selectReviews(
  db: Executor,
  where: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<FullReview>> {
  const page = byTime('newest', [reviews.createdAt, reviews.id], cursor);
  const rows = await db
    .select({ review: reviews, authorName: users.displayName })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(and(where, page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ review, authorName }) => ({
      ...review,
      authorName,
      createdAt: review.createdAt.toISOString(),
    }),
    key: ({ review }) => [review.createdAt, review.id],
  });
}

export async function readReview(
  db: Executor,
  { id, userId }: { id: string; userId: string },
): Promise<FullReview> {
  const own = and(eq(reviews.id, id), eq(reviews.userId, userId));
  const { items } = await selectReviews(db, own, { limit: 1 });
  return found(items[0]);
}

export function standingAt(venueId: string): SQL | undefined {
  return and(eq(reviews.venueId, venueId), not(reviews.removed));
}

export async function listVenueReviews(
  { db }: DataContext,
  readerId: string,
  venueId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  await findVenue(db, venueId);
  const hidden = db
    .select()
    .from(hiddenAuthors)
    .where(and(eq(hiddenAuthors.userId, readerId), eq(hiddenAuthors.authorId, reviews.userId)));
  const page = await selectReviews(db, and(standingAt(venueId), notExists(hidden)), query);
  return { ...page, items: page.items.map(({ wish, visitRef, removed, ...review }) => review) };
}

export function listStaffReviews(
  { db }: DataContext,
  venueId: string,
  { withWish, ...query }: PageQuery & { withWish?: boolean },
): Promise<Page<FullReview>> {
  const wished = withWish ? isNotNull(reviews.wish) : undefined;
  return selectReviews(db, and(standingAt(venueId), wished), query);
}
