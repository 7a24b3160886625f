import { isActive } from '@samobranka/core/rules/bookings';
import { and, eq, gt, or } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import type { UserRow } from '../../db/tables/accounts';
import { bookings } from '../../db/tables/bookings';
import { giveUpTable } from './guest-actions';

/**
 * Cancels a person's future bookings, and leaves the rest in the venues' diaries with nothing of
 * them. Bookings that staff took by phone under their number are theirs too.
 */
export async function eraseBookings(tx: Transaction, user: UserRow, now: Date): Promise<void> {
  const theirs = or(
    eq(bookings.userId, user.id),
    user.phone ? eq(bookings.guestPhone, user.phone) : undefined,
  );
  const ahead = and(theirs, or(gt(bookings.startAt, now), eq(bookings.state, 'requested')));
  for (const booking of await tx.select().from(bookings).where(ahead).for('update')) {
    if (isActive(booking)) await giveUpTable(tx, booking, now);
  }
  await tx
    .update(bookings)
    .set({ userId: null, wishes: '', reason: null, guestName: null, guestPhone: null })
    .where(theirs);
}
