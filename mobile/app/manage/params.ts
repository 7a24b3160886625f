import type { MenuItem } from '@samobranka/core/contract/menus';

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
  MenuEditor: undefined;
  EditDish: { dish?: MenuItem };
  MenuCategories: undefined;
  MenuImport: undefined;
};
