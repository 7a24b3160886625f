import { useIsFocused, useNavigation } from '@react-navigation/native';
import { linkTo } from '@samobranka/core/contract/links';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Surface, Text } from '../../../src/components';
import { useDevice } from '../../../src/hooks/services';
import { shareText } from '../../../src/services/hand-off';
import { makeStyles, useTheme } from '../../../src/theme';
import { HeartButton } from '../favourites/HeartButton';
import type { HeaderStage } from './useCollapsingHeader';
import { useVenueLayout } from './useVenueLayout';

interface TopBarProps extends PropsWithChildren {
  /** Undefined while it loads. */
  venue?: VenueDetail;
  stage: HeaderStage;
}

/** Floats over the photos and turns solid once they have scrolled away. Children go below it. */
export function TopBar({ venue, stage, children }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const { topBarHeight } = useVenueLayout();
  const { apiUrl } = useDevice();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const isSolid = stage !== 'photo';
  const showName = stage === 'details' || stage === 'tabs';
  const isOverLightBackground = !isSolid && scheme === 'light' && !venue?.photos.length;
  const buttonVariant = isSolid ? undefined : 'floating';

  function shareVenue({ id, name, address }: VenueDetail): void {
    const link = linkTo(apiUrl, { kind: 'venue', value: id });
    shareText([name, address, link].filter(Boolean).join('\n'));
  }

  return (
    <View style={styles.overlay}>
      {isFocused && isOverLightBackground && <StatusBar style="dark" />}
      <Row style={[styles.bar, isSolid && styles.solid, { height: topBarHeight, paddingTop: top }]}>
        <Surface kind={isSolid ? 'deep' : 'page'}>
          <IconButton
            variant={buttonVariant}
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.back}
          />
          {showName && (
            <Text variant="heading" lines={1} grow>
              {venue?.name}
            </Text>
          )}
          {venue && (
            <>
              <IconButton
                variant={buttonVariant}
                icon="share"
                label={t('discovery.venue.share')}
                onPress={() => shareVenue(venue)}
              />
              <HeartButton variant={buttonVariant} venue={venue} />
            </>
          )}
        </Surface>
      </Row>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  bar: { paddingHorizontal: space.side, pointerEvents: 'box-none' },
  solid: { backgroundColor: colors.deep, pointerEvents: 'auto' },
  back: { marginRight: 'auto' },
}));
