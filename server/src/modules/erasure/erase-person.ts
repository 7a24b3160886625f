import { setTimeout } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { driverError } from '../../db/driver-error';
import { users } from '../../db/tables/accounts';
import { forgetLinksTo } from '../accounts/email-links';
import { deleteUsers } from '../accounts/users';
import { eraseBills } from '../bills/erase-bills';
import { eraseBookings } from '../bookings/erase-bookings';
import { erasePayments } from '../payments/erase-payments';
import { eraseOrders } from '../preorders/erase-orders';
import { eraseReviews } from '../reviews/erase-reviews';
import { eraseMembership } from '../team/erase-membership';

const LOCK_CONFLICTS = ['55P03', '40P01'];
const MAX_ATTEMPTS = 40;
const LONGEST_PAUSE_MS = 100;

async function erase(tx: Transaction, userId: string, now: Date): Promise<void> {
  // With this lock held, nothing new can be written in the person's name.
  const [person] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
  if (!person) return;
  await tx.execute(sql`set local lock_timeout = '200ms'`);

  await eraseMembership(tx, person, now);
  await eraseBookings(tx, person, now);
  await eraseReviews(tx, person);
  await eraseOrders(tx, person, now);
  await eraseBills(tx, person);
  await erasePayments(tx, person);
  if (person.email) await forgetLinksTo(tx, person.email);
  await deleteUsers(tx, [person.id]);
}

/**
 * Deletes all of a person in one transaction. That locks the person before their bills and orders,
 * while a payment locks them the other way round; so erasure gives way, and starts again.
 */
export async function erasePerson({ db, clock }: DataContext, userId: string): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction((tx) => erase(tx, userId, clock.now()));
    } catch (error) {
      const { code = '' } = driverError(error);
      if (!LOCK_CONFLICTS.includes(code) || attempt === MAX_ATTEMPTS) throw error;
      await setTimeout(Math.random() * LONGEST_PAUSE_MS);
    }
  }
}
