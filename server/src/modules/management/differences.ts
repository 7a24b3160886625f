import { isDeepStrictEqual } from 'node:util';
import type { VenueRow } from '../../db/tables/venues';

/** Those of the wanted values that are given, and are not already so. */
export function differences<Wanted extends Partial<VenueRow>>(
  venue: VenueRow,
  wanted: Wanted,
): Partial<Wanted> {
  const changed = Object.entries(wanted).filter(
    ([field, value]) =>
      value !== undefined && !isDeepStrictEqual(value, venue[field as keyof VenueRow]),
  );
  return Object.fromEntries(changed) as Partial<Wanted>;
}
