export type ManageParams = {
  JoinVenue: undefined;
  ProposeVenue: { name: string };
  VenueSettings: undefined;
  VenueAbout: undefined;
  VenuePlace: undefined;
  VenuePhotos: undefined;
  VenueHours: undefined;
  ClosedDates: undefined;
  BookingSettings: undefined;
  PreorderSettings: undefined;
  LoyaltySettings: undefined;
  Team: undefined;
};
