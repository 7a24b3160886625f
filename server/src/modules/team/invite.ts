import { readContact } from '@samobranka/core/contract/contacts';
import {
  INVITATION_DAYS,
  MAX_TEAM_SIZE,
  type NewInvitation,
  type SentInvitation,
} from '@samobranka/core/contract/team';
import { after, DAY } from '@samobranka/core/rules/time';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context, DataContext } from '../../context';
import { only, type Executor } from '../../db/connection';
import { invitations, type InvitationRow } from '../../db/tables/team';
import type { StaffCaller } from '../../http/caller';
import { enqueue } from '../../jobs/job';
import { spendTry } from '../../limits/limit';
import { signal } from '../../live/signal';
import { forbidden, found } from '../../refusal';
import { findPerson } from '../accounts/users';
import { notify } from '../inbox/notify';
import { MAIL_INVITATION } from './mail-invitation';
import { lockTeam } from './members';
import { alreadyInTeam, teamFull } from './refusals';

const INVITATIONS_A_DAY = {
  name: 'invitations',
  tries: 50,
  periodMs: DAY,
  reason: {
    ru: 'На сегодня лимит приглашений исчерпан. Остальные отправьте завтра',
    en: 'That is enough invitations for today. Send the rest tomorrow',
  },
};

function toSentInvitation({ id, contact, isManager, expiresAt }: InvitationRow): SentInvitation {
  return { id, contact, isManager, expiresAt: expiresAt.toISOString() };
}

export async function listInvitations(
  db: Executor,
  venueId: string,
  now: Date,
): Promise<SentInvitation[]> {
  const rows = await db
    .select()
    .from(invitations)
    .where(and(eq(invitations.venueId, venueId), gt(invitations.expiresAt, now)))
    .orderBy(desc(invitations.expiresAt), invitations.id);
  return rows.map(toSentInvitation);
}

/** The reply is the same whether or not the contact has an account. */
export async function invite(
  context: Context,
  { id: invitedBy, venueId }: StaffCaller,
  { contact: typed, isManager }: NewInvitation,
): Promise<SentInvitation> {
  await spendTry(context, INVITATIONS_A_DAY, venueId);
  const now = context.clock.now();
  const invited = found(readContact(typed));
  const contact = 'phone' in invited ? invited.phone : invited.email;

  return context.db.transaction(async (tx) => {
    const team = await lockTeam(tx, venueId);
    if (!team.some((member) => member.id === invitedBy && member.isManager)) throw forbidden();
    const person = await findPerson(tx, invited);
    if (person?.venueId === venueId) throw alreadyInTeam();

    const terms = { isManager, invitedBy, expiresAt: after(now, INVITATION_DAYS * DAY) };
    const invitation = only(
      await tx
        .insert(invitations)
        .values({ venueId, contact, ...terms })
        .onConflictDoUpdate({ target: [invitations.venueId, invitations.contact], set: terms })
        .returning(),
    );
    const waiting = await listInvitations(tx, venueId, now);
    if (team.length + waiting.length > MAX_TEAM_SIZE) throw teamFull();

    const userIds = [person?.id ?? null];
    await notify(tx, { type: 'team_invited', subjectId: venueId, venueId }, { userIds }, now);
    if ('email' in invited) await enqueue(tx, MAIL_INVITATION, { invitationId: invitation.id });
    await signal(tx, 'team', { userIds, staffOf: venueId });
    return toSentInvitation(invitation);
  });
}

export async function revokeInvitation(
  { db }: DataContext,
  venueId: string,
  invitationId: string,
): Promise<void> {
  const [revoked] = await db
    .delete(invitations)
    .where(and(eq(invitations.id, invitationId), eq(invitations.venueId, venueId)))
    .returning();
  found(revoked);
  await signal(db, 'team', { staffOf: venueId });
}
