import type { Standing } from '@samobranka/core/rules/bill-standing';
import { paysForClaim, unclaimedPortionsFor, type Purpose } from '@samobranka/core/rules/shares';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { claims } from '../../db/tables/bills';
import type { LoadedBill } from './load-bill';

type Money = { paymentId: string } | { settlementId: string };

export interface Cover {
  bill: LoadedBill;
  standing: Standing;
  purpose: Purpose;
}

export const isUncovered = sql`coalesce(${claims.paymentId}, ${claims.settlementId}) is null`;

/** Ties to the money the claims that it pays for, and the fractions that nobody had claimed. */
export async function cover(
  tx: Transaction,
  money: Money,
  { bill, standing, purpose }: Cover,
): Promise<void> {
  const claimIds = bill.claims.filter((claim) => paysForClaim(purpose, claim)).map(({ id }) => id);
  if (claimIds.length > 0) await tx.update(claims).set(money).where(inArray(claims.id, claimIds));

  const unclaimed = unclaimedPortionsFor(standing, purpose).map(({ line, fraction }) => ({
    ...money,
    billId: bill.id,
    lineId: line.id,
    shareFraction: fraction.toFraction(),
  }));
  if (unclaimed.length > 0) await tx.insert(claims).values(unclaimed);
}

/** The money did not come after all: claims are unpaid again, and the rest is nobody's. */
export async function uncover(tx: Transaction, money: Money): Promise<void> {
  const covered =
    'paymentId' in money
      ? eq(claims.paymentId, money.paymentId)
      : eq(claims.settlementId, money.settlementId);
  await tx.delete(claims).where(and(covered, isNull(claims.userId)));
  await tx.update(claims).set({ paymentId: null, settlementId: null }).where(covered);
}

/** The bill as `uncover` would leave it. */
export function withoutMoney(bill: LoadedBill, moneyId: string): LoadedBill {
  return {
    ...bill,
    contributions: bill.contributions.filter(({ id }) => id !== moneyId),
    claims: bill.claims.flatMap((claim) => {
      if (claim.coveredBy !== moneyId) return [claim];
      return claim.userId ? [{ ...claim, coveredBy: null, state: 'unpaid' }] : [];
    }),
  };
}
