import type { Seating } from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Bone,
  CardBones,
  Loaded,
  OfflineBanner,
  Page,
  UnderlinedTabs,
} from '../../../src/components';
import { useVenue } from '../../../src/hooks/useVenue';
import { makeStyles } from '../../../src/theme';
import type { ScreenProps } from '../../navigation/params';
import { VENUE_TABS, type VenueTab } from '../params';
import { PHOTO_HEIGHT, PhotoPager } from './PhotoPager';
import { TabList } from './TabList';
import { TopBar } from './TopBar';
import { useVenueTabs, type VenueTabs } from './useVenueTabs';
import { VenueActions } from './VenueActions';
import { VenueHeading } from './VenueHeading';

interface VenueProps {
  venue: VenueDetail;
  tabs: VenueTabs;
  wanted?: Seating;
  onTab: (tab: VenueTab) => void;
}

function Venue({ venue, tabs, wanted, onTab }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pastPhotos, setPastPhotos] = useState(false);
  return (
    <View style={styles.screen}>
      <TopBar venue={venue} solid={pastPhotos} />
      <TabList
        venue={venue}
        tabs={tabs}
        onScroll={({ nativeEvent }) =>
          setPastPhotos(nativeEvent.contentOffset.y > PHOTO_HEIGHT / 2)
        }
        header={
          <View style={styles.edgeToEdge}>
            <PhotoPager venue={venue} />
            <VenueHeading venue={venue} />
            <OfflineBanner />
            <UnderlinedTabs
              label={t('discovery.venue.tabs.label')}
              options={VENUE_TABS.map((value) => ({
                value,
                label: t(`discovery.venue.tabs.${value}`),
              }))}
              value={tabs.current}
              onChange={onTab}
            />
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
  if (venue.data) {
    return (
      <Venue
        venue={venue.data}
        tabs={tabs}
        wanted={params.wanted}
        onTab={(tab) => navigation.setParams({ tab })}
      />
    );
  }

  const bones = (
    <>
      <Bone height={PHOTO_HEIGHT} />
      <CardBones count={2} lines={3} />
    </>
  );
  return (
    <Page title={t('discovery.venue.title')}>
      <Loaded query={venue} skeleton={bones}>
        {() => null}
      </Loaded>
    </Page>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  edgeToEdge: { marginHorizontal: -space.side, marginTop: -space.l, marginBottom: space.xs },
}));
