import type { ReceivedInvitation } from '@samobranka/core/contract/team';
import { and, desc, eq, gt, inArray, or } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { users } from '../../db/tables/accounts';
import { invitations } from '../../db/tables/team';
import { venues } from '../../db/tables/venues';
import { signal } from '../../live/signal';
import { lockPerson } from '../accounts/users';
import { toVenueBrief, venueBriefColumns } from '../venues/venue-brief';
import { contactsOf, lockTeam } from './members';
import { joinTeam } from './membership';
import { invitationGone } from './refusals';

const MAX_SHOWN = 10;

export async function invitationsFor(
  { db, clock }: DataContext,
  userId: string,
): Promise<ReceivedInvitation[]> {
  const now = clock.now();
  const rows = await db
    .select({ id: invitations.id, isManager: invitations.isManager, venue: venueBriefColumns })
    .from(users)
    .innerJoin(
      invitations,
      or(eq(invitations.contact, users.phone), eq(invitations.contact, users.email)),
    )
    .innerJoin(venues, eq(venues.id, invitations.venueId))
    .where(and(eq(users.id, userId), gt(invitations.expiresAt, now)))
    .orderBy(desc(invitations.expiresAt))
    .limit(MAX_SHOWN);
  return rows.map((row) => ({ ...row, venue: toVenueBrief(row.venue, now) }));
}

export function answerInvitation(
  { db, clock }: DataContext,
  userId: string,
  invitationId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  return db.transaction(async (tx) => {
    const isTheirs = and(
      eq(invitations.id, invitationId),
      inArray(invitations.contact, contactsOf(await lockPerson(tx, userId))),
      gt(invitations.expiresAt, clock.now()),
    );
    const [seen] = await tx.select().from(invitations).where(isTheirs);
    if (seen) await lockTeam(tx, seen.venueId);
    const [invitation] = await tx.delete(invitations).where(isTheirs).returning();
    if (!invitation) throw invitationGone();

    const { venueId, isManager } = invitation;
    if (answer === 'accept') await joinTeam(tx, { venueId, userId }, isManager);
    else await signal(tx, 'team', { userIds: [userId], staffOf: venueId });
  });
}
