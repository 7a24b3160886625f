import type { Seating } from '@samobranka/core/contract/bookings';

export type DiscoveryParams = {
  /** `wanted` is the table that the guest searched for. */
  Venue: { venueId: string; wanted?: Seating };
};
