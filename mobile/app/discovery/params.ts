import type { Seating } from '@samobranka/core/contract/bookings';

export const VENUE_TABS = ['overview', 'menu', 'news', 'reviews'] as const;
export type VenueTab = (typeof VENUE_TABS)[number];

export type DiscoveryParams = {
  /** `wanted` is the table that the guest searched for. */
  Venue: { venueId: string; tab?: VenueTab; wanted?: Seating };
};
