import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { HiddenAuthor } from '@samobranka/core/contract/reviews';
import { and, eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { byTime, toPage } from '../../db/paging';
import { users } from '../../db/tables/accounts';
import { hiddenAuthors, reviews } from '../../db/tables/reviews';
import { found } from '../../refusal';
import { refuse } from './refusals';

export async function hideAuthor(
  { db, clock }: DataContext,
  userId: string,
  authorId: string,
): Promise<void> {
  if (authorId === userId) throw refuse('own_review');
  // Only authors, whose names are public: the list of hidden ones would give away anybody's.
  const [review] = await db.select().from(reviews).where(eq(reviews.userId, authorId)).limit(1);
  await db
    .insert(hiddenAuthors)
    .values({ userId, authorId: found(review).userId, createdAt: clock.now() })
    .onConflictDoNothing();
}

export async function showAuthor(
  { db }: DataContext,
  userId: string,
  authorId: string,
): Promise<void> {
  await db
    .delete(hiddenAuthors)
    .where(and(eq(hiddenAuthors.userId, userId), eq(hiddenAuthors.authorId, authorId)));
}

export async function listHiddenAuthors(
  { db }: DataContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<HiddenAuthor>> {
  const page = byTime('newest', [hiddenAuthors.createdAt, hiddenAuthors.authorId], cursor);
  const rows = await db
    .select({ id: users.id, name: users.displayName, hiddenAt: hiddenAuthors.createdAt })
    .from(hiddenAuthors)
    .innerJoin(users, eq(users.id, hiddenAuthors.authorId))
    .where(and(eq(hiddenAuthors.userId, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ hiddenAt, ...author }) => author,
    key: (row) => [row.hiddenAt, row.id],
  });
}
