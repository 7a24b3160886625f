import { isDeepStrictEqual } from 'node:util';
import { toMapPoint } from '@samobranka/core/rules/mercator';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { venueCuisines } from '../../db/tables/venue-lookups';
import type { VenueRow } from '../../db/tables/venues';
import { countNewVenues, recountAround } from './map/squares';
import { addToDictionary } from './search/dictionary';
import { cuisineTerm } from './search/terms';

interface Edit {
  before: VenueRow;
  after: VenueRow;
}

/** Venues share squares and words, so writers take turns: a recount must not miss a new venue. */
async function takeTurn(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('samobranka:venue-lookups'))`);
}

async function addCuisines(tx: Transaction, added: VenueRow[]): Promise<void> {
  const rows = added.flatMap(({ id, city, cuisines, lat, lng }) =>
    [...new Set(cuisines)].map((cuisine) => ({
      id,
      term: cuisineTerm(city, cuisine),
      ...toMapPoint({ lat, lng }),
    })),
  );
  await tx.execute(sql`
    insert into ${venueCuisines} (venue_id, term, point)
    select id, term, point(x, y)
    from json_to_recordset(${JSON.stringify(rows)}) as given (id uuid, term text, x float8, y float8)`);
}

export async function addToLookups(tx: Transaction, added: VenueRow[]): Promise<void> {
  await takeTurn(tx);
  await addCuisines(tx, added);
  await addToDictionary(tx, added);
  await countNewVenues(
    tx,
    added.map(({ id }) => id),
  );
}

export async function updateLookups(tx: Transaction, edits: Edit[]): Promise<void> {
  const changing = (...fields: (keyof VenueRow)[]): Edit[] =>
    edits.filter(({ before, after }) =>
      fields.some((field) => !isDeepStrictEqual(before[field], after[field])),
    );

  const changed = changing('name', 'cuisines', 'city', 'lat', 'lng').map(({ after }) => after);
  if (changed.length === 0) return;
  await takeTurn(tx);
  const ids = sql.param(changed.map(({ id }) => id));
  await tx.delete(venueCuisines).where(sql`${venueCuisines.venueId} = any(${ids})`);
  await addCuisines(tx, changed);
  await addToDictionary(tx, changed);

  const moves = changing('lat', 'lng').flatMap(({ before, after }) => [before, after]);
  if (moves.length > 0) await recountAround(tx, moves.map(toMapPoint));
}
