import { bookingRoutes, type DaySlots, type Slot } from '@samobranka/core/contract/bookings';
import { MINUTE, SECOND } from '@samobranka/core/rules/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../../src/hooks/requests';
import { useVenue } from '../../../src/hooks/useVenue';

/** Long enough for the form to reuse a prefetched reply. */
const STALE_TIME = 5 * SECOND;

interface SlotsRequest {
  venueId: string;
  bookingId: string;
  date: string;
}

function mergeSlots({ items, full }: DaySlots): Slot[] {
  return [...items, ...full].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

/** A day's slots, full ones included, so that changing the party size needs no new request. */
export function useDaySlots(
  { venueId, bookingId, date }: SlotsRequest,
  enabled = true,
): UseQueryResult<Slot[]> {
  return useRead(
    bookingRoutes.slots,
    { params: { id: venueId }, query: { date, bookingId } },
    { enabled, select: mergeSlots, staleTime: STALE_TIME, refetchInterval: MINUTE },
  );
}

/** Requests the slots in parallel with the venue, which the form needs before it can mount. */
export function usePrefetchSlots(request: SlotsRequest): void {
  useDaySlots(request, useVenue(request.venueId).isPending);
}
