import { randomUUID } from 'node:crypto';
import type { City } from '@samobranka/core/catalogue/cities';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { venues } from '../../db/tables/venues';
import { insertVenues, updateVenues, type NewVenue } from '../../modules/venues/save-venues';
import type { ImportReport, TableRow } from '../report';
import type { VenueField } from './layout';
import { PlaceIndex } from './place-index';
import { planUpdates, type Match } from './plan-updates';
import { readVenueRow } from './read-venue-row';

type Row = TableRow<VenueField>;

interface Run {
  report: ImportReport;
  defaultCity?: City;
  index: PlaceIndex;
  /** The venues that rows of this file have been about so far. */
  met: Set<string>;
}

const BATCH_SIZE = 500;
const IMPORT_LOCK = 'samobranka:import-venues';
const REPEATS = { ru: 'повторяет одну из строк выше', en: 'repeats an earlier row' };
const NO_CITY = {
  ru: 'новому заведению нужен город: добавьте столбец city или --city',
  en: 'a new venue needs a city: add a city column, or pass --city',
};

async function* inBatches(rows: AsyncIterable<Row>): AsyncGenerator<Row[]> {
  const batch: Row[] = [];
  for await (const row of rows) {
    if (batch.push(row) === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

function sortOut(
  rows: Row[],
  { report, defaultCity, index, met }: Run,
): { additions: NewVenue[]; matches: Match[] } {
  const additions: NewVenue[] = [];
  const matches: Match[] = [];
  for (const row of rows) {
    const listed = readVenueRow(row, report, defaultCity);
    if (!listed) continue;
    const { place, facts } = listed;
    const { city, timeZone } = facts;
    const candidates = index.find(place);
    const venueId = candidates.find((id) => met.has(id)) ?? candidates[0] ?? randomUUID();
    const isRepeat = met.has(venueId);
    met.add(venueId);

    if (isRepeat) {
      report.remark(row, REPEATS, 'name');
      report.count('repeated');
    }
    if (candidates.length > 0) matches.push({ row, venueId, facts, isRepeat });
    else if (city && timeZone) {
      additions.push({ ...facts, ...place, id: venueId, city, timeZone });
      index.add(venueId, place);
      report.count('added');
    } else report.skip(row, NO_CITY);
  }
  return { additions, matches };
}

/**
 * Saves a batch at a time, so that a long import keeps no working venue locked. One that is
 * interrupted is finished by running it again.
 */
export async function importVenues(
  db: Database,
  rows: AsyncIterable<Row>,
  report: ImportReport,
  { city, dryRun }: { city?: City; dryRun?: boolean },
): Promise<void> {
  const lockHolder = await db.$client.connect();
  try {
    // Two imports at once would each miss the venues that the other is adding.
    await lockHolder.query('select pg_advisory_lock(hashtext($1))', [IMPORT_LOCK]);
    const run: Run = {
      report,
      defaultCity: city,
      index: await PlaceIndex.load(db),
      met: new Set(),
    };
    for await (const batch of inBatches(rows)) {
      const { additions, matches } = sortOut(batch, run);
      if (!dryRun) await insertVenues(db, additions);
      await db.transaction(async (tx) => {
        const updates = await planUpdates(tx, matches, report);
        if (!dryRun) await updateVenues(tx, updates);
      });
    }
    // Search is planned from statistics, which would stay behind until the next autovacuum.
    if (!dryRun && report.counts.added > 0) await db.execute(sql`analyze ${venues}`);
  } finally {
    lockHolder.release(true);
  }
}
