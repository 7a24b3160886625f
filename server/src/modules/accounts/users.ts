import type { Language } from '@samobranka/core/contract/common';
import type { Contact } from '@samobranka/core/contract/contacts';
import { and, eq, inArray } from 'drizzle-orm';
import { only, type Executor, type Transaction } from '../../db/connection';
import { users, type UserRow } from '../../db/tables/accounts';
import { signal } from '../../live/signal';
import { found } from '../../refusal';
import { openSession } from './sessions';

export async function findPerson(db: Executor, contact: Contact): Promise<UserRow | undefined> {
  const [person] = await db
    .select()
    .from(users)
    .where('phone' in contact ? eq(users.phone, contact.phone) : eq(users.email, contact.email));
  return person;
}

/** Serialises one person's requests, so that parallel ones cannot pass a check together. */
export async function lockPerson(tx: Transaction, userId: string): Promise<UserRow> {
  const [person] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.kind, 'person')))
    .for('no key update');
  return found(person);
}

/** An account made here waits, nameless, for its person's first sign-in. */
export async function findOrCreatePerson(
  db: Executor,
  contact: Contact,
  now: Date,
): Promise<UserRow> {
  return only(
    await db
      .insert(users)
      .values({ ...contact, createdAt: now })
      .onConflictDoUpdate({ target: 'phone' in contact ? users.phone : users.email, set: contact })
      .returning(),
  );
}

/** Null makes the person a guest again. Their requests and sockets follow at once. */
export async function setMembership(
  db: Executor,
  userId: string,
  membership: { venueId: string; isManager: boolean } | null,
): Promise<void> {
  await db
    .update(users)
    .set(membership ?? { venueId: null, isManager: false })
    .where(eq(users.id, userId));
  await signal(db, 'me', { userIds: [userId] });
}

type TokenHolder =
  | { kind: 'visitor'; displayName: string; language: Language }
  | { kind: 'till'; displayName: string; venueId: string };

/** A web visitor or a venue's till: a user who is nothing but one token. */
export async function createTokenHolder(
  db: Executor,
  holder: TokenHolder,
  now: Date,
): Promise<{ id: string; token: string }> {
  const { id } = only(
    await db
      .insert(users)
      .values({ ...holder, createdAt: now })
      .returning({ id: users.id }),
  );
  return { id, token: await openSession(db, id, now) };
}

/** Their tokens stop working and their sockets close. */
export async function deleteUsers(db: Executor, userIds: string[]): Promise<void> {
  await db.delete(users).where(inArray(users.id, userIds));
  await signal(db, 'me', { userIds });
}
