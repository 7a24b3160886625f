import type { PostKind } from '@samobranka/core/contract/posts';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { referenceVenue } from '../foreign-keys';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: referenceVenue(),
    kind: text().$type<PostKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    validUntil: date(),
    /** The venue's midnight after `validUntil`; far in the future without one. */
    endsAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.venueId, table.createdAt, table.id),
    index('posts_promotions_index')
      .on(table.venueId, table.endsAt)
      .where(sql`kind = 'promotion'`),
  ],
);

export type PostRow = typeof posts.$inferSelect;
