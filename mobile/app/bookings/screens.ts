import type { Screens } from '../navigation/params';
import { BookingFormScreen } from './booking-form/BookingFormScreen';
import { ChangeBookingScreen } from './booking-form/ChangeBookingScreen';
import type { BookingParams } from './params';
import { PhoneBookingScreen } from './phone-booking/PhoneBookingScreen';

export const bookingScreens: Screens<BookingParams> = {
  BookingForm: BookingFormScreen,
  ChangeBooking: ChangeBookingScreen,
  PhoneBooking: PhoneBookingScreen,
};
