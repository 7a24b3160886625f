import { after, MINUTE } from '@samobranka/core/rules/time';
import { and, eq, sql } from 'drizzle-orm';
import type { Context, DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { refunds, type PaymentRow, type RefundRow } from '../../db/tables/payments';
import { serviceDeadline } from '../../gateways/payment-service';
import { enqueue } from '../../jobs/job';
import { signal } from '../../live/signal';
import { notify } from '../inbox/notify';
import { answerIn } from './apply-answer';
import { movePayment } from './store-payment';
import { withTargetLocked, type Payable } from './payable';
import { SEND_REFUND } from './request-refund';

/** After this many refusals in a row, a refund waits for the operator. */
const TRIES = 3;
const PAUSE_AFTER_REFUSAL = MINUTE;

interface Refunding {
  refund: RefundRow;
  payment: PaymentRow;
}

/** Resolves to false when somebody else has already dealt with this attempt. */
async function changeAttempt(
  db: Executor,
  { id, attempt }: RefundRow,
  changes: Partial<RefundRow>,
): Promise<boolean> {
  const { rowCount } = await db
    .update(refunds)
    .set(changes)
    .where(and(eq(refunds.id, id), eq(refunds.attempt, attempt), eq(refunds.state, 'pending')));
  return rowCount === 1;
}

function confirm(
  context: DataContext,
  payable: Payable,
  { refund, payment }: Refunding,
  providerRef: string | null,
): Promise<void> {
  return withTargetLocked(context, payable, payment.targetId, async (tx, now) => {
    const done = { providerRef, failureReason: null, checkAt: null, finishedAt: now };
    if (!(await changeAttempt(tx, refund, { ...done, state: 'succeeded' }))) return;

    // Late money was never the target's, and its payment stays failed.
    const refunded = await movePayment.refund(tx, { paymentId: payment.id });
    if (refunded) await payable.refunded(tx, refunded, now);

    const { id: subjectId, userId, venueId } = payment;
    const event = { type: 'payment_refunded', subjectId, venueId, charge: refund.amount } as const;
    await notify(tx, event, { userIds: [userId] }, now);
    await signal(tx, 'payments', { userIds: [userId], staffOf: venueId });
  });
}

async function noteRefusal(
  { db, clock }: DataContext,
  refund: RefundRow,
  failureReason: string,
): Promise<void> {
  const now = clock.now();
  const next: Partial<RefundRow> =
    refund.attempt % TRIES === 0
      ? { state: 'failed', checkAt: null, finishedAt: now }
      : {
          attempt: refund.attempt + 1,
          providerRef: null,
          checkAt: after(now, PAUSE_AFTER_REFUSAL),
        };
  await changeAttempt(db, refund, { ...next, failureReason });
}

/** Takes a pending refund one step on. Any number may do so at once. */
export async function refreshRefund(
  context: Context,
  payable: Payable,
  refunding: Refunding,
): Promise<void> {
  const { refund, payment } = refunding;
  // Points paid for everything, so the service never heard of it.
  if (!payment.providerRef) return confirm(context, payable, refunding, null);

  const key = `${refund.id}:${refund.attempt}`;
  const request = { key, paymentRef: payment.providerRef, amount: refund.amount };
  const reply = refund.providerRef
    ? await context.paymentService.readRefund(refund.providerRef, serviceDeadline())
    : await context.paymentService.createRefund(request, serviceDeadline());
  if (reply.outcome === 'rejected' && !refund.providerRef) {
    return noteRefusal(context, refund, reply.cause);
  }

  const answer = answerIn(reply, context, payment.id);
  if (answer?.status === 'succeeded') return confirm(context, payable, refunding, answer.ref);
  if (answer?.status === 'canceled') {
    return noteRefusal(context, refund, answer.declineReason ?? 'general_decline');
  }
  if (answer) await changeAttempt(context.db, refund, { providerRef: answer.ref });
}

/** Gives a failed refund a new round of tries. Resolves to false when the payment has none. */
export function retryRefund({ db, clock }: DataContext, paymentId: string): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [refund] = await tx
      .update(refunds)
      .set({
        state: 'pending',
        attempt: sql`${refunds.attempt} + 1`,
        providerRef: null,
        checkAt: clock.now(),
        finishedAt: null,
      })
      .where(and(eq(refunds.paymentId, paymentId), eq(refunds.state, 'failed')))
      .returning({ id: refunds.id });
    if (refund) await enqueue(tx, SEND_REFUND, { refundId: refund.id });
    return refund !== undefined;
  });
}
