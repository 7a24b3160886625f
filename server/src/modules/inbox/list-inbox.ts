import type { Language, Page, PageQuery } from '@samobranka/core/contract/common';
import { MAX_UNREAD_COUNT, type InboxEntry } from '@samobranka/core/contract/inbox';
import { and, desc, eq, lt, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import { readCursor, toPage } from '../../db/paging';
import { users } from '../../db/tables/accounts';
import { inbox } from '../../db/tables/inbox';
import { venues } from '../../db/tables/venues';
import { isMuted } from './muted';
import { placeColumns, wordEntry } from './word-entry';

export async function listInbox(
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Page<InboxEntry>> {
  const position = readCursor(z.int(), cursor);
  const rows = await db
    .select({ entry: inbox, venue: placeColumns, settings: users.notifications })
    .from(inbox)
    .innerJoin(users, eq(users.id, inbox.userId))
    .leftJoin(venues, eq(venues.id, inbox.venueId))
    .where(
      and(
        eq(inbox.userId, userId),
        position === undefined ? undefined : lt(inbox.position, position),
      ),
    )
    .orderBy(desc(inbox.position))
    .limit(limit + 1);

  return toPage(rows, limit, {
    key: ({ entry }) => entry.position,
    item: ({ entry, venue, settings }) => ({
      id: entry.id,
      type: entry.type,
      subjectId: entry.subjectId,
      venueId: entry.venueId,
      venueName: venue?.name ?? null,
      seating: entry.type === 'slot_freed' ? (entry.facts as InboxEntry['seating']) : undefined,
      ...wordEntry({ entry, venue }, language),
      read: entry.read,
      muted: isMuted(entry.type, settings),
      createdAt: entry.createdAt.toISOString(),
    }),
  });
}

export async function countUnread(db: Database, userId: string): Promise<{ count: number }> {
  const unread = db
    .select({ userId: inbox.userId })
    .from(inbox)
    .where(and(eq(inbox.userId, userId), not(inbox.read)))
    .limit(MAX_UNREAD_COUNT);
  return { count: await db.$count(unread.as('unread')) };
}
