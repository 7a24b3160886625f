import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { sum } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useMe } from '../../src/hooks/useMe';
import { ProfileScreen } from '../account/profile/ProfileScreen';
import { LoyaltyScreen } from '../checkout/loyalty/LoyaltyScreen';
import { DiscoverScreen } from '../discovery/discover/DiscoverScreen';
import { FavouritesScreen } from '../discovery/favourites/FavouritesScreen';
import { HallScreen } from '../hall/HallScreen';
import { useWaitingCounts } from '../hall/useWaitingCounts';
import { useKeptVisits } from '../visits/useKeptVisits';
import { VisitsScreen } from '../visits/VisitsScreen';
import type { TabParams } from './params';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const isStaff = useMe().data?.role === 'staff';
  const waiting = sum(Object.values(useWaitingCounts()));
  useKeptVisits();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Visits" component={VisitsScreen} />
      <Tab.Screen name="Loyalty" component={LoyaltyScreen} />
      {isStaff && (
        <Tab.Screen name="Hall" component={HallScreen} options={{ tabBarBadge: waiting }} />
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
