import type { InboxEvent } from '@samobranka/core/rules/events';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import { prepared, type Executor } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import { inbox } from '../../db/tables/inbox';
import { signal } from '../../live/signal';
import { timeToSendOut } from './urgent';

interface Recipients {
  /** Visitors, tills and people who have deleted their data are passed over. */
  userIds?: readonly (string | null)[];
  staffOf?: string;
}

const insertEntries = prepared((db) => {
  const given = (name: string): Placeholder => sql.placeholder(name);
  // The lock waits for an erasure under way, whose person would otherwise break the foreign key.
  const told = db.$with('told', { userId: sql<string>`user_id`.as('user_id') }).as(sql`
    insert into ${inbox} (user_id, type, subject_id, venue_id, facts, created_at, send_out_at)
    select id, ${given('type')}, ${given('subjectId')}, ${given('venueId')},
      ${given('facts')}, ${given('now')}, ${given('sendOutAt')}
    from ${users}
    where kind = 'person' and (id = any(${given('userIds')}) or venue_id = ${given('staffOf')})
    for key share
    on conflict do nothing
    returning user_id`);
  return db.with(told).select().from(told).prepare('insert_inbox_entries');
});

/** Puts an event in people's inboxes, in two statements however many they are. */
export async function notify(
  db: Executor,
  { type, subjectId, venueId, ...facts }: InboxEvent,
  { userIds = [], staffOf }: Recipients,
  now: Date,
): Promise<void> {
  const told = await insertEntries(db).execute({
    type,
    subjectId,
    venueId,
    facts: JSON.stringify(facts),
    userIds,
    staffOf,
    now,
    sendOutAt: timeToSendOut(type, now),
  });
  await signal(db, 'inbox', { userIds: told.map(({ userId }) => userId) });
}

/** Takes a withdrawn post out of every inbox. */
export async function retractPost(db: Executor, postId: string): Promise<void> {
  await db.delete(inbox).where(and(eq(inbox.type, 'post_published'), eq(inbox.subjectId, postId)));
}
