export type ManageParams = {
  JoinVenue: undefined;
  VenueSettings: undefined;
};
