import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/connection';
import { signal } from '../../live/signal';

/** Edits of one menu take turns, since its dishes share their categories' places and one limit. */
export function editMenu<Result>(
  db: Database,
  venueId: string,
  edit: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`menu:${venueId}`}, 0))`);
    await signal(tx, 'menus', { staffOf: venueId });
    return edit(tx);
  });
}
