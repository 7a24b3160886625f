import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import type { PaymentRow } from '../../db/tables/payments';
import { signal } from '../../live/signal';
import { releaseHeldPoints } from '../loyalty/points';
import { movePayment, noteAnswer, reloadPayment, type Happening } from './store-payment';
import { withTargetLocked, type Payable } from './payable';

/** Why we failed a payment ourselves. Any other failure reason is the service's. */
export type EndReason =
  'abandoned' | 'expired' | 'ended_by_staff' | 'order_cancelled' | 'service_unavailable';

type Releasing = Pick<Payable, 'release'>;

async function freeReservation(
  tx: Transaction,
  payable: Releasing,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  await releaseHeldPoints(tx, payment);
  await payable.release(tx, payment, now);
  await signal(tx, 'payments', { userIds: [payment.userId] });
}

/**
 * Fails a payment that is not yet authorised, and frees what it reserved. Resolves to nothing when
 * it is too late for that. The caller holds the target's lock. Money that still arrives goes back.
 */
export async function endPayment(
  tx: Transaction,
  payable: Releasing,
  happening: { paymentId: string; reason: EndReason },
  now: Date,
): Promise<PaymentRow | undefined> {
  const payment = await movePayment.end(tx, happening, now);
  if (payment) await freeReservation(tx, payable, payment, now);
  return payment;
}

/** `endPayment` in a transaction of its own. Resolves to the payment, ended or not. */
export function stopPayment(
  context: DataContext,
  payable: Payable,
  { id, targetId }: PaymentRow,
  reason: EndReason,
): Promise<PaymentRow> {
  return withTargetLocked(context, payable, targetId, async (tx, now) => {
    const ended = await endPayment(tx, payable, { paymentId: id, reason }, now);
    return ended ?? reloadPayment(tx, id);
  });
}

/** The service has cancelled the payment. The caller holds the target's lock. */
export async function declinePayment(
  tx: Transaction,
  payable: Releasing,
  happening: Happening,
  now: Date,
): Promise<PaymentRow> {
  const reason = happening.answer?.declineReason ?? 'general_decline';
  const payment = await movePayment.decline(tx, { ...happening, reason }, now);
  if (!payment) return noteAnswer(tx, happening);
  await freeReservation(tx, payable, payment, now);
  return payment;
}

/** The service never took this payment up, so an order that it created must not remain. */
export function neverStarted(payment: Pick<PaymentRow, 'failureReason'>): boolean {
  return payment.failureReason === ('service_unavailable' satisfies EndReason);
}
