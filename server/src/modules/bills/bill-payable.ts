import type { BillTarget } from '@samobranka/core/contract/checkout';
import { standingOf, type Standing } from '@samobranka/core/rules/bill-standing';
import type { Kopecks } from '@samobranka/core/rules/money';
import { dueFrom, portionsFor, toReceiptLine } from '@samobranka/core/rules/shares';
import { inArray, sql } from 'drizzle-orm';
import { settlements } from '../../db/tables/bills';
import type { Refusal } from '../../refusal';
import { notify } from '../inbox/notify';
import type { Payable } from '../payments/payable';
import { requireMember } from './access';
import { restateBill, signalBill } from './change-bill';
import { cover, uncover, withoutMoney, type Cover } from './cover';
import { loadBill, lockBill, type LoadedBill } from './load-bill';
import {
  alreadyPaid,
  beingPaid,
  nothingClaimed,
  requireUnclosed,
  takesNoPayments,
} from './refusals';
import { visitorReservationTime } from './visitor-allowance';

interface Reservation extends Cover {
  /** The cash and terminal money without which the payment would be larger. */
  reducedBy: string[];
}

function nothingDue(bill: LoadedBill, { free, reserved }: Standing, userId: string): Refusal {
  const states = bill.claims.filter((claim) => claim.userId === userId).map(({ state }) => state);
  if ((free === 0 && reserved > 0) || states.includes('reserved')) return beingPaid();
  return states.includes('paid') ? alreadyPaid() : nothingClaimed();
}

function settlementsReducing(
  bill: LoadedBill,
  due: Kopecks,
  dueOn: (standing: Standing) => Kopecks,
): string[] {
  return bill.contributions
    .filter(
      ({ id, method }) => method !== 'online' && dueOn(standingOf(withoutMoney(bill, id))) > due,
    )
    .map(({ id }) => id);
}

export const billPayable: Payable<BillTarget, Reservation> = {
  earnsPendingPoints: false,

  lock: lockBill,

  async price(db, { id, scope }, payer, now) {
    const bill = await loadBill(db, id);
    requireMember(bill, payer);
    if (bill.paidAt) throw alreadyPaid();
    requireUnclosed(bill);
    if (!bill.venue.hasStaff) throw takesNoPayments();

    const dueOn = (standing: Standing): Kopecks => dueFrom(standing, payer.id, scope);
    const standing = standingOf(bill);
    const subtotal = dueOn(standing);
    if (subtotal === 0) throw nothingDue(bill, standing, payer.id);

    const purpose = { userId: payer.id, everything: scope === 'all' };
    return {
      venueId: bill.venueId,
      subtotal,
      lines: portionsFor(standing, purpose).map(toReceiptLine),
      table: bill.table,
      tipStaffId: bill.waiterId,
      reservedForMs:
        payer.kind === 'visitor' ? await visitorReservationTime(db, id, now) : undefined,
      reservation: {
        bill,
        standing,
        purpose,
        reducedBy: settlementsReducing(bill, subtotal, dueOn),
      },
    };
  },

  async reserve(tx, payment, reservation) {
    await cover(tx, { paymentId: payment.id }, reservation);
    if (reservation.reducedBy.length > 0) {
      await tx
        .update(settlements)
        .set({ reducedPaymentIds: sql`${settlements.reducedPaymentIds} || ${payment.id}::uuid` })
        .where(inArray(settlements.id, reservation.reducedBy));
    }
    await signalBill(tx, reservation.bill);
  },

  async settle(tx, { targetId: subjectId, venueId, table, subtotal: amount, tip }, now) {
    const received = { subjectId, venueId, table: table ?? '', amount, tip };
    await notify(tx, { type: 'staff_payment_received', ...received }, { staffOf: venueId }, now);
    await restateBill(tx, subjectId, now);
  },

  async release(tx, payment, now) {
    await uncover(tx, { paymentId: payment.id });
    await restateBill(tx, payment.targetId, now);
  },

  // A refund is the venue's loss, and changes nothing on the bill.
  refunded: () => Promise.resolve(),
};
