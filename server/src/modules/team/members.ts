import type { Member } from '@samobranka/core/contract/team';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/connection';
import { users, type UserRow } from '../../db/tables/accounts';

export const contactOfUser = sql<string>`coalesce(${users.phone}, ${users.email}, '')`;

export function contactsOf({ phone, email }: UserRow): string[] {
  return [phone, email].filter((contact) => contact !== null);
}

export function listMembers(db: Executor, venueId: string): Promise<Member[]> {
  return db
    .select({
      id: users.id,
      displayName: users.displayName,
      contact: contactOfUser,
      isManager: users.isManager,
    })
    .from(users)
    .where(and(eq(users.venueId, venueId), eq(users.kind, 'person')))
    .orderBy(desc(users.isManager), asc(users.displayName), asc(users.id));
}

/**
 * Serialises changes to one team. Call it after `lockPerson`. The lock is not the venue's row,
 * which bookings wait for.
 */
export async function lockTeam(tx: Transaction, venueId: string): Promise<Member[]> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`team:${venueId}`}, 0))`);
  return listMembers(tx, venueId);
}
