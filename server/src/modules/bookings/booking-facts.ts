import type { BookingFacts } from '@samobranka/core/contract/bookings';
import type { BookingRow } from '../../db/tables/bookings';

/** What the guest and staff both see of a booking. */
export function toBookingFacts(booking: BookingRow): BookingFacts {
  const { guestName, guestPhone, remindAt, ...shared } = booking;
  return {
    ...shared,
    startAt: booking.startAt.toISOString(),
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
  };
}
