import type { Page, PageQuery } from '@samobranka/core/contract/common';
import { MAX_TILL_KEYS, type NewTillKey, type TillKey } from '@samobranka/core/contract/tills';
import { and, eq, max, sql, type SQL } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Database } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { users } from '../../db/tables/accounts';
import { bills } from '../../db/tables/bills';
import { notFound, Refusal } from '../../refusal';
import { endSessionsOf } from '../accounts/sessions';
import { createTokenHolder, setMembership } from '../accounts/users';
import { lockVenue } from '../venues/lock-venue';

const tillsOf = (venueId: string): SQL | undefined =>
  and(eq(users.kind, 'till'), eq(users.venueId, venueId));

export async function listTillKeys(
  db: Database,
  venueId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TillKey>> {
  const page = byTime('newest', [users.createdAt, users.id], cursor);
  const lastBill = db
    .select({ at: max(bills.createdAt).as('at') })
    .from(bills)
    .where(eq(bills.createdBy, users.id))
    .as('last_bill');
  const rows = await db
    .select({ id: users.id, name: users.displayName, createdAt: users.createdAt, at: lastBill.at })
    .from(users)
    .leftJoinLateral(lastBill, sql`true`)
    .where(and(tillsOf(venueId), page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ createdAt, at, ...till }) => ({
      ...till,
      createdAt: createdAt.toISOString(),
      lastBillAt: at?.toISOString() ?? null,
    }),
    key: (row) => [row.createdAt, row.id],
  });
}

export function createTillKey(
  { db, clock }: DataContext,
  venueId: string,
  name: string,
): Promise<NewTillKey> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    await lockVenue(tx, venueId);
    if ((await tx.$count(users, tillsOf(venueId))) >= MAX_TILL_KEYS) {
      throw new Refusal(409, 'too_many_keys', {
        ru: `У заведения может быть до ${MAX_TILL_KEYS} ключей. Отзовите ненужный`,
        en: `A venue may have up to ${MAX_TILL_KEYS} keys. Revoke one that is not needed`,
      });
    }
    const till = await createTokenHolder(tx, { kind: 'till', displayName: name, venueId }, now);
    return { id: till.id, name, createdAt: now.toISOString(), lastBillAt: null, key: till.token };
  });
}

/** The till's row stays, so that the history of its bills still names it. */
export function revokeTillKey(db: Database, venueId: string, tillId: string): Promise<void> {
  return db.transaction(async (tx) => {
    if (!(await tx.$count(users, and(tillsOf(venueId), eq(users.id, tillId))))) throw notFound();
    await endSessionsOf(tx, tillId);
    await setMembership(tx, tillId, null);
  });
}
