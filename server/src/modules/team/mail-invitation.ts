import type { Language } from '@samobranka/core/contract/common';
import { linkTo } from '@samobranka/core/contract/links';
import { INVITATION_DAYS } from '@samobranka/core/contract/team';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/tables/accounts';
import { invitations } from '../../db/tables/team';
import { venues } from '../../db/tables/venues';
import type { Letter } from '../../gateways/mail';
import { jobName } from '../../jobs/job';

export const MAIL_INVITATION = jobName<{ invitationId: string }>('mail-invitation');

const letters: Record<Language, (venue: string, link: string) => Omit<Letter, 'to'>> = {
  ru: (venue, link) => ({
    subject: 'Самобранка: вас приглашают в команду',
    text: `Вас приглашают в команду «${venue}».

Войдите в Самобранку с этим адресом почты и откройте «Профиль»: приглашение будет ждать там ${INVITATION_DAYS} дней.
${link}

Если вы не ждали этого письма, ничего делать не нужно.`,
  }),
  en: (venue, link) => ({
    subject: 'An invitation to a team in Samobranka',
    text: `You are invited to join the team of ${venue}.

Sign in to Samobranka with this e-mail address and open Profile: the invitation will wait there for ${INVITATION_DAYS} days.
${link}

If you did not expect this letter, there is nothing to do.`,
  }),
};

/** Written in the language of the manager who invites. */
export async function mailInvitation(
  { db, mailer, settings }: Context,
  { invitationId }: { invitationId: string },
): Promise<void> {
  const [invitation] = await db
    .select({
      to: invitations.contact,
      venueId: venues.id,
      name: venues.name,
      language: users.language,
    })
    .from(invitations)
    .innerJoin(venues, eq(venues.id, invitations.venueId))
    .innerJoin(users, eq(users.id, invitations.invitedBy))
    .where(eq(invitations.id, invitationId));
  if (!invitation) return;
  const link = linkTo(settings.PUBLIC_URL, { kind: 'venue', value: invitation.venueId });
  await mailer.send({ to: invitation.to, ...letters[invitation.language](invitation.name, link) });
}
