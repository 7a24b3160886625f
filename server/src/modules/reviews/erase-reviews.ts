import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import type { UserRow } from '../../db/tables/accounts';
import { reviews } from '../../db/tables/reviews';
import { tally } from './rating';

/** Deletes a person's reviews and wishes, and takes their stars out of the ratings. */
export async function eraseReviews(tx: Transaction, user: UserRow): Promise<void> {
  const erased = await tx.delete(reviews).where(eq(reviews.userId, user.id)).returning();
  // In one order of venues, so that two erasures cannot wait for each other.
  erased.sort((a, b) => a.venueId.localeCompare(b.venueId));
  for (const review of erased) {
    if (!review.removed) await tally(tx, review, -1);
  }
}
