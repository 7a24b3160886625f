import { z } from 'zod';
import { calendarDate, id, idParams, instant, pageOf, pageQuery, text } from './common';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';

export const MAX_POST_TITLE_LENGTH = 100;
export const MAX_POST_BODY_LENGTH = 2000;

export const postKinds = ['news', 'promotion'] as const;
const postKind = z.enum(postKinds);
export type PostKind = z.output<typeof postKind>;

const post = z
  .object({
    id,
    venueId: id,
    kind: postKind,
    title: z.string(),
    body: z.string(),
    /** The last day on which guests see the post, by the venue's calendar. */
    validUntil: calendarDate.nullable(),
    createdAt: instant,
    venue: venueBrief,
  })
  .meta({ id: 'Post' });
export type Post = z.output<typeof post>;

export const postContent = z.object({
  kind: postKind,
  title: text(1, MAX_POST_TITLE_LENGTH),
  body: text(0, MAX_POST_BODY_LENGTH),
  validUntil: calendarDate.nullish(),
});
export type PostContent = z.output<typeof postContent>;

/** A partner, with what it gives at all times. */
const privilege = venueBrief.extend({ bonusRatePct: z.number(), maxPointsPct: z.number() });
export type Privilege = z.output<typeof privilege>;

const offerCounts = z.object({ promotions: z.int(), privileges: z.int() });
export type OfferCounts = z.output<typeof offerCounts>;

/** Without it, the city of the caller's profile. */
const inCity = { city: text(1, 60).optional() };

export const postRoutes = defineRoutes('posts', {
  ofVenue: {
    method: 'GET',
    path: '/venues/:id/posts',
    summary: "A venue's news and current promotions, newest first",
    access: 'user',
    params: idParams,
    query: pageQuery.extend({ kind: postKind.optional() }),
    reply: pageOf(post),
  },
  feed: {
    method: 'GET',
    path: '/feed',
    summary: "The news and current promotions of the guest's favourites, newest first",
    access: 'user',
    query: pageQuery,
    reply: pageOf(post),
  },
  promotions: {
    method: 'GET',
    path: '/promotions',
    summary: "The current promotions of a city's partners, newest first",
    access: 'user',
    query: pageQuery.extend(inCity),
    reply: pageOf(post),
  },
  privileges: {
    method: 'GET',
    path: '/promotions/privileges',
    summary: "A city's partners that give points, the most generous first",
    access: 'user',
    query: pageQuery.extend(inCity),
    reply: pageOf(privilege),
  },
  offerCounts: {
    method: 'GET',
    path: '/promotions/counts',
    summary: 'How many promotions and privileges a city has',
    access: 'user',
    query: z.object(inCity),
    reply: offerCounts,
  },
});

export const staffPostRoutes = defineRoutes('posts', {
  list: {
    method: 'GET',
    path: '/staff/posts',
    summary: "All the venue's posts, ended ones too, newest first",
    access: 'staff',
    query: pageQuery,
    reply: pageOf(post),
  },
  publish: {
    method: 'POST',
    path: '/staff/posts',
    summary: "Publishes a post and tells the venue's followers. With an id, it is safe to repeat",
    access: 'staff',
    body: postContent.extend({ id: id.optional() }),
    reply: post,
  },
  edit: {
    method: 'PATCH',
    path: '/staff/posts/:id',
    summary: 'Edits a post without telling followers again',
    access: 'staff',
    params: idParams,
    body: postContent.partial(),
    reply: post,
  },
  withdraw: {
    method: 'DELETE',
    path: '/staff/posts/:id',
    summary: 'Withdraws a post',
    access: 'staff',
    params: idParams,
  },
});
