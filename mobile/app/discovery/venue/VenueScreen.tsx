import type { Seating } from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded, OfflineBanner, Page, UnderlinedTabs } from '../../../src/components';
import { useVenue } from '../../../src/hooks/useVenue';
import { makeStyles } from '../../../src/theme';
import type { ScreenProps } from '../../navigation/params';
import { VENUE_TABS, type VenueTab } from '../params';
import { PhotoPager } from './PhotoPager';
import { TabList, type TabListRef } from './TabList';
import { TopBar } from './TopBar';
import { useCollapsingHeader } from './useCollapsingHeader';
import { useVenueTabs, type VenueTabs } from './useVenueTabs';
import { VenueActions } from './VenueActions';
import { VenueHeading } from './VenueHeading';
import { VenueSkeleton } from './VenueSkeleton';

interface VenueProps {
  venue: VenueDetail;
  tabs: VenueTabs;
  wanted?: Seating;
  onTabChange: (tab: VenueTab) => void;
}

function Venue({ venue, tabs, wanted, onTabChange }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<TabListRef>(null);
  const { stage, tabsOffset, onHeadingLayout, onScroll } = useCollapsingHeader();
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const isTabBarPinned = stage === 'tabs';

  function selectTab(tab: VenueTab): void {
    if (isTabBarPinned) list.current?.scrollToOffset({ offset: tabsOffset, animated: false });
    onTabChange(tab);
  }

  const tabBar = (
    <View onLayout={({ nativeEvent }) => setTabBarHeight(nativeEvent.layout.height)}>
      <OfflineBanner />
      <UnderlinedTabs
        label={t('discovery.venue.tabs.label')}
        options={VENUE_TABS.map((value) => ({ value, label: t(`discovery.venue.tabs.${value}`) }))}
        value={tabs.current}
        onChange={selectTab}
      />
    </View>
  );

  return (
    <View style={styles.screen}>
      <TopBar venue={venue} stage={stage}>
        {isTabBarPinned && tabBar}
      </TopBar>
      <TabList
        ref={(instance) => {
          list.current = instance;
        }}
        venue={venue}
        tabs={tabs}
        onScroll={onScroll}
        header={
          <View style={styles.edgeToEdge}>
            <PhotoPager venue={venue} />
            <View onLayout={onHeadingLayout}>
              <VenueHeading venue={venue} />
            </View>
            <View style={isTabBarPinned && { height: tabBarHeight }}>
              {!isTabBarPinned && tabBar}
            </View>
          </View>
        }
      />
      <VenueActions venue={venue} wanted={wanted} />
    </View>
  );
}

export function VenueScreen({ navigation, route: { params } }: ScreenProps<'Venue'>): ReactElement {
  const { t } = useTranslation();
  const venue = useVenue(params.venueId);
  const tabs = useVenueTabs(params.venueId, params.tab ?? 'overview');

  if (venue.isLoading) return <VenueSkeleton />;
  if (!venue.data) {
    return (
      <Page title={t('discovery.venue.title')}>
        <Loaded query={venue}>{() => null}</Loaded>
      </Page>
    );
  }
  return (
    <Venue
      key={params.venueId}
      venue={venue.data}
      tabs={tabs}
      wanted={params.wanted}
      onTabChange={(tab) => navigation.setParams({ tab })}
    />
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  edgeToEdge: { marginHorizontal: -space.side, marginTop: -space.l, marginBottom: space.xs },
}));
