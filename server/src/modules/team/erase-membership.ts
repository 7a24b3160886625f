import { isLastManager } from '@samobranka/core/rules/team';
import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import type { UserRow } from '../../db/tables/accounts';
import { invitations, unmanagedVenues } from '../../db/tables/team';
import { signal } from '../../live/signal';
import { updateVenue } from '../venues/save-venues';
import { contactsOf, lockTeam } from './members';

/** Deletion is never refused, so a venue that loses its last manager this way pauses instead. */
export async function eraseMembership(tx: Transaction, user: UserRow, now: Date): Promise<void> {
  await tx.delete(invitations).where(inArray(invitations.contact, contactsOf(user)));
  const { venueId } = user;
  if (!venueId) return;

  const team = await lockTeam(tx, venueId);
  if (team.length === 1) await updateVenue(tx, venueId, { hasStaff: false });
  if (isLastManager(team, user.id)) {
    await updateVenue(tx, venueId, { bookingsPaused: true, preordersPaused: true });
    await tx.insert(unmanagedVenues).values({ venueId, since: now }).onConflictDoNothing();
    await signal(tx, 'management', { staffOf: venueId });
  }
  await signal(tx, 'team', { staffOf: venueId });
}
