import type { Steps } from './steps';
import { MINUTE } from './time';

export const paymentStates = ['created', 'authorised', 'captured', 'failed', 'refunded'] as const;
export type PaymentState = (typeof paymentStates)[number];

/** A payment in one of these keeps its share and its points reserved. */
export const unresolvedStates = ['created', 'authorised'] as const;

export const paymentSteps = {
  /** The card is held, and capture is about to be asked for. */
  authorise: { from: ['created'], to: 'authorised' },
  capture: { from: unresolvedStates, to: 'captured' },
  /** By the guest, staff or the clock. Once capture is asked for, only the service can end it. */
  end: { from: ['created'], to: 'failed' },
  decline: { from: unresolvedStates, to: 'failed' },
  refund: { from: ['captured'], to: 'refunded' },
} as const satisfies Steps<PaymentState>;

export function isUnresolved(state: PaymentState): boolean {
  return unresolvedStates.some((unresolved) => unresolved === state);
}

/** How long a payment may wait for the guest's card. */
export const RESERVATION_TIME = 10 * MINUTE;
