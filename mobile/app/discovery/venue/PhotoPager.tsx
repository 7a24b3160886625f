import type { VenueDetail } from '@samobranka/core/contract/venues';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, ServerPhoto, VenueBanner } from '../../../src/components';
import { makeStyles, useTheme } from '../../../src/theme';
import { useVenueLayout } from './useVenueLayout';

export function PhotoPager({
  venue: { photos, name, cuisines },
}: {
  venue: VenueDetail;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [shown, setShown] = useState(0);
  const height = useVenueLayout().photoHeight;

  if (photos.length === 0) {
    return (
      <View style={{ height }}>
        <VenueBanner name={name} cuisines={cuisines} />
      </View>
    );
  }
  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        role="group"
        aria-label={t('discovery.venue.photos')}
        tabIndex={0}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => (
          <View key={photo.id} style={{ width, height }}>
            {index <= shown + 1 && <ServerPhoto photo={photo} size="large" />}
          </View>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[colors.backdrop, 'transparent']}
        style={[styles.underStatusBar, { height: top }]}
      />
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Badge label={`${shown + 1} / ${photos.length}`} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  underStatusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  counter: { position: 'absolute', right: space.side, bottom: space.m },
}));
