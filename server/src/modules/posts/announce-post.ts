import { and, eq, gt } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { favourites } from '../../db/tables/favourites';
import { posts } from '../../db/tables/posts';
import { enqueue, jobName } from '../../jobs/job';
import { signal } from '../../live/signal';
import { notify } from '../inbox/notify';

const FOLLOWERS_PER_JOB = 5000;

interface Announcement {
  postId: string;
  /** The last follower told so far. */
  after?: string;
}

export const ANNOUNCE_POST = jobName<Announcement>('announce-post');
export const RETRACT_POST = jobName<{ postId: string }>('retract-post');

/** Tells one batch of followers and queues the next, so that no transaction grows with them. */
export async function announcePost(
  { db, clock }: DataContext,
  { postId, after }: Announcement,
): Promise<void> {
  await db.transaction(async (tx) => {
    // Withdrawing waits for this batch, so its retraction finds every entry.
    const [post] = await tx.select().from(posts).where(eq(posts.id, postId)).for('key share');
    if (!post) return;

    const { venueId, kind, title } = post;
    const followers = await tx
      .select({ id: favourites.userId })
      .from(favourites)
      .where(and(eq(favourites.venueId, venueId), after ? gt(favourites.userId, after) : undefined))
      .orderBy(favourites.userId)
      .limit(FOLLOWERS_PER_JOB);
    const userIds = followers.map(({ id }) => id);

    const event = { type: 'post_published', subjectId: postId, venueId, kind, title } as const;
    await notify(tx, event, { userIds }, clock.now());
    await signal(tx, 'posts', { userIds });
    if (userIds.length === FOLLOWERS_PER_JOB) {
      await enqueue(tx, ANNOUNCE_POST, { postId, after: userIds.at(-1) });
    }
  });
}
