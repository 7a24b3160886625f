import type { Screens } from '../navigation/params';
import { VenueAboutScreen } from './about/VenueAboutScreen';
import { BookingSettingsScreen } from './booking-settings/BookingSettingsScreen';
import { ClosedDatesScreen } from './closed-dates/ClosedDatesScreen';
import { EditDishScreen } from './edit-dish/EditDishScreen';
import { VenueHoursScreen } from './hours/VenueHoursScreen';
import { JoinVenueScreen } from './join/JoinVenueScreen';
import { LoyaltySettingsScreen } from './loyalty-settings/LoyaltySettingsScreen';
import { MenuCategoriesScreen } from './menu-categories/MenuCategoriesScreen';
import { MenuEditorScreen } from './menu-editor/MenuEditorScreen';
import { MenuImportScreen } from './menu-import/MenuImportScreen';
import type { ManageParams } from './params';
import { VenuePhotosScreen } from './photos/VenuePhotosScreen';
import { VenuePlaceScreen } from './place/VenuePlaceScreen';
import { PreorderSettingsScreen } from './preorder-settings/PreorderSettingsScreen';
import { ProposeVenueScreen } from './propose/ProposeVenueScreen';
import { VenueSettingsScreen } from './settings/VenueSettingsScreen';
import { TeamScreen } from './team/TeamScreen';

export const manageScreens: Screens<ManageParams> = {
  JoinVenue: JoinVenueScreen,
  ProposeVenue: ProposeVenueScreen,
  VenueSettings: VenueSettingsScreen,
  VenueAbout: VenueAboutScreen,
  VenuePlace: VenuePlaceScreen,
  VenuePhotos: VenuePhotosScreen,
  VenueHours: VenueHoursScreen,
  ClosedDates: ClosedDatesScreen,
  BookingSettings: BookingSettingsScreen,
  PreorderSettings: PreorderSettingsScreen,
  LoyaltySettings: LoyaltySettingsScreen,
  Team: TeamScreen,
  MenuEditor: MenuEditorScreen,
  EditDish: EditDishScreen,
  MenuCategories: MenuCategoriesScreen,
  MenuImport: MenuImportScreen,
};
