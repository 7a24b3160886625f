import { staffBookingRoutes, type StaffBooking } from '@samobranka/core/contract/bookings';
import { usePages, type PagedQuery } from '../../../src/hooks/requests';

/** The requests and changes that staff have yet to answer, whatever their day. */
export function useWaitingBookings(enabled = true): PagedQuery<StaffBooking> {
  const waiting = { query: { waiting: true } };
  return usePages(staffBookingRoutes.list, waiting, { enabled, whole: true });
}

export function useUnansweredBookings(enabled: boolean): number {
  return useWaitingBookings(enabled).data?.length ?? 0;
}
