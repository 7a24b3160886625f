import type { ReportReason } from '@samobranka/core/contract/reviews';
import { and, count, desc, eq, not, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { reviewReports, reviews } from '../../db/tables/reviews';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { countStars } from './rating';
import { refuse } from './refusals';

export async function reportReview(
  { db, clock }: DataContext,
  userId: string,
  reviewId: string,
  reason: ReportReason,
): Promise<void> {
  await db.transaction(async (tx) => {
    const standing = and(eq(reviews.id, reviewId), not(reviews.removed));
    const [review] = await tx.select().from(reviews).where(standing).for('share');
    if (found(review).userId === userId) throw refuse('own_review');
    await tx
      .insert(reviewReports)
      .values({ reviewId, userId, reason, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}

export interface ReportedReview {
  id: string;
  venueName: string;
  stars: number;
  text: string;
  reports: number;
  reasons: ReportReason[];
}

/** The most reported first. */
export function listReported({ db }: DataContext, limit: number): Promise<ReportedReview[]> {
  return db
    .select({
      id: reviews.id,
      venueName: venues.name,
      stars: reviews.stars,
      text: reviews.text,
      reports: count(),
      reasons: sql<ReportReason[]>`array_agg(distinct ${reviewReports.reason})`,
    })
    .from(reviewReports)
    .innerJoin(reviews, eq(reviews.id, reviewReports.reviewId))
    .innerJoin(venues, eq(venues.id, reviews.venueId))
    .groupBy(reviews.id, venues.id)
    .orderBy(desc(count()), reviews.createdAt)
    .limit(limit);
}

/** Takes a review's words and stars away for good. */
export async function removeReview({ db }: DataContext, reviewId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const [review] = await tx
      .update(reviews)
      .set({ removed: true, text: '', wish: null, reply: null })
      .where(and(eq(reviews.id, reviewId), not(reviews.removed)))
      .returning();
    await countStars(tx, [found(review)], -1);
    await tx.delete(reviewReports).where(eq(reviewReports.reviewId, reviewId));
  });
}

export async function dismissReports({ db }: DataContext, reviewId: string): Promise<void> {
  const reports = db.delete(reviewReports).where(eq(reviewReports.reviewId, reviewId));
  found((await reports.returning())[0]);
}
