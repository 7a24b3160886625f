import { id as uuid } from '@samobranka/core/contract/common';
import { readContact } from '@samobranka/core/contract/contacts';
import { formatRoubles } from '@samobranka/core/rules/money';
import { unresolvedStates } from '@samobranka/core/rules/payments';
import { Command } from 'commander';
import { and, desc, eq, inArray, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/connection';
import { payments, refunds } from '../db/tables/payments';
import { findPerson } from '../modules/accounts/users';
import { findRecords } from '../modules/payments/find-payments';
import { dismissCharge, hasOrphanedCharge, linkCharge } from '../modules/payments/orphaned-charges';
import type { PaymentRecord } from '../modules/payments/payment-view';
import { linkRefund, retryRefund } from '../modules/payments/resume-refund';
import { describePayment } from './payment-history';
import { withDatabase } from './with-database';

const MAX_LISTED = 200;

function summaryOf({ payment, venue, refund }: PaymentRecord): string {
  return [
    payment.id,
    payment.createdAt.toISOString(),
    payment.state.padEnd(10),
    formatRoubles(payment.amount + payment.tip).padStart(12),
    venue.name,
    refund && `refund ${refund.state} ${refund.failureReason ?? ''}`,
  ]
    .join('  ')
    .trimEnd();
}

async function list(db: Executor, where: SQL | undefined): Promise<void> {
  const records = await findRecords(db, where, [desc(payments.createdAt)], MAX_LISTED + 1);
  console.log(records.slice(0, MAX_LISTED).map(summaryOf).join('\n') || 'No such payments.');
  if (records.length > MAX_LISTED) console.log(`Only the latest ${MAX_LISTED} are listed.`);
}

async function matching(db: Executor, clue: string): Promise<SQL | undefined> {
  const contact = readContact(clue);
  const payer = contact && (await findPerson(db, contact));
  if (payer) return eq(payments.userId, payer.id);
  const { data: id } = uuid.safeParse(clue);
  const ours = id ? [eq(payments.id, id), eq(payments.targetId, id)] : [];
  return or(eq(payments.providerRef, clue), ...ours);
}

function paymentId(typed: string): string {
  const { data: id } = uuid.safeParse(typed);
  if (!id) throw new Error(`${typed} is not a payment's id. Look it up with: payments find`);
  return id;
}

export const paymentsCommand = new Command('payments').description(
  'look into payments, and resolve failed refunds and orphaned charges',
);

paymentsCommand
  .command('find')
  .description('list matching payments, newest first')
  .argument('<clue>', "the id of a payment, bill or order, the service's id, a phone or an e-mail")
  .action((clue: string) => withDatabase(async ({ db }) => list(db, await matching(db, clue))));

paymentsCommand
  .command('history')
  .description('show one payment and what happened to it')
  .argument('<payment-id>', "the payment's id", paymentId)
  .action((id: string) =>
    withDatabase(async ({ db }) => {
      const [record] = await findRecords(db, eq(payments.id, id), [], 1);
      if (!record) throw new Error('There is no such payment.');
      console.log(describePayment(record));
    }),
  );

paymentsCommand
  .command('unresolved')
  .description('list payments that wait for the guest or the service')
  .action(() =>
    withDatabase(({ db }) =>
      list(db, and(isNotNull(payments.checkAt), inArray(payments.state, unresolvedStates))),
    ),
  );

paymentsCommand
  .command('refunds')
  .description('list payments whose refund has failed or is still pending')
  .action(() => withDatabase(({ db }) => list(db, ne(refunds.state, 'succeeded'))));

paymentsCommand
  .command('retry')
  .description("try a payment's failed refund again")
  .argument('<payment-id>', "the payment's id", paymentId)
  .option('--force', 'for an unknown outcome: confirm that the service lists no such refund')
  .action(async (id: string, options: { force?: boolean }) => {
    await withDatabase((context) => retryRefund(context, id, options));
    console.log('The refund is queued. The server will send it.');
  });

paymentsCommand
  .command('link-refund')
  .description("finish a payment's refund from one that already exists at the service")
  .argument('<payment-id>', "the payment's id", paymentId)
  .argument('<service-refund-id>', "the refund's id at the payment service")
  .action(async (id: string, serviceRefundId: string) => {
    await withDatabase((context) => linkRefund(context, id, serviceRefundId));
    console.log('The refund is linked. The server will read its status from the service.');
  });

paymentsCommand
  .command('orphaned')
  .description('list failed payments whose unanswered charge must be looked up at the service')
  .action(() => withDatabase(({ db }) => list(db, hasOrphanedCharge)));

paymentsCommand
  .command('link-charge')
  .description('have the server cancel or refund an orphaned charge that the service lists')
  .argument('<payment-id>', "the payment's id", paymentId)
  .argument('<service-payment-id>', "the payment's id at the payment service")
  .action(async (id: string, servicePaymentId: string) => {
    await withDatabase((context) => linkCharge(context, id, servicePaymentId));
    console.log('The charge is linked. The server will return whatever it took.');
  });

paymentsCommand
  .command('dismiss-charge')
  .description('record that the service does not list an orphaned charge')
  .argument('<payment-id>', "the payment's id", paymentId)
  .action(async (id: string) => {
    await withDatabase((context) => dismissCharge(context, id));
    console.log('The charge is dismissed.');
  });
