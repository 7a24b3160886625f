import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { claims } from '../../db/tables/bills';
import type { StaffCaller } from '../../http/caller';
import { found } from '../../refusal';
import { endPayment } from '../payments/end-payment';
import { billPayable } from './bill-payable';
import { changeAsStaff } from './change-bill';
import { isUncovered } from './cover';
import { paymentPastEnding } from './refusals';

/** Without a line, releases all that the member has claimed and not paid for. */
export function releaseClaims(
  context: Context,
  staff: StaffCaller,
  { id: billId, userId, lineId }: { id: string; userId: string; lineId?: string },
): Promise<StaffBill> {
  return changeAsStaff(context, staff, billId, async (tx, bill) => {
    const onLine = lineId === undefined ? undefined : eq(claims.lineId, lineId);
    const { rowCount } = await tx
      .delete(claims)
      .where(and(eq(claims.billId, billId), eq(claims.userId, userId), onLine, isUncovered));
    const line = bill.lines.find(({ id }) => id === lineId);
    return rowCount ? [{ kind: 'claim_released', line }] : [];
  });
}

export function endStalledPayment(
  context: Context,
  staff: StaffCaller,
  { id: billId, paymentId }: { id: string; paymentId: string },
): Promise<StaffBill> {
  return changeAsStaff(context, staff, billId, async (tx, bill, now) => {
    const { amount } = found(
      bill.contributions.find(({ id, method }) => id === paymentId && method === 'online'),
    );
    const ended = await endPayment(tx, billPayable, { paymentId, reason: 'ended_by_staff' }, now);
    if (!ended) throw paymentPastEnding();
    return [{ kind: 'payment_ended', amount }];
  });
}
