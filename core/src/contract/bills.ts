import { z } from 'zod';
import { billStates } from '../rules/bills';
import { id, idParams, instant, kopecks, pageOf, pageQuery } from './common';
import { visitReview } from './reviews';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';

export const MAX_BILL_MEMBERS = 50;
export const MAX_DENOMINATOR = 100;
export const BILL_CODE_LENGTH = 6;

const claim = z
  .object({
    /** Null for parts of the even split. */
    lineId: id.nullable(),
    /** Null for what was paid or reserved without being claimed. */
    userId: id.nullable(),
    /** Exact, as in `1`, `2/5`. */
    shareFraction: z.string(),
    state: z.enum(['unpaid', 'reserved', 'paid']),
  })
  .meta({ id: 'Claim' });

export const contribution = z
  .object({
    /** Of the payment, or of the settlement. */
    id,
    userId: id.nullable(),
    method: z.enum(['online', 'cash', 'terminal']),
    amount: kopecks,
    state: z.enum(['reserved', 'paid']),
  })
  .meta({ id: 'Contribution' });

const member = z
  .object({
    userId: id,
    displayName: z.string(),
    /** Claimed, and neither paid nor reserved. */
    share: kopecks,
    reserved: kopecks,
    paid: kopecks,
  })
  .meta({ id: 'BillMember' });
export type Member = z.output<typeof member>;

export const bill = z
  .object({
    id,
    venueId: id,
    venue: venueBrief,
    table: z.string(),
    state: z.enum(billStates),
    /** Both are null once the bill is closed or a day old. */
    code: z.string().nullable(),
    qrUrl: z.string().nullable(),
    total: kopecks,
    settled: kopecks,
    reserved: kopecks,
    writtenOff: kopecks,
    /** Includes what is reserved. */
    unpaid: kopecks,
    free: kopecks,
    evenParts: z.int().nullable(),
    lines: z.array(z.object({ id, name: z.string(), price: kopecks, qty: z.int() })),
    claims: z.array(claim),
    contributions: z.array(contribution),
    /** In the order of joining. */
    members: z.array(member),
    createdAt: instant,
    /** Null on a closed bill means that it was voided. */
    paidAt: instant.nullable(),
  })
  .meta({ id: 'Bill' });
export type Bill = z.output<typeof bill>;

const myBill = bill.extend({ review: visitReview });
export type MyBill = z.output<typeof myBill>;

export const billToken = z.string().regex(/^[\w-]{1,128}$/);

const invitation = z.union([
  z.object({ token: billToken }),
  z.object({ venueId: id, code: z.string().length(BILL_CODE_LENGTH).regex(/^\d+$/) }),
]);
export type Invitation = z.output<typeof invitation>;

const upTo = (most: number): z.ZodInt => z.int().min(1).max(most);

const claimWish = z.union([
  z
    .object({ numerator: upTo(MAX_DENOMINATOR), denominator: upTo(MAX_DENOMINATOR) })
    .refine((wish) => wish.numerator <= wish.denominator, {
      path: ['numerator'],
      error: 'More than the whole line',
    }),
  z.object({ rest: z.literal(true) }),
]);
export type ClaimWish = z.output<typeof claimWish>;

const evenWish = z
  .object({ parts: upTo(MAX_BILL_MEMBERS).min(2), take: upTo(MAX_BILL_MEMBERS) })
  .refine((wish) => wish.take <= wish.parts, { path: ['take'], error: 'More than all the parts' });
export type EvenWish = z.output<typeof evenWish>;

export const lineParams = z.object({ id, lineId: id });

const forMembers = { access: 'user', alsoFor: 'visitor', reply: bill } as const;

export const billRoutes = defineRoutes('bills', {
  join: {
    method: 'POST',
    path: '/bills/join',
    summary: "Join a bill by its QR's token, or by its venue and code",
    access: 'user',
    body: invitation,
    reply: bill,
  },
  mine: {
    method: 'GET',
    path: '/bills',
    summary: 'The bills that I have joined, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(myBill),
  },
  get: {
    ...forMembers,
    method: 'GET',
    path: '/bills/:id',
    summary: 'A bill with its lines, claims and members',
    params: idParams,
  },
  claim: {
    ...forMembers,
    method: 'PUT',
    path: '/bills/:id/claims/:lineId',
    summary: 'Set my unpaid claim on a line: a fraction of it, or all that is left',
    params: lineParams,
    body: claimWish,
  },
  unclaim: {
    ...forMembers,
    method: 'DELETE',
    path: '/bills/:id/claims/:lineId',
    summary: 'Give up my unpaid claim on a line',
    params: lineParams,
  },
  takeEvenParts: {
    ...forMembers,
    method: 'PUT',
    path: '/bills/:id/even-split',
    summary: 'Cut all that is unclaimed into equal parts, and take some of them',
    params: idParams,
    body: evenWish,
  },
  leaveEvenSplit: {
    ...forMembers,
    method: 'DELETE',
    path: '/bills/:id/even-split',
    summary: 'Give up my unpaid parts of the even split',
    params: idParams,
  },
});
