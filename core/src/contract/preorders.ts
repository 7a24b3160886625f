import { z } from 'zod';
import { id, idParams, instant, kopecks, longPageQuery, pageOf, pageQuery, text } from './common';
import { visitReview } from './reviews';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';

export const MAX_ORDER_LINES = 50;
export const MAX_DISH_QTY = 50;
export const MAX_PICKUP_NAME = 40;
export const MAX_KITCHEN_NOTE = 300;

const preorderState = z.enum([
  'pending_payment',
  'paid',
  'accepted',
  'ready',
  'collected',
  'cancelled',
  'refunded',
]);
export type PreorderState = z.output<typeof preorderState>;

/** Who ended an order, or which deadline did. */
const cancelCause = z.enum(['guest', 'staff', 'unpaid', 'unanswered']);
export type CancelCause = z.output<typeof cancelCause>;

const cartLine = z.object({ menuItemId: id, qty: z.int().min(1).max(MAX_DISH_QTY) });
export type CartLine = z.output<typeof cartLine>;

/** What a guest pays for. Paying is what creates the order, under this id. */
export const preorderTarget = z.object({
  type: z.literal('preorder'),
  id,
  venueId: id,
  lines: z.array(cartLine).min(1).max(MAX_ORDER_LINES),
  /** Null means as soon as possible. */
  pickupAt: instant.nullable().default(null),
  /** The guest's display name when left out. */
  pickupName: text(2, MAX_PICKUP_NAME).optional(),
  note: text(0, MAX_KITCHEN_NOTE).optional(),
});
export type PreorderTarget = z.output<typeof preorderTarget>;

/** Keeps the name and price that the guest paid, whatever the menu says later. */
const orderLine = cartLine.extend({ name: z.string(), price: kopecks });
export type OrderLine = z.output<typeof orderLine>;

const preorder = z
  .object({
    id,
    userId: id.nullable(),
    venueId: id,
    venue: venueBrief,
    state: preorderState,
    /** To say at the counter. Given on payment, counting from 1 on each pickup day. */
    number: z.int().nullable(),
    lines: z.array(orderLine),
    total: kopecks,
    pickupAt: instant,
    asSoonAsPossible: z.boolean(),
    /** Empty once the guest has deleted their data. */
    pickupName: z.string(),
    note: z.string(),
    /** The latest attempt to pay; from `paid` on, the one that was captured. */
    paymentId: id,
    cancelCause: cancelCause.nullable(),
    cancelReason: z.string().nullable(),
    createdAt: instant,
    review: visitReview,
  })
  .meta({ id: 'Preorder' });
export type Preorder = z.output<typeof preorder>;

export const orderCancellation = z.object({ reason: text(1, 300) });

const staffStep = { method: 'POST', access: 'staff', params: idParams, reply: preorder } as const;

export const preorderRoutes = defineRoutes('preorders', {
  mine: {
    method: 'GET',
    path: '/preorders',
    summary: "The guest's orders: those under way, then the rest, newest first",
    access: 'user',
    query: pageQuery,
    reply: pageOf(preorder),
  },
  cancel: {
    method: 'POST',
    path: '/preorders/:id/cancel',
    summary: 'Cancel an order that staff have not accepted, with a refund',
    access: 'user',
    params: idParams,
    reply: preorder,
  },
  queue: {
    method: 'GET',
    path: '/staff/preorders',
    summary: 'Paid orders that are not yet collected, by pickup time',
    access: 'staff',
    query: longPageQuery,
    reply: pageOf(preorder),
  },
  accept: { ...staffStep, path: '/staff/preorders/:id/accept', summary: 'Accept an order' },
  ready: { ...staffStep, path: '/staff/preorders/:id/ready', summary: 'Mark an order ready' },
  collect: { ...staffStep, path: '/staff/preorders/:id/collect', summary: 'Hand an order over' },
  staffCancel: {
    ...staffStep,
    path: '/staff/preorders/:id/cancel',
    summary: 'Cancel an order with a reason, and refund it',
    body: orderCancellation,
  },
});
