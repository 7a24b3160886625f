import type { OpeningInterval } from '@samobranka/core/contract/hours';
import { only } from '@samobranka/server/db/connection';
import type { VenueRow } from '@samobranka/server/db/tables/venues';
import { insertVenues, type NewVenue } from '@samobranka/server/modules/venues/save-venues';
import type { World } from './world';

export function everyDay(open: string, close: string): OpeningInterval[] {
  return [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open, close }));
}

/** A Moscow partner, open 12:00–23:00, with 20 minutes to prepare, a 5% bonus and a 30% cap. */
export async function addVenue(
  { db }: Pick<World, 'db'>,
  changes: Partial<NewVenue> = {},
): Promise<VenueRow> {
  const venue: NewVenue = {
    name: 'Тесто и пар',
    cuisines: ['russian'],
    city: 'moscow',
    address: 'Покровка, 17',
    lat: 55.7592,
    lng: 37.6456,
    timeZone: 'Europe/Moscow',
    hours: everyDay('12:00', '23:00'),
    hasStaff: true,
    acceptsPreorder: true,
    prepMinutes: 20,
    loyaltyPartner: true,
    bonusRatePct: 5,
    maxPointsPct: 30,
    ...changes,
  };
  return only(await insertVenues(db, [venue]));
}
