import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { venues, type VenueRow } from '../../db/tables/venues';
import { differences } from '../../modules/management/differences';
import type { NewVenue, VenueChanges } from '../../modules/venues/save-venues';
import type { ImportReport, TableRow } from '../report';
import type { VenueField } from './layout';

/** A row that is about a known venue. */
export interface Match {
  row: TableRow<VenueField>;
  venueId: string;
  facts: Partial<NewVenue>;
  /** An earlier row of the file was about the same venue. */
  isRepeat: boolean;
}

const STAFF_KNOW_BETTER = {
  ru: 'расходится с тем, что указали сотрудники; их данные сохранены',
  en: "the row differs from what the venue's staff entered, which was kept",
};

function isUnknown(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** A repeat only fills gaps: if the last row won, each new import would change the venue twice. */
function changesFrom(
  { row, facts, isRepeat }: Match,
  venue: VenueRow,
  report: ImportReport,
): Partial<NewVenue> {
  const offered = Object.entries(differences(venue, facts)).filter(
    ([field]) => !isRepeat || isUnknown(venue[field as keyof VenueRow]),
  );
  const taken = offered.filter(([field]) => !venue.editedFields.includes(field));
  if (taken.length < offered.length) report.remark(row, STAFF_KNOW_BETTER, 'name');
  if (!isRepeat) report.count(taken.length > 0 ? 'updated' : 'unchanged');
  return Object.fromEntries(taken);
}

/** Locks the matched venues, so that staff cannot edit one between the plan and the update. */
export async function planUpdates(
  tx: Transaction,
  matches: Match[],
  report: ImportReport,
): Promise<VenueChanges[]> {
  const ids = sql.param(matches.map((match) => match.venueId));
  const locked = await tx
    .select()
    .from(venues)
    .where(sql`${venues.id} = any(${ids})`)
    .for('no key update');
  const stored = new Map(locked.map((venue) => [venue.id, venue]));

  return matches.flatMap((match) => {
    const venue = stored.get(match.venueId);
    // In a dry run, a row may repeat a venue that was never stored.
    if (!venue) return [];
    const changes = changesFrom(match, venue, report);
    Object.assign(venue, changes);
    return Object.keys(changes).length > 0 ? { ...changes, id: venue.id } : [];
  });
}
