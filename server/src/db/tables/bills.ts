import type { BillChange, LineFields, NewSettlement } from '@samobranka/core/contract/staff-bills';
import type { BillState } from '@samobranka/core/rules/bills';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kopecks } from '../columns';
import { referenceOwner, referenceUser, referenceVenue } from '../foreign-keys';
import { payments } from './payments';

export const bills = pgTable(
  'bills',
  {
    id: uuid().primaryKey(),
    venueId: referenceVenue(),
    table: text().notNull(),
    state: text().$type<BillState>().notNull().default('open'),
    /** Both are given up when the bill is closed or a day old. */
    code: text(),
    token: text().unique(),
    evenParts: integer(),
    writtenOff: kopecks().notNull().default(0),
    /** Tells a repeat of the request from another request with the same id. */
    requestHash: text(),
    createdBy: referenceUser(),
    createdAt: instant().notNull(),
    /** Kept after closing, so a closed bill without it was voided. */
    paidAt: instant(),
  },
  (table) => [
    uniqueIndex()
      .on(table.venueId, table.code)
      .where(sql`code is not null`),
    index().on(table.venueId, table.createdAt, table.id),
    index('bills_on_the_board')
      .on(table.venueId, table.createdAt, table.id)
      .where(sql`state <> 'closed'`),
    index().on(table.createdBy, table.createdAt, table.id),
  ],
);

export type BillRow = typeof bills.$inferSelect;

export const billLines = pgTable(
  'bill_lines',
  {
    billId: uuid()
      .notNull()
      .references(() => bills.id),
    id: uuid().notNull().defaultRandom(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    price: kopecks().notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.billId, table.id] }),
    check('bill_lines_not_negative', sql`price >= 0 and qty > 0`),
  ],
);

export const billMembers = pgTable(
  'bill_members',
  {
    billId: uuid()
      .notNull()
      .references(() => bills.id),
    userId: referenceOwner(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.billId, table.userId] }),
    index().on(table.userId, table.joinedAt, table.billId),
  ],
);

/** Cash and terminal money. One that is undone stays, and counts for nothing. */
export const settlements = pgTable(
  'settlements',
  {
    id: uuid().primaryKey(),
    billId: uuid()
      .notNull()
      .references(() => bills.id),
    venueId: referenceVenue(),
    method: text().$type<NewSettlement['method']>().notNull(),
    amount: kopecks().notNull(),
    /** The member whose share it pays for. */
    userId: referenceUser(),
    /** The payments that would have been larger without it. */
    reducedPaymentIds: uuid().array().notNull().default([]),
    requestHash: text(),
    madeBy: referenceUser(),
    createdAt: instant().notNull(),
    undoneAt: instant(),
  },
  (table) => [
    index().on(table.billId),
    index().on(table.venueId, table.createdAt),
    index().on(table.userId),
    index().on(table.madeBy),
    check('settlements_positive', sql`amount > 0`),
  ],
);

/**
 * A claim with a payment or a settlement is that money's record of what it covers, and outlives
 * its member.
 */
export const claims = pgTable(
  'claims',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    billId: uuid()
      .notNull()
      .references(() => bills.id),
    /** Null for parts of the even split. */
    lineId: uuid(),
    userId: referenceUser(),
    /** `1` or `2/5`. Text, since "the rest" of a line may have a denominator of any size. */
    shareFraction: text().notNull(),
    paymentId: uuid().references(() => payments.id),
    settlementId: uuid().references(() => settlements.id),
  },
  (table) => [
    foreignKey({
      name: 'claims_line_fk',
      columns: [table.billId, table.lineId],
      foreignColumns: [billLines.billId, billLines.id],
    }).onDelete('cascade'),
    index().on(table.billId, table.lineId),
    index().on(table.userId),
    index().on(table.paymentId),
    index().on(table.settlementId),
    check('claims_held', sql`coalesce(user_id, payment_id, settlement_id) is not null`),
    check('claims_covered_once', sql`payment_id is null or settlement_id is null`),
    check('claims_exact', sql`share_fraction ~ '^[1-9][0-9]*(/[1-9][0-9]*)?$'`),
  ],
);

/** What staff and tills did to a bill. */
export const billChanges = pgTable(
  'bill_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    billId: uuid()
      .notNull()
      .references(() => bills.id),
    venueId: uuid().notNull(),
    kind: text().$type<BillChange['kind']>().notNull(),
    line: jsonb().$type<LineFields>(),
    was: jsonb().$type<LineFields>(),
    amount: kopecks(),
    madeBy: referenceUser(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.billId, table.id), index().on(table.madeBy)],
);
