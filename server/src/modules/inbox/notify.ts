import type { InboxEvent } from '@samobranka/core/rules/events';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import { inbox } from '../../db/tables/inbox';
import { signal } from '../../live/signal';
import { timeToSendOut } from './urgent';

interface Recipients {
  /** Visitors, tills and people who have deleted their data are passed over. */
  userIds?: readonly (string | null)[];
  staffOf?: string;
}

/** Puts an event in people's inboxes, in two statements however many they are. */
export async function notify(
  db: Executor,
  { type, subjectId, venueId, ...facts }: InboxEvent,
  { userIds = [], staffOf }: Recipients,
  now: Date,
): Promise<void> {
  const sendOutAt = timeToSendOut(type, now);
  // The lock waits for an erasure under way, whose person would otherwise break the foreign key.
  const { rows } = await db.execute<{ user_id: string }>(sql`
    insert into ${inbox} (user_id, type, subject_id, venue_id, facts, created_at, send_out_at)
    select id, ${type}, ${subjectId}, ${venueId}, ${JSON.stringify(facts)}, ${now}, ${sendOutAt}
    from ${users}
    where kind = 'person' and (id = any(${sql.param(userIds)}) or venue_id = ${staffOf ?? null})
    for key share
    on conflict do nothing
    returning user_id`);
  await signal(db, 'inbox', { userIds: rows.map((row) => row.user_id) });
}

/** Takes a withdrawn post out of every inbox. */
export async function retractPost(db: Executor, postId: string): Promise<void> {
  await db.delete(inbox).where(and(eq(inbox.type, 'post_published'), eq(inbox.subjectId, postId)));
}
