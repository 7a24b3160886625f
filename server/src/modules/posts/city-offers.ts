import { id, type Page, type PageQuery } from '@samobranka/core/contract/common';
import type { OfferCounts, Post, Privilege } from '@samobranka/core/contract/posts';
import { and, count, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { DataContext } from '../../context';
import { only } from '../../db/connection';
import { readCursor, toPage } from '../../db/paging';
import { posts } from '../../db/tables/posts';
import { venues } from '../../db/tables/venues';
import { toVenueBrief, venueBriefColumns } from '../venues/venue-brief';
import { listPosts, shownToGuests } from './list-posts';

const privilegeKey = z.tuple([z.number().min(0).max(100), id]);

function partnersIn(city: string): SQL | undefined {
  return and(eq(venues.city, city), venues.loyaltyPartner);
}

function promotionsIn(city: string, now: Date): SQL | undefined {
  const promoted = and(partnersIn(city), gt(venues.promotedUntil, now));
  return and(promoted, eq(posts.kind, 'promotion'), shownToGuests(now));
}

function privilegesIn(city: string): SQL | undefined {
  return and(partnersIn(city), gt(venues.bonusRatePct, 0));
}

export function listPromotions(
  context: DataContext,
  city: string,
  page: PageQuery,
): Promise<Page<Post>> {
  return listPosts(context, promotionsIn(city, context.clock.now()), page);
}

export async function listPrivileges(
  { db, clock }: DataContext,
  city: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Privilege>> {
  const { bonusRatePct, maxPointsPct } = venues;
  const key = readCursor(privilegeKey, cursor);
  const beyond = key && sql`(${bonusRatePct}, ${venues.id}) < (${key[0]}, ${key[1]})`;
  const rows = await db
    .select({ venue: venueBriefColumns, bonusRatePct, maxPointsPct })
    .from(venues)
    .where(and(privilegesIn(city), beyond))
    .orderBy(desc(bonusRatePct), desc(venues.id))
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ venue, ...rates }) => ({ ...toVenueBrief(venue, clock.now()), ...rates }),
    key: (row) => [row.bonusRatePct, row.venue.id],
  });
}

export async function countOffers({ db, clock }: DataContext, city: string): Promise<OfferCounts> {
  const counted = await db
    .select({ promotions: count() })
    .from(posts)
    .innerJoin(venues, eq(venues.id, posts.venueId))
    .where(promotionsIn(city, clock.now()));
  return { ...only(counted), privileges: await db.$count(venues, privilegesIn(city)) };
}
