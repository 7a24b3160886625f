import { randomUUID } from 'node:crypto';
import type { City } from '@samobranka/core/catalogue/cities';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/connection';
import { insertVenues, type NewVenue } from '../../modules/venues/save-venues';
import type { ImportReport, TableRow } from '../report';
import type { VenueField } from './layout';
import { PlaceIndex } from './place-index';
import { readVenueRow } from './read-venue-row';
import { updateMatches, type Match } from './update-matches';

type Rows = AsyncIterable<TableRow<VenueField>>;

const BATCH_SIZE = 500;
const NO_CITY = {
  ru: 'новому заведению нужен город: добавьте столбец city или --city',
  en: 'a new venue needs a city: add a city column, or pass --city',
};

async function* inBatches<Item>(items: AsyncIterable<Item>): AsyncGenerator<Item[]> {
  const batch: Item[] = [];
  for await (const item of items) {
    if (batch.push(item) === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

async function load(
  tx: Transaction,
  rows: Rows,
  report: ImportReport,
  defaultCity?: City,
): Promise<void> {
  // Two imports at once would each add the venues that the other has not committed yet.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('samobranka:import-venues'))`);
  const index = await PlaceIndex.load(tx);
  const met = new Set<string>();
  const staffed: Match[] = [];

  for await (const batch of inBatches(rows)) {
    const additions: NewVenue[] = [];
    const matches: Match[] = [];
    for (const row of batch) {
      const listed = readVenueRow(row, report, defaultCity);
      if (!listed) continue;
      const { place, facts } = listed;
      const { city, timeZone } = facts;
      const candidates = index.find(place);
      const venueId = candidates.find((id) => met.has(id)) ?? candidates[0] ?? randomUUID();

      if (candidates.length > 0) matches.push({ row, venueId, facts, isRepeat: met.has(venueId) });
      else if (city && timeZone) {
        additions.push({ ...facts, ...place, id: venueId, city, timeZone });
        index.add(venueId, place);
        report.count('added');
      } else report.skip(row, NO_CITY);
      met.add(venueId);
    }
    if (additions.length > 0) await insertVenues(tx, additions);
    staffed.push(...(await updateMatches(tx, matches, report, 'listings')));
  }
  // Last, so that a long import holds up no bookings by keeping a working venue locked.
  await updateMatches(tx, staffed, report, 'all');
}

/** All or nothing. A dry run does the same work and rolls it back, so its report is exact. */
export async function importVenues(
  db: Database,
  rows: Rows,
  report: ImportReport,
  { city, dryRun }: { city?: City; dryRun?: boolean },
): Promise<void> {
  try {
    await db.transaction(async (tx) => {
      await load(tx, rows, report, city);
      if (dryRun) tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
}
