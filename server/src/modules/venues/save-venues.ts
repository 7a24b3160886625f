import { randomUUID } from 'node:crypto';
import { weekRanges } from '@samobranka/core/rules/hours';
import { toMapPoint } from '@samobranka/core/rules/mercator';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { only, type Executor } from '../../db/connection';
import { venues, type VenueRow } from '../../db/tables/venues';
import { found } from '../../refusal';
import { findVenue } from './find-venue';
import { addToLookups, updateLookups } from './lookups';
import { searchTermsOf } from './search/terms';

// Every write to `venues` except a rating's goes through this file, which updates the derived data.

type Derived = Pick<VenueRow, 'point' | 'openMinutes' | 'searchTerms'>;
export type NewVenue = Omit<typeof venues.$inferInsert, keyof Derived>;
export type VenueChanges = Partial<NewVenue> & { id: string };

const SOURCES_OF_DERIVED = ['name', 'cuisines', 'city', 'lat', 'lng', 'hours'] as const;

const writtenColumns = Object.entries(getTableColumns(venues))
  .filter(([, column]) => !column.generated)
  .map(([field, column]) => ({ field, name: toSnakeCase(field), byDefault: column.default }));

function columnNames(prefix = ''): SQL {
  return sql.raw(writtenColumns.map(({ name }) => prefix + name).join());
}

function toRecord(venue: NewVenue): Record<string, unknown> {
  const { x, y } = toMapPoint(venue);
  const values: Record<string, unknown> = {
    ...venue,
    point: `(${x},${y})`,
    openMinutes: `{${weekRanges(venue.hours ?? null)
      .map(([from, to]) => `[${from},${to})`)
      .join()}}`,
    searchTerms: searchTermsOf({ ...venue, cuisines: venue.cuisines ?? [] }),
  } satisfies Record<keyof Derived, string>;
  return Object.fromEntries(
    writtenColumns.map(({ field, name, byDefault }) => [name, values[field] ?? byDefault]),
  );
}

/** Whole rows as one parameter, since binding each value would cost more than storing it. */
function asRows(given: NewVenue[]): SQL {
  return sql`json_populate_recordset(null::${venues}, ${JSON.stringify(given.map(toRecord))}) as given`;
}

function withIds(ids: string[]): SQL {
  return sql`${venues.id} = any(${sql.param(ids)})`;
}

/** Returns the stored rows in the order given. */
export async function insertVenues(db: Executor, newVenues: NewVenue[]): Promise<VenueRow[]> {
  if (newVenues.length === 0) return [];
  const given = newVenues.map((venue) => ({ ...venue, id: venue.id ?? randomUUID() }));
  return db.transaction(async (tx) => {
    await tx.execute(
      sql`insert into ${venues} (${columnNames()}) select ${columnNames()} from ${asRows(given)}`,
    );
    const rows = await tx
      .select()
      .from(venues)
      .where(withIds(given.map(({ id }) => id)));
    await addToLookups(tx, rows);
    const byId = new Map(rows.map((row) => [row.id, row]));
    return given.flatMap(({ id }) => byId.get(id) ?? []);
  });
}

/** A field that is left out or undefined stays as it is. */
export async function updateVenues(db: Executor, changes: VenueChanges[]): Promise<void> {
  if (changes.length === 0) return;
  await db.transaction(async (tx) => {
    const stored = await tx
      .select()
      .from(venues)
      .where(withIds(changes.map(({ id }) => id)))
      .orderBy(venues.id)
      .for('no key update');
    const edits = new Map(stored.map((before) => [before.id, { before, after: { ...before } }]));
    for (const change of changes) {
      const fields = Object.entries(change).filter(([, value]) => value !== undefined);
      Object.assign(found(edits.get(change.id)).after, Object.fromEntries(fields));
    }
    const changed = [...edits.values()];
    await tx.execute(sql`
      update ${venues} set (${columnNames()}) = (${columnNames('given.')})
      from ${asRows(changed.map(({ after }) => after))} where ${venues.id} = given.id`);
    await updateLookups(tx, changed);
  });
}

/** One plain statement when nothing derived is touched, as with a rating or a promotion. */
export async function updateVenue(
  db: Executor,
  venueId: string,
  changes: Partial<NewVenue>,
): Promise<VenueRow> {
  if (SOURCES_OF_DERIVED.some((field) => changes[field] !== undefined)) {
    await updateVenues(db, [{ ...changes, id: venueId }]);
    return findVenue(db, venueId);
  }
  return only(await db.update(venues).set(changes).where(eq(venues.id, venueId)).returning());
}
