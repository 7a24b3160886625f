import type { FullReview, ReviewContent } from '@samobranka/core/contract/reviews';
import { mayEditReview } from '@samobranka/core/rules/reviews';
import { and, eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { reviews } from '../../db/tables/reviews';
import type { Caller } from '../../http/caller';
import { signal } from '../../live/signal';
import { found } from '../../refusal';
import { notify } from '../inbox/notify';
import { findVisit } from './find-visit';
import { readReview } from './list-reviews';
import { countStars } from './rating';
import { refuse } from './refusals';

type Author = Pick<Caller, 'id' | 'venueId'>;

export async function writeReview(
  { db, clock }: DataContext,
  author: Author,
  { wish, ...content }: ReviewContent & { visitRef: string },
): Promise<FullReview> {
  const { venueId, finished } = await findVisit(db, content.visitRef, author.id);
  if (author.venueId === venueId) throw refuse('own_venue');
  if (!finished) throw refuse('visit_not_finished');

  const now = clock.now();
  return db.transaction(async (tx) => {
    const [review] = await tx
      .insert(reviews)
      .values({ ...content, wish: wish || null, userId: author.id, venueId, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!review) throw refuse('already_reviewed');

    await countStars(tx, [review], 1);
    const facts = { subjectId: review.id, venueId, stars: review.stars };
    await notify(tx, { type: 'staff_review_left', ...facts }, { staffOf: venueId }, now);
    await signal(tx, 'reviews', { staffOf: venueId });
    return readReview(tx, review);
  });
}

export async function editReview(
  { db, clock }: DataContext,
  author: Author,
  reviewId: string,
  changes: Partial<ReviewContent>,
): Promise<FullReview> {
  return db.transaction(async (tx) => {
    const own = and(eq(reviews.id, reviewId), eq(reviews.userId, author.id));
    const review = found((await tx.select().from(reviews).where(own).for('no key update'))[0]);
    if (review.removed) throw refuse('review_removed');
    if (author.venueId === review.venueId) throw refuse('own_venue');
    if (!mayEditReview(review, clock.now())) throw refuse('too_late_to_edit');

    const { stars, text, wish } = { ...review, ...changes };
    await tx
      .update(reviews)
      .set({ stars, text, wish: wish || null, edited: true })
      .where(own);
    if (stars !== review.stars) {
      await countStars(tx, [{ ...review, stars }], 1);
      await countStars(tx, [review], -1);
    }
    await signal(tx, 'reviews', { staffOf: review.venueId });
    return readReview(tx, review);
  });
}
