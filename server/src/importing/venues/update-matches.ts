import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { venues, type VenueRow } from '../../db/tables/venues';
import { differences } from '../../modules/management/differences';
import { updateVenues, type NewVenue } from '../../modules/venues/save-venues';
import type { ImportReport, TableRow } from '../report';
import type { VenueField } from './layout';

/** A row that is about a stored venue. */
export interface Match {
  row: TableRow<VenueField>;
  venueId: string;
  facts: Partial<NewVenue>;
  /** An earlier row of the file was about the same venue. */
  isRepeat: boolean;
}

const REPEATS = { ru: 'повторяет одну из строк выше', en: 'repeats an earlier row' };
const STAFF_KNOW_BETTER = {
  ru: 'расходится с тем, что указали сотрудники; их данные сохранены',
  en: "differs from what the venue's staff entered, which was kept",
};

function isUnknown(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** A repeat only fills gaps: if the last row won, each new import would change the venue twice. */
function changesFrom(match: Match, venue: VenueRow, report: ImportReport): Partial<NewVenue> {
  const offered = Object.entries(differences(venue, match.facts)).filter(
    ([field]) => !match.isRepeat || isUnknown(venue[field as keyof VenueRow]),
  );
  const taken = offered.filter(([field]) => !venue.editedFields.includes(field));

  if (taken.length < offered.length) report.remark(match.row, STAFF_KNOW_BETTER, 'name');
  if (match.isRepeat) {
    report.remark(match.row, REPEATS, 'name');
    report.count('repeated');
  } else report.count(taken.length > 0 ? 'updated' : 'unchanged');
  return Object.fromEntries(taken);
}

/** Returns the matches that were passed over because their venues have staff. */
export async function updateMatches(
  tx: Transaction,
  matches: Match[],
  report: ImportReport,
  scope: 'listings' | 'all',
): Promise<Match[]> {
  if (matches.length === 0) return [];
  const ids = sql.param(matches.map((match) => match.venueId));
  const locked = await tx
    .select()
    .from(venues)
    .where(
      and(
        sql`${venues.id} = any(${ids})`,
        scope === 'listings' ? eq(venues.hasStaff, false) : undefined,
      ),
    )
    .for('no key update');
  const stored = new Map(locked.map((venue) => [venue.id, venue]));

  const updates = new Map<string, Partial<NewVenue>>();
  for (const match of matches) {
    const venue = stored.get(match.venueId);
    if (!venue) continue;
    const changes = changesFrom(match, venue, report);
    if (Object.keys(changes).length === 0) continue;
    Object.assign(venue, changes);
    updates.set(venue.id, { ...updates.get(venue.id), ...changes });
  }
  await updateVenues(
    tx,
    [...updates].map(([id, changes]) => ({ ...changes, id })),
  );
  return matches.filter((match) => !stored.has(match.venueId));
}
