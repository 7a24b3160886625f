import type { Context, DataContext } from '../../context';
import type { PaymentRow, RefundRow } from '../../db/tables/payments';
import { isKeyExpired, serviceDeadline, type ServiceRefund } from '../../gateways/payment-service';
import { signal } from '../../live/signal';
import { notify } from '../inbox/notify';
import { answerIn } from './apply-answer';
import { withTargetLocked, type Payable } from './payable';
import { lockPayment, movePayment } from './store-payment';
import {
  countSend,
  recordRefusal,
  recordUnknownOutcome,
  revertSend,
  updateAttempt,
} from './store-refund';

interface RefundRecord {
  refund: RefundRow;
  payment: PaymentRow;
}

function confirmRefund(
  context: DataContext,
  payable: Payable,
  { refund, payment }: RefundRecord,
  providerRef: string | null,
): Promise<void> {
  return withTargetLocked(context, payable, payment.targetId, async (tx, now) => {
    const { id: subjectId, userId, venueId } = await lockPayment(tx, payment.id);
    const done = { providerRef, failureReason: null, checkAt: null, finishedAt: now };
    if (!(await updateAttempt(tx, refund, { ...done, state: 'succeeded' }))) return;

    // Late money was never the target's, and its payment stays failed.
    const refunded = await movePayment.refund(tx, { paymentId: payment.id });
    if (refunded) await payable.refunded(tx, refunded, now);

    const event = { type: 'payment_refunded', subjectId, venueId, charge: refund.amount } as const;
    await notify(tx, event, { userIds: [userId] }, now);
    await signal(tx, 'payments', { userIds: [userId], staffOf: venueId });
  });
}

/** Resolves to the service's refund, or to undefined once any other outcome has been recorded. */
async function createServiceRefund(
  context: Context,
  refund: RefundRow,
  paymentRef: string,
): Promise<ServiceRefund | undefined> {
  const { sendCount, firstSentAt } = refund;
  if (sendCount > 0 && firstSentAt && isKeyExpired(firstSentAt, context.clock.now())) {
    await recordUnknownOutcome(context, refund);
    return undefined;
  }
  if (!(await countSend(context, refund))) return undefined;

  const request = { key: `${refund.id}:${refund.attempt}`, paymentRef, amount: refund.amount };
  const reply = await context.paymentService.createRefund(request, serviceDeadline());
  if (reply.outcome === 'rejected') await recordRefusal(context, refund, reply.cause);
  if (reply.outcome === 'turned_away') await revertSend(context, refund);
  return answerIn(reply, context, refund.paymentId);
}

async function readServiceRefund(
  context: Context,
  { paymentId }: RefundRow,
  providerRef: string,
): Promise<ServiceRefund | undefined> {
  const reply = await context.paymentService.readRefund(providerRef, serviceDeadline());
  return answerIn(reply, context, paymentId);
}

/** Sends or polls a pending refund, and records the result. Safe to run concurrently. */
export async function refreshRefund(
  context: Context,
  payable: Payable,
  record: RefundRecord,
): Promise<void> {
  const { refund, payment } = record;
  // Points paid for everything, so the service never heard of it.
  if (!payment.providerRef) return confirmRefund(context, payable, record, null);

  const answer = refund.providerRef
    ? await readServiceRefund(context, refund, refund.providerRef)
    : await createServiceRefund(context, refund, payment.providerRef);
  if (!answer) return;

  // The operator may have passed `linkRefund` the id of another payment's refund.
  if (answer.paymentRef && answer.paymentRef !== payment.providerRef) {
    return recordUnknownOutcome(context, refund);
  }
  if (answer.status === 'succeeded') return confirmRefund(context, payable, record, answer.ref);
  if (answer.status === 'canceled') {
    return recordRefusal(context, refund, answer.declineReason ?? 'general_decline');
  }
  await updateAttempt(context.db, refund, { providerRef: answer.ref });
}
