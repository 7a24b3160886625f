import type { FullReview } from '@samobranka/core/contract/reviews';
import { and, eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { reviews } from '../../db/tables/reviews';
import { signal } from '../../live/signal';
import { found } from '../../refusal';
import { notify } from '../inbox/notify';
import { readReview, standingAt } from './list-reviews';

/** Null removes the reply. The author is told of a new one, not of a correction. */
export async function replyToReview(
  { db, clock }: DataContext,
  venueId: string,
  reviewId: string,
  reply: string | null,
): Promise<FullReview> {
  return db.transaction(async (tx) => {
    const ours = and(eq(reviews.id, reviewId), standingAt(venueId));
    const review = found((await tx.select().from(reviews).where(ours).for('no key update'))[0]);
    await tx.update(reviews).set({ reply }).where(ours);

    const userIds = [review.userId];
    if (reply !== null && review.reply === null) {
      const event = { type: 'review_replied', subjectId: reviewId, venueId } as const;
      await notify(tx, event, { userIds }, clock.now());
    }
    await signal(tx, 'reviews', { userIds, staffOf: venueId });
    return readReview(tx, review);
  });
}
