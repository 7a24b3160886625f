import type { Kopecks } from '@samobranka/core/rules/money';
import { SECOND } from '@samobranka/core/rules/time';

/** The most that one request spends on the service. */
export const SERVICE_TIME = 10 * SECOND;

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
  status: 'pending' | 'waiting_for_capture' | 'succeeded' | 'canceled';
  confirmationUrl?: string;
  declineReason?: string;
  savedCard?: { ref: string; last4: string; cardType: string };
}

export interface ServiceRefund {
  ref: string;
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

/** No call throws, and each may be repeated: the service acts on it once. */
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

/** Shared by all the calls that one request makes. */
export function serviceDeadline(): AbortSignal {
  return AbortSignal.timeout(SERVICE_TIME);
}
