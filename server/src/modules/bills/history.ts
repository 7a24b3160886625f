import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { BillChange } from '@samobranka/core/contract/staff-bills';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/connection';
import { readCursor, toPage } from '../../db/paging';
import { users } from '../../db/tables/accounts';
import { billChanges } from '../../db/tables/bills';
import type { StaffCaller } from '../../http/caller';
import { notFound } from '../../refusal';

export type Change = Pick<BillChange, 'kind'> &
  Partial<Pick<BillChange, 'line' | 'was' | 'amount'>>;

export async function recordChanges(
  db: Executor,
  { billId, staff, now }: { billId: string; staff: StaffCaller; now: Date },
  changes: Change[],
): Promise<void> {
  const author = { billId, venueId: staff.venueId, madeBy: staff.id, createdAt: now };
  await db.insert(billChanges).values(changes.map((change) => ({ ...change, ...author })));
}

export async function listChanges(
  db: Executor,
  staff: StaffCaller,
  billId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BillChange>> {
  const lastId = readCursor(z.int(), cursor);
  const rows = await db
    .select({
      id: billChanges.id,
      kind: billChanges.kind,
      line: billChanges.line,
      was: billChanges.was,
      amount: billChanges.amount,
      madeByName: users.displayName,
      createdAt: billChanges.createdAt,
    })
    .from(billChanges)
    .leftJoin(users, eq(users.id, billChanges.madeBy))
    .where(
      and(
        eq(billChanges.billId, billId),
        eq(billChanges.venueId, staff.venueId),
        lastId === undefined ? undefined : lt(billChanges.id, lastId),
      ),
    )
    .orderBy(desc(billChanges.id))
    .limit(limit + 1);
  // Every bill's history starts with its opening.
  if (rows.length === 0) throw notFound();
  return toPage(rows, limit, {
    item: (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    key: (row) => row.id,
  });
}
