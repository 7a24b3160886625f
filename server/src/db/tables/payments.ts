import type { Payment, ReceiptLine, Refund } from '@samobranka/core/contract/payments';
import type { PaymentState } from '@samobranka/core/rules/payments';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Charge, ServicePayment } from '../../gateways/payment-service';
import { instant, kopecks } from '../columns';
import { referenceOwner, referenceUser, referenceVenue } from '../foreign-keys';

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    userId: referenceUser(),
    venueId: referenceVenue(),
    targetType: text().$type<Payment['targetType']>().notNull(),
    targetId: uuid().notNull(),
    /** Tells a repeat of the request from another request with the same id. */
    requestHash: text(),
    state: text().$type<PaymentState>().notNull(),
    failureReason: text(),

    table: text(),
    lines: jsonb().$type<ReceiptLine[]>().notNull(),
    /** What the bill or order receives. The card is charged `amount + tip`. */
    subtotal: kopecks().notNull(),
    amount: kopecks().notNull(),
    tip: kopecks().notNull(),
    tipStaffId: referenceUser(),
    pointsUsed: integer().notNull(),
    /** Fixed when the payment is created, and credited at capture. */
    pointsEarned: integer().notNull(),
    /** The earned points cannot be spent yet. */
    pointsPending: boolean().notNull().default(false),

    method: text().$type<Payment['method']>().notNull().default('card'),
    savesCard: boolean().notNull().default(false),
    /** Kept for resending until the service answers. It may hold a contact, which erasure deletes. */
    charge: jsonb().$type<Charge>(),
    /** Some try may have reached the service unanswered, so a refusal of another proves nothing. */
    inDoubt: boolean().notNull().default(false),
    providerRef: text().unique(),
    providerStatus: text().$type<ServicePayment['status']>(),
    confirmationUrl: text(),
    /** When the sweep next asks the service. Null once nothing more can happen there. */
    checkAt: instant(),

    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    authorisedAt: instant(),
    /** Set on exactly the payments that a venue took, and kept after a refund. */
    capturedAt: instant(),
    failedAt: instant(),
  },
  (table) => [
    index().on(table.targetId),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.venueId, table.capturedAt, table.id),
    index().on(table.tipStaffId),
    index()
      .on(table.checkAt)
      .where(sql`check_at is not null`),
    uniqueIndex('payments_one_unresolved_per_payer')
      .on(table.targetId, table.userId)
      .where(sql`state in ('created', 'authorised')`),
    check('payments_add_up', sql`subtotal = amount + 100 * points_used::bigint`),
    check('payments_not_negative', sql`least(amount, tip, points_used, points_earned) >= 0`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

/** At most one for a payment, always of its whole card charge. */
export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    paymentId: uuid()
      .notNull()
      .unique()
      .references(() => payments.id),
    venueId: referenceVenue(),
    amount: kopecks().notNull(),
    /** `late_money` returns what the venue never took, so it is in no statement. */
    cause: text().$type<Refund['cause']>().notNull(),
    reason: text(),
    /** The staff member, when one made it. */
    madeBy: referenceUser(),
    state: text().$type<Refund['state']>().notNull(),

    /** Part of the idempotence key: it grows only when the service has refused the last try. */
    attempt: integer().notNull().default(1),
    /** How many sends of this attempt's key may have reached the service. */
    sendCount: integer().notNull().default(0),
    /** The first of those sends, which starts the key's lifetime. */
    firstSentAt: instant(),
    providerRef: text().unique(),
    failureReason: text(),
    /** When the sweep next asks the service. Set while pending. */
    checkAt: instant(),

    createdAt: instant().notNull(),
    finishedAt: instant(),
  },
  (table) => [
    index().on(table.venueId, table.createdAt),
    index().on(table.madeBy),
    index()
      .on(table.state, table.checkAt)
      .where(sql`state <> 'succeeded'`),
  ],
);

export type RefundRow = typeof refunds.$inferSelect;

/** The service keeps the card. We keep its reference, and enough for the guest to know it by. */
export const savedCards = pgTable(
  'saved_cards',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceOwner(),
    providerRef: text().notNull(),
    last4: text().notNull(),
    cardType: text().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.cardType, table.last4)],
);
