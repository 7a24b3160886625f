import type { Kopecks } from '@samobranka/core/rules/money';
import { after, HOUR, SECOND } from '@samobranka/core/rules/time';

/** The most that one request spends on the service. */
export const SERVICE_TIME = 10 * SECOND;

/** The service remembers an idempotence key for 24 hours. One hour is left for clock skew. */
const KEY_LIFETIME = 23 * HOUR;

export interface FiscalReceipt {
  customer: { email: string } | { phone: string };
  vatCode: number;
  items: { description: string; quantity: number; unitPrice: Kopecks }[];
}

export interface Charge {
  paymentId: string;
  amount: Kopecks;
  description: string;
  returnUrl: string;
  source: { type: 'card'; save: boolean } | { type: 'saved_card'; ref: string } | { type: 'sbp' };
  receipt?: FiscalReceipt;
}

export interface ServicePayment {
  ref: string;
  /** The `paymentId` of the charge that created it. */
  paymentId?: string;
  status: 'pending' | 'waiting_for_capture' | 'succeeded' | 'canceled';
  confirmationUrl?: string;
  declineReason?: string;
  savedCard?: { ref: string; last4: string; cardType: string };
}

export interface ServiceRefund {
  ref: string;
  paymentRef?: string;
  status: 'pending' | 'succeeded' | 'canceled';
  declineReason?: string;
}

interface NoAnswer {
  /**
   * `rejected`: the service read the call and will never do it.
   * `turned_away`: this try did nothing, which says nothing about an earlier one.
   * `unknown`: it may or may not have been done.
   */
  outcome: 'rejected' | 'turned_away' | 'unknown';
  cause: string;
}

export type Answer<Value> = { outcome: 'answered'; value: Value } | NoAnswer;

/**
 * No call throws. `createPayment` and `createRefund` may be repeated until `isKeyExpired`.
 * `endHold` may be repeated at any time, because the service accepts it only for a held payment.
 */
export interface PaymentService {
  createPayment(charge: Charge, deadline: AbortSignal): Promise<Answer<ServicePayment>>;
  readPayment(ref: string, deadline: AbortSignal): Promise<Answer<ServicePayment>>;
  endHold(
    hold: { paymentId: string; ref: string },
    action: 'capture' | 'cancel',
    deadline: AbortSignal,
  ): Promise<Answer<ServicePayment>>;
  createRefund(
    refund: { key: string; paymentRef: string; amount: Kopecks },
    deadline: AbortSignal,
  ): Promise<Answer<ServiceRefund>>;
  readRefund(ref: string, deadline: AbortSignal): Promise<Answer<ServiceRefund>>;
}

/** Whether the service may treat a repeat of a call first sent at `firstSentAt` as a new call. */
export function isKeyExpired(firstSentAt: Date, now: Date): boolean {
  return now > after(firstSentAt, KEY_LIFETIME);
}

/** Shared by all the calls that one request makes. */
export function serviceDeadline(): AbortSignal {
  return AbortSignal.timeout(SERVICE_TIME);
}
