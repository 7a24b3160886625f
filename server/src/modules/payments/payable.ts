import type { ReceiptLine } from '@samobranka/core/contract/payments';
import type { Kopecks } from '@samobranka/core/rules/money';
import type { DataContext } from '../../context';
import type { Executor, Transaction } from '../../db/connection';
import type { PaymentRow } from '../../db/tables/payments';
import type { Caller } from '../../http/caller';

export interface Price<Reservation = unknown> {
  venueId: string;
  /** What the payer owes, before points and the tip. The lines need not add up to it. */
  subtotal: Kopecks;
  lines: ReceiptLine[];
  table: string | null;
  /** Whose the tip is. Null leaves it to the venue. */
  tipStaffId: string | null;
  /** Shortens the time that the payment may wait for the card. */
  reservedForMs?: number;
  /** Whatever `reserve` needs, so that it reads nothing twice. */
  reservation: Reservation;
}

/**
 * What a bill or a pre-order does for a payment. Every step that takes a transaction runs after
 * `lock`, and sees the payment already stored in its new state.
 */
export interface Payable<Target = never, Reservation = unknown> {
  /** Points earned here cannot be spent until `makePointsSpendable` is called. */
  earnsPendingPoints: boolean;
  /** Keeps every other change to the target waiting, also when it is not stored yet. */
  lock(tx: Transaction, targetId: string): Promise<unknown>;
  /** Writes nothing, since a quote calls it too. Throws a refusal when the payer cannot pay. */
  price(db: Executor, target: Target, payer: Caller, now: Date): Promise<Price<Reservation>>;
  reserve(tx: Transaction, payment: PaymentRow, reservation: Reservation, now: Date): Promise<void>;
  /** The payment was captured. Also tells the people concerned. */
  settle(tx: Transaction, payment: PaymentRow, now: Date): Promise<void>;
  /** The payment failed. */
  release(tx: Transaction, payment: PaymentRow, now: Date): Promise<void>;
  /** The money of a captured payment is back on the card. */
  refunded(tx: Transaction, payment: PaymentRow, now: Date): Promise<void>;
}

/**
 * Runs `work` in a transaction that holds the target's lock. Every transaction that moves money
 * locks in one order: the bill or order, the payment, its refund, the points balance.
 */
export function withTargetLocked<Result>(
  { db, clock }: DataContext,
  payable: Pick<Payable, 'lock'>,
  targetId: string,
  work: (tx: Transaction, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await payable.lock(tx, targetId);
    return work(tx, clock.now());
  });
}
