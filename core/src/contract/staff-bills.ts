import { z } from 'zod';
import { bill, contribution, lineParams, MAX_DENOMINATOR } from './bills';
import { id, idParams, instant, kopecks, pageOf, pageQuery, text } from './common';
import { defineRoutes } from './route';

export const MAX_BILL_LINES = 200;
/** So that any one unit of a line is a fraction that can be claimed. */
export const MAX_LINE_QTY = MAX_DENOMINATOR;

const staffContribution = contribution.extend({
  tip: kopecks,
  createdAt: instant,
  /** Who took the cash or terminal money. */
  madeByName: z.string().nullable(),
  /** A settlement can still be undone, or a payment under way can still be ended. */
  reversible: z.boolean(),
});
export type StaffContribution = z.output<typeof staffContribution>;

const staffBill = bill
  .extend({
    createdBy: id.nullable(),
    tips: kopecks,
    contributions: z.array(staffContribution),
  })
  .meta({ id: 'StaffBill' });
export type StaffBill = z.output<typeof staffBill>;

export const lineFields = z.object({
  name: text(1, 120),
  price: kopecks,
  qty: z.int().min(1).max(MAX_LINE_QTY),
});
export type LineFields = z.output<typeof lineFields>;

/** A line sent again with its `id` is not added twice. */
const newLine = lineFields.extend({ id: id.optional() });
export type NewLine = z.output<typeof newLine>;

const newLines = z
  .array(newLine)
  .min(1)
  .max(MAX_BILL_LINES)
  .refine((lines) => new Set(lines.map((line, at) => line.id ?? at)).size === lines.length, {
    error: 'Two lines have the same id',
  });

export const newBill = z.object({ id, table: text(1, 30), lines: newLines });
export type NewBill = z.output<typeof newBill>;

export const newSettlement = z.object({
  id,
  method: z.enum(['cash', 'terminal']),
  amount: kopecks.min(1),
  /** The member whose share it pays for. */
  userId: id.optional(),
  /** The dishes that it pays for. */
  lineIds: z.array(id).max(MAX_BILL_LINES).optional(),
});
export type NewSettlement = z.output<typeof newSettlement>;

const billChange = z.object({
  id: z.int(),
  kind: z.enum([
    'opened',
    'line_added',
    'line_changed',
    'line_removed',
    'claim_released',
    'payment_ended',
    'cash_recorded',
    'terminal_recorded',
    'settlement_undone',
    'closed',
    'voided',
  ]),
  /** The line concerned, and what it was before a correction. */
  line: lineFields.nullable(),
  was: lineFields.nullable(),
  amount: kopecks.nullable(),
  /** Null once the account is gone. */
  madeByName: z.string().nullable(),
  createdAt: instant,
});
export type BillChange = z.output<typeof billChange>;

const forStaff = { access: 'staff', reply: staffBill } as const;
const forStaffAndTills = { ...forStaff, alsoFor: 'till' } as const;

export const staffBillRoutes = defineRoutes('bills', {
  list: {
    ...forStaffAndTills,
    method: 'GET',
    path: '/staff/bills',
    summary: "The venue's bills, newest first. A till sees only those that it opened",
    query: pageQuery.extend({ closed: z.stringbool().optional() }),
    reply: pageOf(staffBill),
  },
  open: {
    ...forStaffAndTills,
    method: 'POST',
    path: '/staff/bills',
    summary: 'Open a bill. The same id and body always give the same bill',
    body: newBill,
  },
  get: {
    ...forStaffAndTills,
    method: 'GET',
    path: '/staff/bills/:id',
    summary: 'A bill with its money and tips',
    params: idParams,
  },
  history: {
    ...forStaff,
    method: 'GET',
    path: '/staff/bills/:id/history',
    summary: 'Who changed what on a bill, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(billChange),
  },
  addLines: {
    ...forStaffAndTills,
    method: 'POST',
    path: '/staff/bills/:id/lines',
    summary: 'Add lines to a bill that is not yet paid',
    params: idParams,
    body: z.object({ lines: newLines }),
  },
  changeLine: {
    ...forStaffAndTills,
    method: 'PATCH',
    path: '/staff/bills/:id/lines/:lineId',
    summary: 'Correct a line of which nothing is paid or reserved',
    params: lineParams,
    body: lineFields.partial(),
  },
  removeLine: {
    ...forStaffAndTills,
    method: 'DELETE',
    path: '/staff/bills/:id/lines/:lineId',
    summary: 'Remove a line of which nothing is paid or reserved',
    params: lineParams,
  },
  releaseClaims: {
    ...forStaff,
    method: 'DELETE',
    path: '/staff/bills/:id/members/:userId/claims',
    summary: "Release a member's unpaid claim on one line, or all their unpaid claims",
    params: z.object({ id, userId: id }),
    query: z.object({ lineId: id.optional() }),
  },
  endPayment: {
    ...forStaff,
    method: 'POST',
    path: '/staff/bills/:id/payments/:paymentId/end',
    summary: 'End a stalled payment and free what it reserved',
    params: z.object({ id, paymentId: id }),
  },
  settle: {
    ...forStaffAndTills,
    method: 'POST',
    path: '/staff/bills/:id/settlements',
    summary: 'Record cash or terminal money. The same id and body are recorded once',
    params: idParams,
    body: newSettlement,
  },
  undoSettlement: {
    ...forStaffAndTills,
    method: 'DELETE',
    path: '/staff/bills/:id/settlements/:settlementId',
    summary: 'Undo cash or terminal money that has made no payment smaller',
    params: z.object({ id, settlementId: id }),
  },
  close: {
    ...forStaffAndTills,
    method: 'POST',
    path: '/staff/bills/:id/close',
    summary: 'Close a paid bill, or void one with nothing paid or reserved. `only` rules one out',
    params: idParams,
    query: z.object({ only: z.enum(['close', 'void']).optional() }),
  },
});
