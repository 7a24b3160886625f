import { before, DAY, HOUR } from '@samobranka/core/rules/time';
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

const sessionByHash = prepared((db) =>
  db
    .select({
      id: users.id,
      kind: users.kind,
      displayName: users.displayName,
      city: users.city,
      venueId: users.venueId,
      isManager: users.isManager,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_hash'),
);

export async function findCaller(
  { db, clock }: DataContext,
  token: string,
): Promise<Caller | null> {
  const tokenHash = hashToken(token);
  const [session] = await sessionByHash(db).execute({ tokenHash });
  if (!session) return null;

  const { lastUsedAt, ...user } = session;
  const now = clock.now();
  const idle = now.getTime() - lastUsedAt.getTime();
  if (idle > IDLE_LIMIT) return null;
  // Noting every use would turn each read into a write.
  if (idle > HOUR) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { ...user, tokenHash };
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
