import type { Photo } from '@samobranka/core/contract/venue-brief';
import type { VenueCard } from '@samobranka/core/contract/venues';
import { sql } from 'drizzle-orm';
import { venues, type VenueRow } from '../../db/tables/venues';
import { toVenueBrief, venueBriefColumns } from './venue-brief';

export const venueCardColumns = {
  ...venueBriefColumns,
  photos: sql<Photo[]>`jsonb_path_query_array(${venues.photos}, '$[0]')`,
  city: venues.city,
  lat: venues.lat,
  lng: venues.lng,
  phone: venues.phone,
  hours: venues.hours,
  closedDates: venues.closedDates,
  ratingAvg: venues.ratingAvg,
  ratingCount: venues.ratingCount,
  hasStaff: venues.hasStaff,
  bookingsPaused: venues.bookingsPaused,
  acceptsPreorder: venues.acceptsPreorder,
  preordersPaused: venues.preordersPaused,
  prepMinutes: venues.prepMinutes,
  loyaltyPartner: venues.loyaltyPartner,
  bonusRatePct: venues.bonusRatePct,
  maxPointsPct: venues.maxPointsPct,
  promotedUntil: venues.promotedUntil,
};

export function toVenueCard(
  venue: Pick<VenueRow, keyof typeof venueCardColumns>,
  now: Date,
): VenueCard {
  return Object.assign(toVenueBrief(venue, now), {
    city: venue.city,
    lat: venue.lat,
    lng: venue.lng,
    timeZone: venue.timeZone,
    phone: venue.phone,
    hours: venue.hours,
    closedDates: venue.closedDates,
    ratingAvg: venue.ratingAvg,
    ratingCount: venue.ratingCount,
    hasStaff: venue.hasStaff,
    bookingsPaused: venue.bookingsPaused,
    acceptsPreorder: venue.acceptsPreorder,
    preordersPaused: venue.preordersPaused,
    prepMinutes: venue.prepMinutes,
    loyaltyPartner: venue.loyaltyPartner,
    bonusRatePct: venue.bonusRatePct,
    maxPointsPct: venue.maxPointsPct,
    hasPromotions:
      venue.loyaltyPartner && venue.promotedUntil !== null && venue.promotedUntil > now,
  });
}
