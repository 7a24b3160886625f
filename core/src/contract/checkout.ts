import { z } from 'zod';
import { id, kopecks, MAX_KOPECKS, text } from './common';
import { payment, paymentOptions, purchase } from './payments';
import { preorderTarget } from './preorders';
import { defineRoutes } from './route';

const billTarget = z.object({ type: z.literal('bill'), id, scope: z.enum(['share', 'all']) });
export type BillTarget = z.output<typeof billTarget>;

const target = z
  .discriminatedUnion('type', [billTarget, preorderTarget])
  .meta({ id: 'PaymentTarget' });
export type Target = z.output<typeof target>;

const quote = purchase
  .extend({
    /** The smaller of `pointsCap` and `spendable`. */
    maxPoints: z.int(),
    /** `maxPointsPct` of the subtotal. */
    pointsCap: z.int(),
    balance: z.int(),
    spendable: z.int(),
    /** Both are zero where points do not apply: outside the loyalty programme, and for a visitor. */
    maxPointsPct: z.number(),
    bonusRatePct: z.number(),
    options: paymentOptions,
    /** Fiscal receipts are on and the payer has no phone or e-mail, so paying takes `contact`. */
    needsContact: z.boolean(),
  })
  .meta({ id: 'Quote' });
export type Quote = z.output<typeof quote>;

const paymentMethod = z.discriminatedUnion('type', [
  z.object({ type: z.literal('card'), save: z.boolean().optional() }),
  z.object({ type: z.literal('saved_card'), cardId: id }),
  z.object({ type: z.literal('sbp') }),
]);
export type PaymentMethod = z.output<typeof paymentMethod>;

const paymentRequest = z.object({
  id,
  target,
  pointsUsed: z.int().min(0).max(MAX_KOPECKS).default(0),
  tip: kopecks.default(0),
  /** The card charge that the guest saw. */
  expectedTotal: kopecks,
  method: paymentMethod.default({ type: 'card' }),
  /** A phone or e-mail for the fiscal receipt. */
  contact: text(1, 254).optional(),
});
export type PaymentRequest = z.output<typeof paymentRequest>;

/**
 * While the caller has an unresolved payment for the target, both routes refuse with
 * `already_paid` and name that payment in `details.paymentId`, so that it can be reopened.
 */
export const checkoutRoutes = defineRoutes('payments', {
  quote: {
    method: 'POST',
    path: '/payments/quote',
    summary: 'Price a cart, a share or a whole bill. Reserves nothing',
    access: 'user',
    alsoFor: 'visitor',
    body: z.object({ target }),
    reply: quote,
  },
  pay: {
    method: 'POST',
    path: '/payments',
    summary: 'Start a payment. The same id and body always give the same payment',
    access: 'user',
    alsoFor: 'visitor',
    body: paymentRequest,
    reply: payment,
  },
});
