import { accountScreens } from '../account/screens';
import { billScreens } from '../bills/screens';
import { bookingScreens } from '../bookings/screens';
import { checkoutScreens } from '../checkout/screens';
import { discoveryScreens } from '../discovery/screens';
import { manageScreens } from '../manage/screens';
import { orderScreens } from '../orders/screens';
import { postScreens } from '../posts/screens';
import { reportScreens } from '../reports/screens';
import { reviewScreens } from '../reviews/screens';
import type { RootParams, Screens } from './params';
import { Tabs } from './Tabs';

/** The root stack, which opens on the first. */
export const screens: Screens<RootParams> = {
  Tabs,
  ...accountScreens,
  ...billScreens,
  ...bookingScreens,
  ...checkoutScreens,
  ...discoveryScreens,
  ...manageScreens,
  ...orderScreens,
  ...postScreens,
  ...reportScreens,
  ...reviewScreens,
};
