import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { Post, PostKind } from '@samobranka/core/contract/posts';
import { and, desc, eq, gt, inArray, or, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { byTime, toPage } from '../../db/paging';
import { favourites } from '../../db/tables/favourites';
import { posts, type PostRow } from '../../db/tables/posts';
import { venues } from '../../db/tables/venues';
import { findVenue } from '../venues/find-venue';
import { toVenueBrief, venueBriefColumns, type VenueBriefRow } from '../venues/venue-brief';

export function toPost({ post, venue }: { post: PostRow; venue: VenueBriefRow }, now: Date): Post {
  const { endsAt, createdAt, ...content } = post;
  return { ...content, createdAt: createdAt.toISOString(), venue: toVenueBrief(venue, now) };
}

/** A venue that leaves the loyalty programme takes its promotions with it. */
export function shownToGuests(now: Date): SQL | undefined {
  return and(gt(posts.endsAt, now), or(eq(posts.kind, 'news'), venues.loyaltyPartner));
}

export async function listPosts(
  { db, clock }: DataContext,
  where: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const page = byTime('newest', [posts.createdAt, posts.id], cursor);
  const rows = await db
    .select({ post: posts, venue: venueBriefColumns })
    .from(posts)
    .innerJoin(venues, eq(venues.id, posts.venueId))
    .where(and(where, page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: (row) => toPost(row, clock.now()),
    key: ({ post }) => [post.createdAt, post.id],
  });
}

export async function listVenuePosts(
  context: DataContext,
  venueId: string,
  { kind, ...page }: PageQuery & { kind?: PostKind },
): Promise<Page<Post>> {
  await findVenue(context.db, venueId);
  const wanted = and(eq(posts.venueId, venueId), kind && eq(posts.kind, kind));
  return listPosts(context, and(wanted, shownToGuests(context.clock.now())), page);
}

export function listFeed(
  context: DataContext,
  userId: string,
  page: PageQuery,
): Promise<Page<Post>> {
  const { db, clock } = context;
  const shown = shownToGuests(clock.now());
  const { where, orderBy } = byTime('newest', [posts.createdAt, posts.id], page.cursor);
  const latest = db
    .select({ id: posts.id, createdAt: posts.createdAt })
    .from(posts)
    .where(and(eq(posts.venueId, venues.id), shown, where))
    .orderBy(...orderBy)
    .limit(1)
    .as('latest');
  // A page can hold posts of only so many venues, which spares reading all the others' posts.
  const lastToPost = db
    .select({ id: venues.id })
    .from(favourites)
    .innerJoin(venues, eq(venues.id, favourites.venueId))
    .crossJoinLateral(latest)
    .where(eq(favourites.userId, userId))
    .orderBy(desc(latest.createdAt), desc(latest.id))
    .limit(page.limit + 1);
  return listPosts(context, and(inArray(posts.venueId, lastToPost), shown), page);
}

export function listStaffPosts(
  context: DataContext,
  venueId: string,
  page: PageQuery,
): Promise<Page<Post>> {
  return listPosts(context, eq(posts.venueId, venueId), page);
}
