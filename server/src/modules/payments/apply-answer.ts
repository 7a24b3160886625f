import type { Context } from '../../context';
import type { PaymentRow } from '../../db/tables/payments';
import { serviceDeadline, type Answer, type ServicePayment } from '../../gateways/payment-service';
import { capturePayment } from './capture-payment';
import { declinePayment } from './end-payment';
import { withTargetLocked, type Payable } from './payable';
import { movePayment, noteAnswer } from './store-payment';

/** One go at the service about one payment. All its calls share the deadline. */
export interface Turn extends Context {
  payable: Payable;
  deadline: AbortSignal;
}

export function takeTurn(context: Context, payable: Payable): Turn {
  return { ...context, payable, deadline: serviceDeadline() };
}

/** No answer changes nothing, since the sweep will ask again. */
export function answerIn<Value>(
  reply: Answer<Value>,
  { log }: Context,
  paymentId: string,
): Value | undefined {
  if (reply.outcome === 'answered') return reply.value;
  log.warn({ paymentId, ...reply }, 'The payment service gave no answer');
  return undefined;
}

/** A hold is captured while its reservation stands, and released when that is gone. */
async function endHold(turn: Turn, paymentId: string, hold: ServicePayment): Promise<PaymentRow> {
  const { db, clock, paymentService, deadline } = turn;
  const held = { paymentId, answer: hold };
  const authorised = await movePayment.authorise(db, held, clock.now());
  const payment = authorised ?? (await noteAnswer(db, held));
  if (!payment.checkAt) return payment;

  const action = payment.state === 'authorised' ? 'capture' : 'cancel';
  const reply = await paymentService.endHold({ paymentId, ref: hold.ref }, action, deadline);
  const answer = answerIn(reply, turn, paymentId);
  return answer && answer.status !== hold.status ? applyAnswer(turn, payment, answer) : payment;
}

/** Answers may be stale or arrive twice. Each step holds only from the state that it expects. */
export async function applyAnswer(
  turn: Turn,
  payment: PaymentRow,
  answer: ServicePayment,
): Promise<PaymentRow> {
  if (answer.status === 'waiting_for_capture') return endHold(turn, payment.id, answer);

  const happening = { paymentId: payment.id, answer };
  if (answer.status === 'pending') {
    return payment.confirmationUrl ? payment : noteAnswer(turn.db, happening);
  }
  const resolve = answer.status === 'succeeded' ? capturePayment : declinePayment;
  return withTargetLocked(turn, turn.payable, payment.targetId, (tx, now) =>
    resolve(tx, turn.payable, happening, now),
  );
}
