import { z } from 'zod';
import { paymentStates } from '../rules/payments';
import { calendarDate, id, idParams, instant, kopecks, pageOf, pageQuery, text } from './common';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';

const receiptLine = z
  .object({
    name: z.string(),
    /** Whole units; 1 when the line is a `part`. */
    qty: z.int(),
    /** A share of a dish, such as `1/3`. Null for whole units. */
    part: z.string().nullable(),
    /** For the whole line, not for one unit. */
    amount: kopecks,
  })
  .meta({ id: 'ReceiptLine' });
export type ReceiptLine = z.output<typeof receiptLine>;

/** What is being paid for, as Checkout and the receipt show it. */
export const purchase = z.object({
  venue: venueBrief,
  /** A bill's table. Null for a pre-order. */
  table: z.string().nullable(),
  lines: z.array(receiptLine),
  /** `subtotal` less the lines: an odd kopeck, or money that the bill has already received. */
  adjustment: z.int(),
  subtotal: kopecks,
});
export type Purchase = z.output<typeof purchase>;

const refund = z
  .object({
    state: z.enum(['pending', 'succeeded', 'failed']),
    /** `late_money` reached a payment that had already failed. */
    cause: z.enum(['order_cancelled', 'manager', 'late_money']),
    /** In the words of the staff member who made it. */
    reason: z.string().nullable(),
    createdAt: instant,
  })
  .meta({ id: 'Refund' });
export type Refund = z.output<typeof refund>;

export const payment = purchase
  .extend({
    id,
    userId: id.nullable(),
    venueId: id,
    targetType: z.enum(['bill', 'preorder']),
    targetId: id,
    state: z.enum(paymentStates),
    method: z.enum(['card', 'saved_card', 'sbp']),
    /** The subtotal less points. */
    amount: kopecks,
    pointsUsed: z.int(),
    tip: kopecks,
    /** The card charge: `amount + tip`. */
    total: kopecks,
    /** Credited at capture. */
    pointsEarned: z.int(),
    providerRef: z.string().nullable(),
    /** The service's page, while the payment waits for the guest. */
    confirmationUrl: z.string().optional(),
    failureReason: z.string().optional(),
    /** `failureReason` as a sentence in the request's language. */
    failureMessage: z.string().optional(),
    refund: refund.nullable(),
    createdAt: instant,
    /** When it fails, unless it has been authorised by then. */
    expiresAt: instant,
    capturedAt: instant.nullable(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.output<typeof payment>;

/** A name is null when there is no such person, or their account is gone. */
const venuePayment = payment
  .extend({
    payerName: z.string().nullable(),
    tipStaffName: z.string().nullable(),
    refundedByName: z.string().nullable(),
  })
  .meta({ id: 'VenuePayment' });
export type VenuePayment = z.output<typeof venuePayment>;

export const refundForm = z.object({ reason: text(1, 300) });

const savedCard = z
  .object({ id, last4: z.string(), cardType: z.string() })
  .meta({ id: 'SavedCard' });
export type SavedCard = z.output<typeof savedCard>;

export const paymentOptions = z.object({
  canSaveCard: z.boolean(),
  sbp: z.boolean(),
  /** The latest first. */
  savedCards: z.array(savedCard),
});

export const paymentRoutes = defineRoutes('payments', {
  get: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read a payment or its receipt. An unresolved one is first checked with the service',
    access: 'user',
    alsoFor: 'visitor',
    params: idParams,
    reply: payment,
  },
  receipts: {
    method: 'GET',
    path: '/payments',
    summary: 'My captured and refunded payments, newest first',
    access: 'user',
    alsoFor: 'visitor',
    query: pageQuery.extend({ targetId: id.optional() }),
    reply: pageOf(payment),
  },
  abandon: {
    method: 'POST',
    path: '/payments/:id/abandon',
    summary: 'Give up a payment that is not yet authorised. Any other is returned as it is',
    access: 'user',
    alsoFor: 'visitor',
    params: idParams,
    reply: payment,
  },
  notification: {
    method: 'POST',
    path: '/payments/notifications',
    summary: 'Called by the payment service. Only prompts the server to ask the service',
    access: 'public',
    body: z.object({ event: text(1, 100), object: z.object({ id: text(1, 100) }) }),
    reply: z.object({}),
  },
  savedCards: {
    method: 'GET',
    path: '/cards',
    summary: 'My saved cards, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(savedCard),
  },
  removeCard: {
    method: 'DELETE',
    path: '/cards/:id',
    summary: 'Forget a saved card',
    access: 'user',
    params: idParams,
  },
  ofVenue: {
    method: 'GET',
    path: '/staff/payments',
    summary: "The venue's captured and refunded payments, newest first, by its own calendar",
    access: 'manager',
    query: pageQuery.extend({ from: calendarDate.optional(), to: calendarDate.optional() }),
    reply: pageOf(venuePayment),
  },
  refund: {
    method: 'POST',
    path: '/staff/payments/:id/refund',
    summary: 'Return a whole card charge and reverse its points',
    access: 'manager',
    params: idParams,
    body: refundForm,
    reply: venuePayment,
  },
});
