import type { City } from '@samobranka/core/catalogue/cities';
import { foldedWords, foldText } from '@samobranka/core/rules/folding';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { unmanagedVenues } from '../db/tables/team';
import { venues } from '../db/tables/venues';
import { importCommand, runImport, type ImportOptions } from '../importing/import-command';
import { importVenues } from '../importing/venues/import-venues';
import { venueLayout, type VenueField } from '../importing/venues/layout';
import { cityArgument } from './arguments';
import { printLine } from './print-line';
import { withDatabase } from './with-database';

const MAX_FOUND = 100;

const summary = { id: venues.id, name: venues.name, city: venues.city, address: venues.address };

async function printFound(db: Database, search: string, city?: City): Promise<void> {
  const words = foldedWords(search);
  const listed = await db
    .select(summary)
    .from(venues)
    .where(city && eq(venues.city, city.id));
  const matching = listed.filter(({ name, address }) => {
    const text = foldText(`${name} ${address}`);
    return words.every((word) => text.includes(word));
  });
  if (matching.length === 0) throw new Error('No venue has those words in its name and address.');
  matching.sort((a, b) => a.name.length - b.name.length);
  for (const venue of matching.slice(0, MAX_FOUND)) printLine(...Object.values(venue));
  if (matching.length > MAX_FOUND) {
    console.error(
      `${matching.length - MAX_FOUND} more match. Add a word of the address, or --city.`,
    );
  }
}

async function printUnmanaged(db: Database): Promise<void> {
  const paused = await db
    .select({ ...summary, since: unmanagedVenues.since })
    .from(unmanagedVenues)
    .innerJoin(venues, eq(venues.id, unmanagedVenues.venueId))
    .orderBy(unmanagedVenues.since);
  for (const { since, ...venue } of paused) {
    printLine(...Object.values(venue), `paused since ${since.toISOString()}`);
  }
  console.log(
    paused.length > 0
      ? 'Appoint a manager with: ops staff add VENUE_ID PHONE_OR_EMAIL --manager'
      : 'No venue has lost its last manager.',
  );
}

export const venuesCommand = new Command('venues').description('import and find venues');

venuesCommand.addCommand(
  importCommand(venueLayout)
    .description('add or update venues from a file')
    .argument('<FILE>')
    .option('--city <ID>', 'the city of rows that name none', cityArgument)
    .action((path: string, options: ImportOptions<VenueField> & { city?: City }) =>
      withDatabase(({ db }) =>
        runImport(path, venueLayout, options, (rows, report) =>
          importVenues(db, rows, report, options),
        ),
      ),
    ),
);

venuesCommand
  .command('find')
  .description("print venues' ids, by words of the name and address")
  .argument('<WORDS...>')
  .option('--city <ID>', 'look in one city only', cityArgument)
  .action((words: string[], { city }: { city?: City }) =>
    withDatabase(({ db }) => printFound(db, words.join(' '), city)),
  );

venuesCommand
  .command('unmanaged')
  .description('list the venues that paused when their last manager deleted their account')
  .action(() => withDatabase(({ db }) => printUnmanaged(db)));
