import type { BillFacts, BillLine, Claim, Contribution } from '@samobranka/core/rules/bills';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { prepared, type Executor } from '../../db/connection';
import { bills, type BillRow } from '../../db/tables/bills';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { venueBriefColumns, type VenueBriefRow } from '../venues/venue-brief';

interface StoredClaim extends Claim {
  id: number;
  /** The payment or settlement. */
  coveredBy: string | null;
}

interface StoredContribution extends Contribution {
  tip: number;
  createdAt: string;
  madeByName: string | null;
  /** A payment that is not yet authorised, or cash that has made no payment smaller. */
  reversible: boolean;
}

export interface LoadedBill extends BillRow, BillFacts {
  venue: VenueBriefRow & { hasStaff: boolean };
  /** Whose the tips are: the person who opened the bill. A till leaves them to the venue. */
  waiterId: string | null;
  lines: BillLine[];
  claims: StoredClaim[];
  contributions: StoredContribution[];
  members: { userId: string; displayName: string }[];
}

function listOf<Item>(query: SQL): SQL<Item[]> {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}

const lines = sql`
  select id, name, price, qty from bill_lines where bill_id = ${bills.id} order by position`;

const claims = sql`
  select c.id, line_id as "lineId", c.user_id as "userId", share_fraction as "shareFraction",
    coalesce(payment_id, settlement_id) as "coveredBy",
    case
      when settlement_id is not null then 'paid'
      when payment_id is null then 'unpaid'
      when (select captured_at from payments p where p.id = c.payment_id) is null then 'reserved'
      else 'paid'
    end as state
  from claims c
  where bill_id = ${bills.id}
  order by c.id`;

// A refund is the venue's loss, so a refunded payment still counts as paid.
const contributions = sql`
  select id, user_id as "userId", 'online' as method, subtotal as amount,
    case when captured_at is null then 'reserved' else 'paid' end as state,
    tip, created_at as "createdAt", null as "madeByName", state = 'created' as reversible
  from payments
  where target_id = ${bills.id} and target_type = 'bill' and state <> 'failed'
  union all
  select s.id, s.user_id, method, amount, 'paid', 0, s.created_at,
    (select display_name from users u where u.id = s.made_by),
    not exists (select from payments p where p.id = any(reduced_payment_ids) and p.state <> 'failed')
  from settlements s
  where bill_id = ${bills.id} and undone_at is null
  order by "createdAt", id`;

const members = sql`
  select user_id as "userId", (select display_name from users u where u.id = user_id) as "displayName"
  from bill_members where bill_id = ${bills.id} order by position`;

/** A whole bill in one row, and so from one snapshot. Select it from bills joined to venues. */
export const wholeBill = {
  ...getTableColumns(bills),
  venue: { ...venueBriefColumns, hasStaff: venues.hasStaff },
  waiterId: sql<string | null>`
    (select u.id from users u where u.id = ${bills.createdBy} and u.kind = 'person')`,
  lines: listOf<BillLine>(lines),
  claims: listOf<StoredClaim>(claims),
  contributions: listOf<StoredContribution>(contributions),
  members: listOf<LoadedBill['members'][number]>(members),
};

const billById = prepared((db) =>
  db
    .select(wholeBill)
    .from(bills)
    .innerJoin(venues, eq(venues.id, bills.venueId))
    .where(eq(bills.id, sql.placeholder('billId')))
    .prepare('bill_by_id'),
);

export async function loadBill(db: Executor, billId: string): Promise<LoadedBill> {
  const [bill] = await billById(db).execute({ billId });
  return found(bill);
}

const lockById = prepared((db) =>
  db
    .select({ id: bills.id })
    .from(bills)
    .where(eq(bills.id, sql.placeholder('billId')))
    .for('no key update')
    .prepare('lock_bill'),
);

/** A statement of its own: one that had waited for the lock would read the bill as it was before. */
export async function lockBill(tx: Executor, billId: string): Promise<void> {
  await lockById(tx).execute({ billId });
}
