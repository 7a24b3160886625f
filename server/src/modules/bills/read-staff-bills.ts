import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { byTime, toPage } from '../../db/paging';
import { bills } from '../../db/tables/bills';
import { venues } from '../../db/tables/venues';
import type { StaffCaller } from '../../http/caller';
import { requireStaff } from './access';
import { loadBill, wholeBill } from './load-bill';
import { toStaffBill } from './present-bill';

export async function readStaffBill(
  context: Context,
  staff: StaffCaller,
  billId: string,
): Promise<StaffBill> {
  const bill = await loadBill(context.db, billId);
  requireStaff(bill, staff);
  return toStaffBill(context, bill);
}

export async function listStaffBills(
  context: Context,
  staff: StaffCaller,
  { cursor, limit, closed }: PageQuery & { closed?: boolean },
): Promise<Page<StaffBill>> {
  const page = byTime('newest', [bills.createdAt, bills.id], cursor);
  const rows = await context.db
    .select(wholeBill)
    .from(bills)
    .innerJoin(venues, eq(venues.id, bills.venueId))
    .where(
      and(
        eq(bills.venueId, staff.venueId),
        staff.kind === 'till' ? eq(bills.createdBy, staff.id) : undefined,
        closed === undefined ? undefined : (closed ? eq : ne)(bills.state, 'closed'),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: (row) => toStaffBill(context, row),
    key: (row) => [row.createdAt, row.id],
  });
}
