import { streetAddress } from '@samobranka/core/catalogue/cities';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import { venues, type VenueRow } from '../../db/tables/venues';
import { utcOffsetOf } from './utc-offset';

export const venueBriefColumns = {
  id: venues.id,
  name: venues.name,
  city: venues.city,
  address: venues.address,
  cuisines: venues.cuisines,
  photos: venues.photos,
  timeZone: venues.timeZone,
};

export type VenueBriefRow = Pick<VenueRow, keyof typeof venueBriefColumns>;

export function toVenueBrief(venue: VenueBriefRow, at: Date): VenueBrief {
  return {
    id: venue.id,
    name: venue.name,
    address: streetAddress(venue),
    cuisines: venue.cuisines,
    cover: venue.photos[0] ?? null,
    utcOffsetMinutes: utcOffsetOf(venue.timeZone, at),
  };
}
