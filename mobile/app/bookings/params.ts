export type BookingParams = {
  BookingForm: { venueId: string };
};
