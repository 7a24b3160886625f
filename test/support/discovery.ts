import { cityById, defaultCity } from '@samobranka/core/catalogue/cities';
import type { Input } from '@samobranka/core/contract/route';
import { venueRoutes, type VenueCard } from '@samobranka/core/contract/venues';
import { radians, type Position } from '@samobranka/core/rules/distance';
import type { VenueRow } from '@samobranka/server/db/tables/venues';
import { insertVenues, type NewVenue } from '@samobranka/server/modules/venues/save-venues';
import type { ApiClient } from './api-client';
import type { World } from './world';

type ListQuery = Input<typeof venueRoutes.list>['query'];

const METRES_A_DEGREE = 111_195;

export function fromCentre(city: string, northMetres: number, eastMetres = 0): Position {
  const { lat, lng } = (cityById(city) ?? defaultCity).centre;
  return {
    lat: lat + northMetres / METRES_A_DEGREE,
    lng: lng + eastMetres / METRES_A_DEGREE / Math.cos(radians(lat)),
  };
}

/** Bare listings, each 100 metres north of the one before unless it says where it is. */
export function addListings(
  { db }: Pick<World, 'db'>,
  city: string,
  listings: Partial<NewVenue>[],
): Promise<VenueRow[]> {
  const { timeZone } = cityById(city) ?? defaultCity;
  return insertVenues(
    db,
    listings.map((listing, index) => ({
      name: `Место ${index + 1}`,
      city,
      timeZone,
      ...fromCentre(city, 100 * (index + 1)),
      ...listing,
    })),
  );
}

/** Reads the list to its last page. */
export async function allVenues(guest: ApiClient, query: ListQuery): Promise<VenueCard[]> {
  const { items, nextCursor } = await guest.call(venueRoutes.list, { query });
  return nextCursor
    ? [...items, ...(await allVenues(guest, { ...query, cursor: nextCursor }))]
    : items;
}

export async function venueNames(guest: ApiClient, query: ListQuery): Promise<string[]> {
  return (await allVenues(guest, query)).map(({ name }) => name);
}
