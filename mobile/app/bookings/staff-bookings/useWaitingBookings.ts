import { staffBookingRoutes, type StaffBooking } from '@samobranka/core/contract/bookings';
import { usePages } from '../../../src/hooks/requests';

/** The requests and changes that staff have yet to answer, whatever their day. */
export function useWaitingBookings(enabled = true): StaffBooking[] {
  const waiting = { query: { waiting: true } };
  return usePages(staffBookingRoutes.list, waiting, { enabled, whole: true }).data ?? [];
}

export function useUnansweredBookings(enabled: boolean): number {
  return useWaitingBookings(enabled).length;
}
