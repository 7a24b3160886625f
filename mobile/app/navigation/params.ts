import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from '../account/params';
import type { BillParams } from '../bills/params';
import type { BookingParams } from '../bookings/params';
import type { CheckoutParams } from '../checkout/params';
import type { DiscoveryParams } from '../discovery/params';
import type { ManageParams } from '../manage/params';
import type { OrderParams } from '../orders/params';
import type { PostParams } from '../posts/params';
import type { ReportParams } from '../reports/params';
import type { ReviewParams } from '../reviews/params';

export type VisitsSection = 'bookings' | 'preorders' | 'bills';
export type HallSection = VisitsSection | 'posts';

export type TabParams = {
  Discover: undefined;
  Favourites: undefined;
  Visits: { section?: VisitsSection } | undefined;
  Loyalty: undefined;
  Hall: { section?: HallSection } | undefined;
  Profile: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  BillParams &
  BookingParams &
  CheckoutParams &
  DiscoveryParams &
  ManageParams &
  OrderParams &
  PostParams &
  ReportParams &
  ReviewParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

/** The screens that one area of the app adds to the root stack. */
export type Screens<Params> = {
  [Name in keyof Params & keyof RootParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends RootParams {}
  }
}
