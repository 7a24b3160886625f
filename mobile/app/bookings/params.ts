import type { Booking, Seating } from '@samobranka/core/contract/bookings';

export type BookingParams = {
  /** `wanted` fills the form in, from a search for a table or from word that one is free. */
  BookingForm: { venueId: string; wanted?: Seating };
  ChangeBooking: { booking: Booking };
  PhoneBooking: { venueId: string; date: string };
};
