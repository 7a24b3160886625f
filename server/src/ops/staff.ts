import type { Contact } from '@samobranka/core/contract/contacts';
import { Command } from 'commander';
import type { DataContext } from '../context';
import { findOrCreatePerson, findPerson } from '../modules/accounts/users';
import { listMembers } from '../modules/team/members';
import { joinTeam, removeMember } from '../modules/team/membership';
import { contactArgument, idArgument, namedVenue } from './arguments';
import { printLine } from './print-line';
import { withDatabase } from './with-database';

async function add(
  { db, clock }: DataContext,
  venueId: string,
  contact: Contact,
  asManager = false,
): Promise<void> {
  const venue = await namedVenue(db, venueId);
  const { isManager } = await db.transaction(async (tx) => {
    const person = await findOrCreatePerson(tx, contact, clock.now());
    return joinTeam(tx, { venueId, userId: person.id }, asManager);
  });
  printLine(`Added to ${venue.name} as ${isManager ? 'a manager' : 'staff'}.`);
}

async function remove(context: DataContext, contact: Contact): Promise<void> {
  const person = await findPerson(context.db, contact);
  if (!person?.venueId) throw new Error('That person is on no team.');
  const venue = await namedVenue(context.db, person.venueId);
  await removeMember(context, { venueId: venue.id, userId: person.id }, null);
  printLine(`Removed from ${venue.name}.`);
}

async function list({ db }: DataContext, venueId: string): Promise<void> {
  const venue = await namedVenue(db, venueId);
  const team = await listMembers(db, venueId);
  if (team.length === 0) printLine(`${venue.name} has no staff.`);
  for (const { contact, isManager, displayName } of team) {
    printLine(contact, isManager ? 'manager' : 'staff', displayName || '(has not signed in)');
  }
}

export const staffCommand = new Command('staff').description("manage venues' teams");

staffCommand
  .command('add')
  .description('link a person to a venue, before or after their first sign-in')
  .argument('<VENUE_ID>', 'from `ops venues find`', idArgument)
  .argument('<PHONE_OR_EMAIL>', 'what they sign in with', contactArgument)
  .option('--manager', 'let them change settings, the team and money')
  .action((venueId: string, contact: Contact, { manager }: { manager?: boolean }) =>
    withDatabase((context) => add(context, venueId, contact, manager)),
  );

staffCommand
  .command('remove')
  .description('take a person off their team')
  .argument('<PHONE_OR_EMAIL>', 'what they sign in with', contactArgument)
  .action((contact: Contact) => withDatabase((context) => remove(context, contact)));

staffCommand
  .command('list')
  .description("list a venue's team")
  .argument('<VENUE_ID>', 'from `ops venues find`', idArgument)
  .action((venueId: string) => withDatabase((context) => list(context, venueId)));
