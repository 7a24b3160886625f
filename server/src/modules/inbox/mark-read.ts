import { and, eq, lte, not } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { inbox } from '../../db/tables/inbox';
import { signal } from '../../live/signal';
import { found } from '../../refusal';

export async function markRead(
  db: Database,
  userId: string,
  entryId: string,
  extent: 'alone' | 'with-earlier',
): Promise<void> {
  const own = eq(inbox.userId, userId);
  const [entry] = await db
    .select({ position: inbox.position })
    .from(inbox)
    .where(and(own, eq(inbox.id, entryId)));
  const matches = extent === 'alone' ? eq : lte;
  await db
    .update(inbox)
    .set({ read: true })
    .where(and(own, not(inbox.read), matches(inbox.position, found(entry).position)));
  await signal(db, 'inbox', { userIds: [userId] });
}
