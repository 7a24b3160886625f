import { linkPrefixes } from '@samobranka/core/contract/links';
import { before, MINUTE } from '@samobranka/core/rules/time';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { Context, DataContext } from '../../context';
import type { Executor } from '../../db/connection';
import { emailLinks } from '../../db/tables/accounts';
import { keyedHash } from '../../limits/keyed-hash';
import { randomToken } from '../../tokens';
import { linkLetter } from './messages';
import { allowNextProof, sendProof, type Asker, type Purpose } from './proof';
import { domainNotAllowed, linkExpired, mailUnavailable } from './refusals';

const LIFETIME = 15 * MINUTE;

export const ERASURE_LINK_PREFIX = '/delete/email/';

const prefixes: Record<Purpose['to'], string> = {
  signIn: linkPrefixes.signIn,
  attach: linkPrefixes.confirmEmail,
  erase: ERASURE_LINK_PREFIX,
};

function hashOf({ settings }: Context, token: string, purpose: Purpose): string {
  return keyedHash(settings, token, purpose.userId ?? purpose.to);
}

function checkDomain({ settings }: Context, email: string): void {
  const domains = settings.EMAIL_DOMAINS.map((domain) => domain.toLowerCase());
  if (domains.length > 0 && !domains.some((domain) => email.endsWith(`@${domain}`))) {
    throw domainNotAllowed(domains);
  }
}

export async function sendLink(
  context: Context,
  email: string,
  purpose: Purpose,
  asker: Asker,
): Promise<void> {
  const { db, clock, settings, mailer, log } = context;
  // Somebody whose domain was struck off the list can still delete their data.
  if (purpose.to !== 'erase') checkDomain(context, email);

  const token = randomToken(256);
  const link = settings.PUBLIC_URL + prefixes[purpose.to] + token;
  await sendProof(context, email, asker, () =>
    mailer
      .send({ to: email, ...linkLetter(link, purpose, asker.language) })
      .catch((err: unknown) => {
        log.error({ err }, 'Could not send a link');
        throw mailUnavailable();
      }),
  );
  await db.insert(emailLinks).values({
    tokenHash: hashOf(context, token, purpose),
    email,
    userId: purpose.userId,
    sentAt: clock.now(),
  });
}

/** Uses the link up, and resolves to the address that it proves. */
export async function spendLink(
  context: Context,
  token: string,
  purpose: Purpose,
): Promise<string> {
  const [link] = await context.db
    .delete(emailLinks)
    .where(
      and(
        eq(emailLinks.tokenHash, hashOf(context, token, purpose)),
        gte(emailLinks.sentAt, before(context.clock.now(), LIFETIME)),
      ),
    )
    .returning();
  if (!link) throw linkExpired();
  await allowNextProof(context, link.email);
  return link.email;
}

export async function forgetLinksTo(db: Executor, email: string): Promise<void> {
  await db.delete(emailLinks).where(eq(emailLinks.email, email));
}

export async function forgetExpiredLinks({ db, clock }: DataContext): Promise<void> {
  await db.delete(emailLinks).where(lt(emailLinks.sentAt, before(clock.now(), LIFETIME)));
}
