import type { Screens } from '../navigation/params';
import type { BookingParams } from './params';

export const bookingScreens: Partial<Screens<BookingParams>> = {};
