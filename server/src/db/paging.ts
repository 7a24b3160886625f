import { instant, type Page } from '@samobranka/core/contract/common';
import { asc, desc, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { invalidInput } from '../refusal';

/** A cursor is the sort key of the last row given out. */
export function readCursor<Key>(schema: z.ZodType<Key>, cursor?: string): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidInput({ cursor: 'Not a cursor of this list' });
  }
}

/** Takes `limit + 1` rows: the extra one only tells that there is a next page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  { item, key }: { item: (row: Row) => Item; key: (row: Row) => unknown },
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => item(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(key(last))).toString('base64url') : null,
  };
}

const timeKey = z.tuple([instant, z.uuid()]);

/** Pages by a time with the id to break ties. Its key for `toPage` is `[time, id]`. */
export function byTime(
  direction: 'newest' | 'oldest',
  [time, id]: [AnyColumn, AnyColumn],
  cursor?: string,
): { where: SQL | undefined; orderBy: SQL[] } {
  const key = readCursor(timeKey, cursor);
  const [order, beyond] = direction === 'newest' ? [desc, sql`<`] : [asc, sql`>`];
  return {
    where:
      key && sql`(${time}, ${id}) ${beyond} (${new Date(key[0])}::timestamptz, ${key[1]}::uuid)`,
    orderBy: [order(time), order(id)],
  };
}
