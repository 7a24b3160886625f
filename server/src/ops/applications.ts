import { text } from '@samobranka/core/contract/common';
import { MAX_COMMENT_LENGTH } from '@samobranka/core/contract/team';
import { Command, InvalidArgumentError } from 'commander';
import { eq } from 'drizzle-orm';
import type { DataContext } from '../context';
import { users } from '../db/tables/accounts';
import { applications } from '../db/tables/team';
import { venues } from '../db/tables/venues';
import { approveApplication, declineApplication } from '../modules/team/decide-application';
import { contactOfUser } from '../modules/team/members';
import { idArgument, namedVenue } from './arguments';
import { printLine } from './print-line';
import { withDatabase } from './with-database';

function reasonArgument(typed: string): string {
  const { data: reason } = text(1, MAX_COMMENT_LENGTH).safeParse(typed);
  if (!reason) throw new InvalidArgumentError(`Write 1 to ${MAX_COMMENT_LENGTH} characters.`);
  return reason;
}

async function listPending({ db }: DataContext): Promise<void> {
  const pending = await db
    .select({
      application: applications,
      listed: venues,
      name: users.displayName,
      contact: contactOfUser,
    })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.userId))
    .leftJoin(venues, eq(venues.id, applications.venueId))
    .where(eq(applications.state, 'pending'))
    .orderBy(applications.createdAt);
  if (pending.length === 0) console.log('No application is waiting.');

  for (const { application, listed, name, contact } of pending) {
    const venue = listed ?? application.proposal;
    printLine(application.id, application.createdAt.toISOString(), name, contact);
    printLine('', listed ? `asks for the listed venue ${listed.id}` : 'proposes a new venue');
    if (venue) {
      printLine(
        '',
        venue.name,
        venue.city,
        venue.address,
        `${venue.lat.toFixed(5)}, ${venue.lng.toFixed(5)}`,
        venue.phone ?? 'no phone',
      );
    }
    if (application.comment) printLine('', `says: ${application.comment}`);
  }
}

async function approve(
  context: DataContext,
  applicationId: string,
  venueId?: string,
): Promise<void> {
  if (venueId) await namedVenue(context.db, venueId);
  const venue = await approveApplication(context, applicationId, venueId);
  printLine(`Approved. The applicant now manages ${venue.name}, venue ${venue.id}.`);
}

export const applicationsCommand = new Command('applications').description(
  'answer people who want to run a venue',
);

applicationsCommand
  .command('list', { isDefault: true })
  .description('list those that await an answer, oldest first')
  .action(() => withDatabase(listPending));

applicationsCommand
  .command('approve')
  .description("make the applicant the venue's manager, and tell them")
  .argument('<APPLICATION_ID>', 'from the list', idArgument)
  .option(
    '--venue <VENUE_ID>',
    'give them this listed venue instead of adding a new one',
    idArgument,
  )
  .action((applicationId: string, { venue }: { venue?: string }) =>
    withDatabase((context) => approve(context, applicationId, venue)),
  );

applicationsCommand
  .command('decline')
  .description('decline, and tell the applicant why')
  .argument('<APPLICATION_ID>', 'from the list', idArgument)
  .argument('<REASON>', 'shown to the applicant as written', reasonArgument)
  .action(async (applicationId: string, reason: string) => {
    await withDatabase((context) => declineApplication(context, applicationId, reason));
    console.log('Declined. The applicant has been told.');
  });
