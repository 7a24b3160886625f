import type { LedgerPayment, LedgerRefund } from './ledger';

/**
 * What becomes of new payments. `ask` waits on the card page, and approves a saved card at once.
 * `timeout` approves at once, but loses the first reply to each call that moves the money.
 */
export type PaymentMode = 'ask' | 'capture' | 'decline' | 'timeout' | 'unreachable';

export type CallKind = 'create' | 'read' | 'capture' | 'cancel' | 'refund' | 'readRefund';

export interface Fault {
  /** Whether the call takes effect before it goes wrong. */
  acts: boolean;
  /** `lost` breaks the connection, and `silence` leaves the caller to time out. */
  answer: 'lost' | 'silence' | 202 | 400 | 401 | 429 | 500;
}

export interface Notification {
  type: 'notification';
  event: string;
  object: { id: string };
}

/** The parts that tests replace to make the service misbehave. */
export interface Behaviour {
  /** Asked before each call. A slow answer holds the call up. */
  fault(call: {
    kind: CallKind;
    isRepeat: boolean;
  }): Fault | undefined | Promise<Fault | undefined>;
  /** The bank's answer, at once, to a new payment. By default the mode gives it. */
  verdict?(payment: LedgerPayment): 'approve' | 'decline' | 'wait';
  /** Asked whenever a pending refund is made or read. */
  refundStatus(): LedgerRefund['status'];
  deliver(notification: Notification, send: (notification: Notification) => Promise<void>): void;
}

export const goodBehaviour: Behaviour = {
  fault: () => undefined,
  refundStatus: () => 'succeeded',
  deliver: (notification, send) => void send(notification),
};
