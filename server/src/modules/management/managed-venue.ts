import { cuisineByName } from '@samobranka/core/catalogue/cuisines';
import type { ManagedVenue } from '@samobranka/core/contract/management';
import { addDays, venueDate } from '@samobranka/core/rules/time';
import { eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { menuItems } from '../../db/tables/menus';
import type { VenueRow } from '../../db/tables/venues';
import { signal } from '../../live/signal';
import { findVenue } from '../venues/find-venue';
import { lockVenue } from '../venues/lock-venue';
import { updateVenue, type NewVenue } from '../venues/save-venues';
import { utcOffsetOf } from '../venues/utc-offset';

export async function readManagedVenue(
  { db, clock }: DataContext,
  venueId: string,
): Promise<ManagedVenue> {
  const venue = await findVenue(db, venueId);
  const dishes = await db
    .select({ id: menuItems.id })
    .from(menuItems)
    .where(eq(menuItems.venueId, venueId))
    .limit(1);
  const utcOffsetMinutes = utcOffsetOf(venue.timeZone, clock.now());
  // Yesterday still matters, since its night may not be over.
  const yesterday = addDays(venueDate(clock.now(), utcOffsetMinutes), -1);
  return {
    ...venue,
    closedDates: venue.closedDates.filter((date) => date >= yesterday),
    cuisines: venue.cuisines.flatMap((cuisine) => cuisineByName(cuisine) ?? []),
    utcOffsetMinutes,
    hasMenu: dishes.length > 0,
  };
}

/** Saves what `edit` makes of the locked venue, and tells the other staff's screens. */
export async function editVenue(
  context: DataContext,
  venueId: string,
  edit: (tx: Transaction, venue: VenueRow) => Promise<Partial<NewVenue>>,
): Promise<ManagedVenue> {
  await context.db.transaction(async (tx) => {
    const changes = await edit(tx, await lockVenue(tx, venueId));
    if (Object.keys(changes).length === 0) return;
    await updateVenue(tx, venueId, changes);
    await signal(tx, 'management', { staffOf: venueId });
    // The staff tab takes its title from the profile.
    if (changes.name) await signal(tx, 'me', { staffOf: venueId });
  });
  return readManagedVenue(context, venueId);
}
