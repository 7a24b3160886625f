import { hash } from 'node:crypto';
import { BILL_CODE_LENGTH } from '@samobranka/core/contract/bills';
import type { NewBill, StaffBill } from '@samobranka/core/contract/staff-bills';
import { totalOf } from '@samobranka/core/rules/money';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { bills } from '../../db/tables/bills';
import type { StaffCaller } from '../../http/caller';
import { busy } from '../../refusal';
import { generateDigitCode, randomToken } from '../../tokens';
import { runsBill } from './access';
import { restateBill } from './change-bill';
import { insertLines, requireWithinLimits } from './edit-lines';
import { recordChanges } from './history';
import { loadBill } from './load-bill';
import { toStaffBill } from './present-bill';
import { idTaken } from './refusals';

const CODE_DRAWS = 10;

/** False when the id is already stored. */
async function insertWithFreeCode(
  tx: Transaction,
  bill: typeof bills.$inferInsert,
): Promise<boolean> {
  for (let draw = 0; draw < CODE_DRAWS; draw++) {
    const { rowCount } = await tx
      .insert(bills)
      .values({ ...bill, code: generateDigitCode(BILL_CODE_LENGTH), token: randomToken(128) })
      .onConflictDoNothing();
    if (rowCount) return true;
    if (await tx.$count(bills, eq(bills.id, bill.id))) return false;
  }
  throw busy();
}

export async function openBill(
  context: Context,
  staff: StaffCaller,
  request: NewBill,
): Promise<StaffBill> {
  const { id, table, lines } = request;
  requireWithinLimits(lines);
  const now = context.clock.now();
  const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
  const row = { id, table, requestHash, venueId: staff.venueId, createdBy: staff.id };

  const bill = await context.db.transaction(async (tx) => {
    if (await insertWithFreeCode(tx, { ...row, createdAt: now })) {
      await insertLines(tx, id, lines);
      await recordChanges(tx, { billId: id, staff, now }, [
        { kind: 'opened', amount: totalOf(lines) },
      ]);
      return restateBill(tx, id, now);
    }
    const earlier = await loadBill(tx, id);
    if (!runsBill(earlier, staff) || earlier.requestHash !== requestHash) throw idTaken();
    return earlier;
  });
  return toStaffBill(context, bill);
}
