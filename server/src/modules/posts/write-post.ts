import type { Post, PostContent } from '@samobranka/core/contract/posts';
import { after, DAY, startOfVenueDay } from '@samobranka/core/rules/time';
import { and, eq, max, type SQL } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { DataContext } from '../../context';
import { only, type Transaction } from '../../db/connection';
import { posts } from '../../db/tables/posts';
import type { VenueRow } from '../../db/tables/venues';
import { enqueue } from '../../jobs/job';
import { signal } from '../../live/signal';
import { found } from '../../refusal';
import { lockVenue } from '../venues/lock-venue';
import { updateVenue } from '../venues/save-venues';
import { utcOffsetOf } from '../venues/utc-offset';
import { ANNOUNCE_POST, RETRACT_POST } from './announce-post';
import { toPost } from './list-posts';
import { alreadyEnded, notAPartner, postIdReused } from './refusals';

const NEVER = new Date('9999-01-01T00:00:00Z');

function endOf(validUntil: string | null, venue: VenueRow, now: Date): Date {
  if (!validUntil) return NEVER;
  const endsAt = after(startOfVenueDay(validUntil, utcOffsetOf(venue.timeZone, now)), DAY);
  if (endsAt <= now) throw alreadyEnded();
  return endsAt;
}

function isPostOf(venueId: string, postId: string): SQL | undefined {
  return and(eq(posts.id, postId), eq(posts.venueId, venueId));
}

/** The venue's row must be locked, or two posts written together could each miss the other. */
async function postsChanged(tx: Transaction, venueId: string): Promise<void> {
  const latest = await tx
    .select({ promotedUntil: max(posts.endsAt) })
    .from(posts)
    .where(and(eq(posts.venueId, venueId), eq(posts.kind, 'promotion')));
  await updateVenue(tx, venueId, only(latest));
  await signal(tx, 'posts', { staffOf: venueId });
}

export async function publishPost(
  { db, clock }: DataContext,
  venueId: string,
  { validUntil = null, ...body }: PostContent & { id?: string },
): Promise<Post> {
  const now = clock.now();
  const draft = { ...body, venueId, validUntil };
  return db.transaction(async (tx) => {
    const venue = await lockVenue(tx, venueId);
    const [earlier] = body.id ? await tx.select().from(posts).where(eq(posts.id, body.id)) : [];
    if (earlier && isDeepStrictEqual({ ...earlier, ...draft }, earlier)) {
      return toPost({ post: earlier, venue }, now);
    }

    if (draft.kind === 'promotion' && !venue.loyaltyPartner) throw notAPartner();
    const [post] = await tx
      .insert(posts)
      .values({ ...draft, endsAt: endOf(validUntil, venue, now), createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!post) throw postIdReused();
    await postsChanged(tx, venueId);
    await enqueue(tx, ANNOUNCE_POST, { postId: post.id });
    return toPost({ post, venue }, now);
  });
}

export async function editPost(
  { db, clock }: DataContext,
  venueId: string,
  postId: string,
  changes: Partial<PostContent>,
): Promise<Post> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const venue = await lockVenue(tx, venueId);
    const stored = found((await tx.select().from(posts).where(isPostOf(venueId, postId)))[0]);
    const { kind = stored.kind, validUntil = stored.validUntil } = changes;
    if (kind === 'promotion' && !venue.loyaltyPartner) throw notAPartner();

    const endsAt = validUntil === stored.validUntil ? stored.endsAt : endOf(validUntil, venue, now);
    const edited = await tx
      .update(posts)
      .set({ ...changes, endsAt })
      .where(eq(posts.id, postId))
      .returning();
    await postsChanged(tx, venueId);
    return toPost({ post: only(edited), venue }, now);
  });
}

export async function withdrawPost(
  { db }: DataContext,
  venueId: string,
  postId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockVenue(tx, venueId);
    const [withdrawn] = await tx.delete(posts).where(isPostOf(venueId, postId)).returning();
    await enqueue(tx, RETRACT_POST, { postId: found(withdrawn).id });
    await postsChanged(tx, venueId);
  });
}
