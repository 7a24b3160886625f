import type { Bill, ClaimWish, EvenWish } from '@samobranka/core/contract/bills';
import { standingOf } from '@samobranka/core/rules/bill-standing';
import { fixedParts, grantClaim, grantEvenParts } from '@samobranka/core/rules/claims';
import { and, eq, isNull } from 'drizzle-orm';
import type Fraction from 'fraction.js';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { bills, claims } from '../../db/tables/bills';
import type { Caller } from '../../http/caller';
import { found } from '../../refusal';
import { changeAsMember } from './change-bill';
import { isUncovered } from './cover';
import { alreadyClaimed, splitFixed } from './refusals';

/** A null line stands for the even split. */
interface Holding {
  billId: string;
  lineId: string | null;
  userId: string;
}

async function dropClaim(tx: Transaction, { billId, lineId, userId }: Holding): Promise<void> {
  const onLine = lineId === null ? isNull(claims.lineId) : eq(claims.lineId, lineId);
  await tx
    .delete(claims)
    .where(and(eq(claims.billId, billId), onLine, eq(claims.userId, userId), isUncovered));
}

async function putClaim(tx: Transaction, holding: Holding, fraction: Fraction): Promise<void> {
  await dropClaim(tx, holding);
  await tx.insert(claims).values({ ...holding, shareFraction: fraction.toFraction() });
}

export function claimLine(
  context: Context,
  member: Caller,
  { id: billId, lineId }: { id: string; lineId: string },
  wish: ClaimWish,
): Promise<Bill> {
  return changeAsMember(context, member, billId, async (tx, bill) => {
    const line = found(standingOf(bill).lines.find((each) => each.line.id === lineId));
    const fraction = grantClaim(line, member.id, wish);
    if (!fraction) throw alreadyClaimed();
    await putClaim(tx, { billId, lineId, userId: member.id }, fraction);
  });
}

export function takeEvenParts(
  context: Context,
  member: Caller,
  billId: string,
  wish: EvenWish,
): Promise<Bill> {
  return changeAsMember(context, member, billId, async (tx, bill) => {
    const standing = standingOf(bill);
    const fraction = grantEvenParts(standing, member.id, wish);
    if (!fraction) {
      const parts = fixedParts(standing, member.id) ?? wish.parts;
      throw parts === wish.parts ? alreadyClaimed() : splitFixed(parts);
    }
    await putClaim(tx, { billId, lineId: null, userId: member.id }, fraction);
    await tx.update(bills).set({ evenParts: wish.parts }).where(eq(bills.id, billId));
  });
}

export function giveUpClaim(
  context: Context,
  member: Caller,
  { id: billId, lineId }: { id: string; lineId: string | null },
): Promise<Bill> {
  return changeAsMember(context, member, billId, (tx) =>
    dropClaim(tx, { billId, lineId, userId: member.id }),
  );
}
