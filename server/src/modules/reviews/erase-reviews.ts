import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import type { UserRow } from '../../db/tables/accounts';
import { reviews } from '../../db/tables/reviews';
import { countStars } from './rating';

/** Deletes a person's reviews and wishes, and takes their stars out of the ratings. */
export async function eraseReviews(tx: Transaction, user: UserRow): Promise<void> {
  const erased = await tx.delete(reviews).where(eq(reviews.userId, user.id)).returning();
  const counted = erased.filter(({ removed }) => !removed);
  await countStars(tx, counted, -1);
}
