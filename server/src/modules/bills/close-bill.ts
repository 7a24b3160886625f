import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { balanceOf, endingOf, type BillEnding } from '@samobranka/core/rules/bills';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { bills } from '../../db/tables/bills';
import type { StaffCaller } from '../../http/caller';
import { changeAsStaff } from './change-bill';
import { notReadyToClose } from './refusals';

/** `only` keeps a press of Close from voiding a bill whose cash a colleague has just undone. */
export function closeBill(
  context: Context,
  staff: StaffCaller,
  billId: string,
  only?: BillEnding,
): Promise<StaffBill> {
  return changeAsStaff(context, staff, billId, async (tx, bill) => {
    if (bill.state === 'closed') return [];
    const ending = endingOf({ state: bill.state, ...balanceOf(bill) });
    if (!ending || ending !== (only ?? ending)) throw notReadyToClose();

    await tx
      .update(bills)
      .set({ state: 'closed', code: null, token: null })
      .where(eq(bills.id, billId));
    return [{ kind: ending === 'close' ? 'closed' : 'voided' }];
  });
}
