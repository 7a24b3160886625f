import type { Kopecks } from '@samobranka/core/rules/money';

export interface FiscalReceipt {
  customer: { email: string } | { phone: string };
  items: { description: string; quantity: number; unitPrice: Kopecks; vatCode: number }[];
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

export type PaymentService = object;
