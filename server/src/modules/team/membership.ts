import { MAX_TEAM_SIZE, type Member } from '@samobranka/core/contract/team';
import { isLastManager } from '@samobranka/core/rules/team';
import { and, eq, inArray } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { invitations, unmanagedVenues } from '../../db/tables/team';
import { signal } from '../../live/signal';
import { notFound } from '../../refusal';
import { lockPerson, setMembership } from '../accounts/users';
import { notify } from '../inbox/notify';
import { updateVenue } from '../venues/save-venues';
import { contactsOf, lockTeam } from './members';
import { alreadyStaff, lastManager, teamFull } from './refusals';

interface Seat {
  venueId: string;
  userId: string;
}

/** The one way into a team. Somebody already on it may be promoted by it, never demoted. */
export async function joinTeam(
  tx: Transaction,
  { venueId, userId }: Seat,
  asManager: boolean,
): Promise<{ isManager: boolean }> {
  const person = await lockPerson(tx, userId);
  if (person.venueId && person.venueId !== venueId) throw alreadyStaff();
  const team = await lockTeam(tx, venueId);
  if (!person.venueId && team.length >= MAX_TEAM_SIZE) throw teamFull();

  const isManager = asManager || person.isManager;
  await setMembership(tx, userId, { venueId, isManager });
  await tx
    .delete(invitations)
    .where(and(eq(invitations.venueId, venueId), inArray(invitations.contact, contactsOf(person))));
  if (team.length === 0) await updateVenue(tx, venueId, { hasStaff: true });
  if (isManager) await tx.delete(unmanagedVenues).where(eq(unmanagedVenues.venueId, venueId));
  await signal(tx, 'team', { userIds: [userId], staffOf: venueId });
  return { isManager };
}

async function lockMember(tx: Transaction, { venueId, userId }: Seat): Promise<Member[]> {
  const person = await lockPerson(tx, userId);
  if (person.venueId !== venueId) throw notFound();
  await signal(tx, 'team', { staffOf: venueId });
  return lockTeam(tx, venueId);
}

/** A manager's open invitations end with the role, or one of them could be a way back in. */
async function stepDown(tx: Transaction, team: Member[], userId: string): Promise<void> {
  if (isLastManager(team, userId)) throw lastManager();
  await tx.delete(invitations).where(eq(invitations.invitedBy, userId));
}

export function changeRole({ db }: DataContext, seat: Seat, isManager: boolean): Promise<void> {
  return db.transaction(async (tx) => {
    const team = await lockMember(tx, seat);
    if (!isManager) await stepDown(tx, team, seat.userId);
    await setMembership(tx, seat.userId, { venueId: seat.venueId, isManager });
  });
}

/** `removedBy` is null for the operator. Somebody who leaves by choice is not told of it. */
export function removeMember(
  { db, clock }: DataContext,
  seat: Seat,
  removedBy: string | null,
): Promise<void> {
  const { venueId, userId } = seat;
  return db.transaction(async (tx) => {
    const team = await lockMember(tx, seat);
    await stepDown(tx, team, userId);
    await setMembership(tx, userId, null);
    if (team.length === 1) await updateVenue(tx, venueId, { hasStaff: false });
    if (removedBy !== userId) {
      const event = { type: 'team_removed', subjectId: venueId, venueId } as const;
      await notify(tx, event, { userIds: [userId] }, clock.now());
    }
  });
}
