import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { eq, sql, TransactionRollbackError } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { driverError } from '../../db/driver-error';
import { users, type UserRow } from '../../db/tables/accounts';
import { forgetLinksTo } from '../accounts/email-links';
import { deleteUsers } from '../accounts/users';
import { eraseBills } from '../bills/erase-bills';
import { eraseBookings } from '../bookings/erase-bookings';
import { erasePayments } from '../payments/erase-payments';
import { eraseOrders } from '../preorders/erase-orders';
import { eraseReviews } from '../reviews/erase-reviews';
import { eraseMembership } from '../team/erase-membership';
import { findMoneyRows, lockMoneyRows } from './money-locks';

const LOCK_NOT_AVAILABLE = '55P03';
const MAX_ATTEMPTS = 40;
const MAX_RETRY_DELAY_MS = 100;

/**
 * A payment locks its target and its own row before it writes anything that references a person, so
 * erasure locks in the same order. Once the person is locked, no new row can reference them.
 */
async function lockForErasure(tx: Transaction, userId: string): Promise<UserRow | undefined> {
  const moneyRows = await findMoneyRows(tx, userId);
  await lockMoneyRows(tx, moneyRows);
  const [person] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
  // A row that was added before the person was locked could now be locked only out of order.
  if (!isDeepStrictEqual(await findMoneyRows(tx, userId), moneyRows)) tx.rollback();
  return person;
}

async function eraseRows(tx: Transaction, userId: string, now: Date): Promise<void> {
  // Bookings, reviews and venues are locked after the person. Their holders may be waiting for the
  // person, so erasure times out before PostgreSQL's deadlock check would abort one of them.
  await tx.execute(sql`set local lock_timeout = '200ms'`);
  const person = await lockForErasure(tx, userId);
  if (!person) return;

  await eraseMembership(tx, person, now);
  await eraseBookings(tx, person, now);
  await eraseReviews(tx, person);
  await eraseOrders(tx, person, now);
  await eraseBills(tx, person);
  await erasePayments(tx, person);
  if (person.email) await forgetLinksTo(tx, person.email);
  await deleteUsers(tx, [person.id]);
}

function isLockConflict(error: unknown): boolean {
  return (
    error instanceof TransactionRollbackError || driverError(error).code === LOCK_NOT_AVAILABLE
  );
}

/** Deletes all of a person's data in one transaction, which restarts after a lock conflict. */
export async function erasePerson({ db, clock }: DataContext, userId: string): Promise<void> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      return await db.transaction((tx) => eraseRows(tx, userId, clock.now()));
    } catch (error) {
      if (!isLockConflict(error)) throw error;
      await setTimeout(Math.random() * MAX_RETRY_DELAY_MS);
    }
  }
  throw new Error(`Erasure had a lock conflict in each of ${MAX_ATTEMPTS} attempts`);
}
