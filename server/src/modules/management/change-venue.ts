import { cityById } from '@samobranka/core/catalogue/cities';
import type { ManagedVenue, VenueChanges } from '@samobranka/core/contract/management';
import { isInRegionOf } from '@samobranka/core/rules/places';
import { eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { formerPlaces } from '../../db/tables/management';
import { unmanagedVenues } from '../../db/tables/team';
import type { VenueRow } from '../../db/tables/venues';
import { found } from '../../refusal';
import { pinOutsideRegion } from '../team/refusals';
import { differences } from './differences';
import { editVenue } from './managed-venue';
import { awaitsManager, strandsVisits } from './refusals';
import { findStrandedVisits } from './stranded-visits';

async function changePlace(tx: Transaction, venue: VenueRow, changed: VenueRow): Promise<void> {
  if (!isInRegionOf(found(cityById(venue.city)), changed)) throw pinOutsideRegion();
  const { id: venueId, name, lat, lng } = venue;
  await tx.insert(formerPlaces).values({ venueId, name, lat, lng }).onConflictDoNothing();
}

export function changeVenue(
  context: DataContext,
  venueId: string,
  { confirmStranded, ...wanted }: VenueChanges & { confirmStranded?: boolean },
): Promise<ManagedVenue> {
  return editVenue(context, venueId, async (tx, venue) => {
    const changes = differences(venue, wanted);
    const changed = { ...venue, ...changes };
    const touches = (...fields: (keyof VenueChanges)[]): boolean =>
      fields.some((field) => field in changes);

    if (touches('hours', 'closedDates') && !confirmStranded) {
      const stranded = await findStrandedVisits(tx, venue, changed, context.clock.now());
      if (stranded.count > 0) throw strandsVisits(stranded);
    }
    if (touches('bookingsPaused', 'preordersPaused')) {
      const unmanaged = await tx.$count(unmanagedVenues, eq(unmanagedVenues.venueId, venueId));
      if (unmanaged > 0) throw awaitsManager();
    }
    if (touches('name', 'lat', 'lng')) await changePlace(tx, venue, changed);

    return {
      ...changes,
      editedFields: [...new Set([...venue.editedFields, ...Object.keys(changes)])],
    };
  });
}
