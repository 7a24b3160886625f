import { useMe } from '../../src/hooks/useMe';
import { useUnansweredBookings } from '../bookings/staff-bookings/useWaitingBookings';
import type { HallSection } from '../navigation/params';
import { useNewOrders } from '../orders/order-queue/useQueue';

/** How many bookings and orders wait for an answer from the user's venue. */
export function useWaitingCounts(): Partial<Record<HallSection, number>> {
  const isStaff = useMe().data?.role === 'staff';
  return { bookings: useUnansweredBookings(isStaff), preorders: useNewOrders(isStaff) };
}
