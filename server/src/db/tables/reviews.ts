import type { ReportReason, VisitKind, VisitReview } from '@samobranka/core/contract/reviews';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { referenceOwner, referenceVenue } from '../foreign-keys';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceOwner(),
    venueId: referenceVenue(),
    visitRef: text().notNull(),
    stars: smallint().notNull(),
    text: text().notNull().default(''),
    wish: text(),
    reply: text(),
    edited: boolean().notNull().default(false),
    /** Taken down by the operator. The row stays, so that the visit is not reviewed again. */
    removed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.visitRef),
    index().on(table.venueId, table.createdAt, table.id),
    index('reviews_wishes_index')
      .on(table.venueId, table.createdAt, table.id)
      .where(sql`wish is not null`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;

/** A column for a list of visits: the user's review of each. */
export function reviewOfVisit(
  kind: VisitKind,
  visitId: SQLWrapper,
  userId: SQLWrapper | string,
): SQL<VisitReview> {
  const ofVisit = and(
    eq(reviews.userId, userId),
    eq(reviews.visitRef, sql`${`${kind}:`} || ${visitId}::text`),
  );
  return sql`(select json_build_object('id', id, 'stars', stars) from ${reviews} where ${ofVisit})`;
}

/** How many of a venue's reviews give each number of stars, so that no request counts them. */
export const starCounts = pgTable(
  'star_counts',
  {
    venueId: referenceVenue(),
    stars: smallint().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.stars] })],
);

export const reviewReports = pgTable(
  'review_reports',
  {
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, { onDelete: 'cascade' }),
    userId: referenceOwner(),
    reason: text().$type<ReportReason>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reviewId, table.userId] }), index().on(table.userId)],
);

export const hiddenAuthors = pgTable(
  'hidden_authors',
  {
    userId: referenceOwner(),
    authorId: referenceOwner(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.authorId] }), index().on(table.authorId)],
);
