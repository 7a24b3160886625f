import { z } from 'zod';
import { id, idParams, instant, pageOf, pageQuery, text } from './common';
import { defineRoutes } from './route';

export const MAX_STARS = 5;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_WISH_LENGTH = 500;

export type VisitKind = 'booking' | 'preorder' | 'bill';

/** `booking:ID`, `preorder:ID` or `bill:ID`. */
const visitRef = z
  .string()
  .toLowerCase()
  .regex(/^(booking|preorder|bill):[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

/** What a list of visits carries of the guest's review of each; null until they write one. */
export const visitReview = z.object({ id, stars: z.int() }).nullable();
export type VisitReview = z.output<typeof visitReview>;

const review = z
  .object({
    id,
    userId: id,
    venueId: id,
    authorName: z.string(),
    stars: z.int(),
    text: z.string(),
    createdAt: instant,
    edited: z.boolean(),
    /** The venue's public answer. */
    reply: z.string().nullable(),
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof review>;

/** As its author and the venue's staff see it. */
const fullReview = review
  .extend({
    visitRef: z.string(),
    wish: z.string().nullable(),
    /** Taken down by the operator; only its author still finds it. */
    removed: z.boolean(),
  })
  .meta({ id: 'FullReview' });
export type FullReview = z.output<typeof fullReview>;

export const reviewContent = z.object({
  stars: z.int().min(1).max(MAX_STARS),
  text: text(0, MAX_REVIEW_LENGTH).optional(),
  wish: text(0, MAX_WISH_LENGTH).nullish(),
});
export type ReviewContent = z.output<typeof reviewContent>;

const rating = z.object({
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** From five stars down to one. */
  breakdown: z.array(z.object({ stars: z.int(), count: z.int() })),
});
export type Rating = z.output<typeof rating>;

export const reportReasons = ['offensive', 'spam', 'personal_data', 'untrue'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const reviewReply = z.object({ text: text(1, MAX_REVIEW_LENGTH) });

const hiddenAuthor = z.object({ id, name: z.string() });
export type HiddenAuthor = z.output<typeof hiddenAuthor>;

export const reviewRoutes = defineRoutes('reviews', {
  ofVenue: {
    method: 'GET',
    path: '/venues/:id/reviews',
    summary: "A venue's reviews, newest first, without those of authors whom the caller hid",
    access: 'user',
    params: idParams,
    query: pageQuery,
    reply: pageOf(review),
  },
  rating: {
    method: 'GET',
    path: '/venues/:id/rating',
    summary: "A venue's rating and its breakdown by stars",
    access: 'user',
    params: idParams,
    reply: rating,
  },
  write: {
    method: 'POST',
    path: '/reviews',
    summary: 'Reviews a finished visit, once',
    access: 'user',
    body: reviewContent.extend({ visitRef }),
    reply: fullReview,
  },
  own: {
    method: 'GET',
    path: '/reviews/:id',
    summary: "One of the caller's reviews",
    access: 'user',
    params: idParams,
    reply: fullReview,
  },
  edit: {
    method: 'PATCH',
    path: '/reviews/:id',
    summary: 'Edits a review, for 7 days after it was written',
    access: 'user',
    params: idParams,
    body: reviewContent.partial(),
    reply: fullReview,
  },
  report: {
    method: 'POST',
    path: '/reviews/:id/report',
    summary: 'Reports a review to the operator',
    access: 'user',
    params: idParams,
    body: z.object({ reason: z.enum(reportReasons) }),
  },
  hiddenAuthors: {
    method: 'GET',
    path: '/hidden-authors',
    summary: 'The authors whose reviews the caller hid',
    access: 'user',
    query: pageQuery,
    reply: pageOf(hiddenAuthor),
  },
  hideAuthor: {
    method: 'PUT',
    path: '/hidden-authors/:id',
    summary: "Hides all of an author's reviews from the caller",
    access: 'user',
    params: idParams,
  },
  showAuthor: {
    method: 'DELETE',
    path: '/hidden-authors/:id',
    summary: "Shows a hidden author's reviews again",
    access: 'user',
    params: idParams,
  },
});

export const staffReviewRoutes = defineRoutes('reviews', {
  list: {
    method: 'GET',
    path: '/staff/reviews',
    summary: "The venue's reviews with their private wishes, newest first",
    access: 'staff',
    query: pageQuery.extend({ withWish: z.stringbool().optional() }),
    reply: pageOf(fullReview),
  },
  reply: {
    method: 'PUT',
    path: '/staff/reviews/:id/reply',
    summary: 'Writes or rewrites the public reply to a review',
    access: 'staff',
    params: idParams,
    body: reviewReply,
    reply: fullReview,
  },
  removeReply: {
    method: 'DELETE',
    path: '/staff/reviews/:id/reply',
    summary: 'Removes the reply to a review',
    access: 'staff',
    params: idParams,
    reply: fullReview,
  },
});
