import type { EventType } from '@samobranka/core/rules/events';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { referenceOwner } from '../foreign-keys';
import { venues } from './venues';

export const inbox = pgTable(
  'inbox',
  {
    userId: referenceOwner(),
    /** Orders the events of one instant, such as a payment and the paid bill. */
    position: bigserial({ mode: 'number' }),
    id: uuid().notNull().defaultRandom(),
    type: text().$type<EventType>().notNull(),
    subjectId: uuid().notNull(),
    venueId: uuid().references(() => venues.id),
    facts: jsonb().$type<object>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When to send it by mail or SMS if it is still unread. Null once that is settled. */
    sendOutAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.position] }),
    index('inbox_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index()
      .on(table.sendOutAt)
      .where(sql`${table.sendOutAt} is not null`),
    // The job that announces a post may run twice.
    uniqueIndex('inbox_post_once')
      .on(table.subjectId, table.userId)
      .where(sql`${table.type} = 'post_published'`),
  ],
);

export type InboxRow = typeof inbox.$inferSelect;
