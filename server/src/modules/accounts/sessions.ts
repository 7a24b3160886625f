import { before, DAY, HOUR } from '@samobranka/core/rules/time';
import DataLoader from 'dataloader';
import { eq, lt, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { prepared, type Executor } from '../../db/connection';
import { sessions, users } from '../../db/tables/accounts';
import type { Caller } from '../../http/caller';
import { signal } from '../../live/signal';
import { hashToken, randomToken } from '../../tokens';

const IDLE_LIMIT = 90 * DAY;

/** Returns the token, which is never stored. */
export async function openSession(db: Executor, userId: string, now: Date): Promise<string> {
  const token = randomToken(256);
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

/**
 * Requests that arrive in one turn of the event loop share one query. Nothing is cached, so a
 * sign-out or a change of role applies to the very next request.
 */
const getSessionLoader = prepared((db) => {
  const query = db
    .select({
      id: users.id,
      kind: users.kind,
      displayName: users.displayName,
      city: users.city,
      venueId: users.venueId,
      isManager: users.isManager,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    // The subquery hides the array's length, so PostgreSQL plans the statement only once.
    .where(
      sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`,
    )
    .prepare('sessions_by_hash');

  return new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await query.execute({ tokenHashes });
      const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
});

export async function findCaller(
  { db, clock }: DataContext,
  token: string,
): Promise<Caller | null> {
  const tokenHash = hashToken(token);
  const session = await getSessionLoader(db).load(tokenHash);
  if (!session) return null;

  const { lastUsedAt, ...caller } = session;
  const now = clock.now();
  const idle = now.getTime() - lastUsedAt.getTime();
  if (idle > IDLE_LIMIT) return null;
  // Noting every use would turn each read into a write.
  if (idle > HOUR) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  }
  return caller;
}

export async function endSession(db: Executor, caller: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
  await signal(db, 'me', { userIds: [caller.id] });
}

/** Revokes every token of a user whose row stays, such as a till that records still name. */
export async function endSessionsOf(db: Executor, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
  await signal(db, 'me', { userIds: [userId] });
}

export async function forgetIdleSessions({ db, clock }: DataContext): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, before(clock.now(), IDLE_LIMIT)));
}
