import type { Seating } from '@samobranka/core/contract/bookings';
import type { VenueFilters, VenueListQuery } from '@samobranka/core/contract/venues';

export const SWITCHES = ['openNow', 'hasPromotions', 'acceptsPreorder'] as const;

export type Sort = VenueListQuery['sort'];

/** What the chips hold. One that is off is undefined. */
export interface Filters extends Pick<VenueFilters, 'cuisine' | (typeof SWITCHES)[number]> {
  table?: Seating;
}

/** What the list and the map both show. */
export interface Search {
  city: string;
  text: string;
  filters: Filters;
}

export function anyChosen(filters: Filters): boolean {
  return Object.values(filters).some(Boolean);
}

export function toQuery({ city, text, filters: { table, ...chips } }: Search): VenueFilters {
  return {
    city,
    q: text || undefined,
    ...chips,
    tableAt: table?.startAt,
    partySize: table?.partySize,
  };
}
