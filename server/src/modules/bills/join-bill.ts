import { MAX_BILL_MEMBERS, type Bill, type Invitation } from '@samobranka/core/contract/bills';
import { INVITATION_LIFETIME } from '@samobranka/core/rules/bills';
import { before, MINUTE } from '@samobranka/core/rules/time';
import { and, eq, gt, isNotNull, lte, type SQL } from 'drizzle-orm';
import type { Context, DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { billMembers, bills } from '../../db/tables/bills';
import { returnTry, spendTry, type Limit } from '../../limits/limit';
import { isMember } from './access';
import { restateBill, withLockedBill } from './change-bill';
import type { LoadedBill } from './load-bill';
import { toBill } from './present-bill';
import { requireUnpaid, staleInvitation, tableFull, takesNoPayments, wrongCode } from './refusals';

const wrongCodes: Limit = {
  name: 'bill_code',
  tries: 5,
  periodMs: 10 * MINUTE,
  reason: {
    ru: 'Слишком много неверных кодов. Отсканируйте QR-код или попробуйте через 10 минут',
    en: 'Too many wrong codes. Scan the QR code, or try again in 10 minutes',
  },
};

async function findInviting({ db, clock }: DataContext, where?: SQL): Promise<string | undefined> {
  const [bill] = await db
    .select({ id: bills.id })
    .from(bills)
    .where(and(where, gt(bills.createdAt, before(clock.now(), INVITATION_LIFETIME))));
  return bill?.id;
}

export async function billIdByToken(context: DataContext, token: string): Promise<string> {
  const billId = await findInviting(context, eq(bills.token, token));
  if (!billId) throw staleInvitation();
  return billId;
}

async function billIdByCode(
  context: Context,
  userId: string,
  { venueId, code }: { venueId: string; code: string },
): Promise<string> {
  await spendTry(context, wrongCodes, userId);
  const billId = await findInviting(context, and(eq(bills.venueId, venueId), eq(bills.code, code)));
  if (!billId) throw wrongCode();
  await returnTry(context, wrongCodes, userId);
  return billId;
}

/** The caller holds the bill's lock. */
export async function seatMember(
  tx: Transaction,
  bill: LoadedBill,
  userId: string,
  now: Date,
): Promise<LoadedBill> {
  if (isMember(bill, userId)) return bill;
  requireUnpaid(bill);
  if (!bill.venue.hasStaff) throw takesNoPayments();
  if (bill.members.length >= MAX_BILL_MEMBERS) throw tableFull();
  await tx.insert(billMembers).values({ billId: bill.id, userId, joinedAt: now });
  return restateBill(tx, bill.id, now);
}

export async function joinBill(
  context: Context,
  userId: string,
  invitation: Invitation,
): Promise<Bill> {
  const billId = await ('token' in invitation
    ? billIdByToken(context, invitation.token)
    : billIdByCode(context, userId, invitation));
  const joined = await withLockedBill(context, billId, (tx, bill) =>
    seatMember(tx, bill, userId, context.clock.now()),
  );
  return toBill(context, joined);
}

/** Frees the codes of bills that were left open, so that the venue can draw them again. */
export async function expireInvitations({ db, clock }: DataContext): Promise<void> {
  const expired = lte(bills.createdAt, before(clock.now(), INVITATION_LIFETIME));
  await db
    .update(bills)
    .set({ code: null, token: null })
    .where(and(isNotNull(bills.code), expired));
}
