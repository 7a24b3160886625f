import type { Subject } from '@samobranka/core/contract/route';
import { sql } from 'drizzle-orm';
import { beforeCommit, type Executor } from '../db/connection';

export const SIGNAL_CHANNEL = 'changes';

/** `audience` holds the ids of users, and of venues whose staff should hear. */
export interface Signal {
  subject: Subject;
  audience: string[];
}

// A notification's payload is limited to 8,000 bytes.
const IDS_PER_NOTIFICATION = 190;

type Audiences = Map<Subject, Set<string>>;

/** A payment signals half a dozen times; its transaction sends them all in one statement. */
const unsent = new WeakMap<Executor, Audiences>();

function payloadsOf([subject, hearers]: [Subject, Set<string>]): string[] {
  const ids = [...hearers];
  const payloads: string[] = [];
  for (let start = 0; start < ids.length; start += IDS_PER_NOTIFICATION) {
    const audience = ids.slice(start, start + IDS_PER_NOTIFICATION);
    payloads.push(JSON.stringify({ subject, audience } satisfies Signal));
  }
  return payloads;
}

async function send(db: Executor, audiences: Audiences): Promise<void> {
  unsent.delete(db);
  const payloads = sql.param([...audiences].flatMap(payloadsOf));
  await db.execute(
    sql`select pg_notify(${SIGNAL_CHANNEL}, payload) from unnest(${payloads}::text[]) payload`,
  );
}

/**
 * Tells open screens, on every copy of the server, to refetch a subject. Inside a transaction it
 * goes out on commit. Signalling `me` also makes those users' sockets check their access again.
 */
export async function signal(
  db: Executor,
  subject: Subject,
  to: { userIds?: readonly (string | null)[]; staffOf?: string },
): Promise<void> {
  const ids = [...(to.userIds ?? []), to.staffOf].filter((id) => typeof id === 'string');
  if (ids.length === 0) return;

  const audiences = unsent.get(db) ?? new Map<Subject, Set<string>>();
  audiences.set(subject, new Set([...(audiences.get(subject) ?? []), ...ids]));
  if (unsent.has(db)) return;
  unsent.set(db, audiences);
  await beforeCommit(db, () => send(db, audiences));
}
