import { useIsFocused, useNavigation } from '@react-navigation/native';
import { linkTo } from '@samobranka/core/contract/links';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '../../../src/components';
import { useDevice } from '../../../src/hooks/services';
import { shareText } from '../../../src/services/hand-off';
import { makeStyles, useTheme } from '../../../src/theme';
import { HeartButton } from '../favourites/HeartButton';

/** Floats over the photos, and becomes a header once they have scrolled away. */
export function TopBar({ venue, solid }: { venue: VenueDetail; solid: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme, space } = useTheme();
  const { top } = useSafeAreaInsets();
  const { apiUrl } = useDevice();
  const navigation = useNavigation();
  const overPaleDrawing =
    useIsFocused() && !solid && scheme === 'light' && venue.photos.length === 0;

  function share(): void {
    const link = linkTo(apiUrl, { kind: 'venue', value: venue.id });
    shareText([venue.name, venue.address, link].filter(Boolean).join('\n'));
  }

  return (
    <Row style={[styles.bar, solid && styles.solid, { paddingTop: top + space.m }]}>
      {overPaleDrawing && <StatusBar style="dark" />}
      <IconButton
        variant="floating"
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={styles.back}
      />
      {solid && (
        <Text variant="heading" tone="onDeep" lines={1} grow>
          {venue.name}
        </Text>
      )}
      <IconButton
        variant="floating"
        icon="share"
        label={t('discovery.venue.share')}
        onPress={share}
      />
      <HeartButton variant="floating" venue={venue} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: space.side,
    paddingBottom: space.m,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: colors.deep, pointerEvents: 'auto' },
  back: { marginRight: 'auto' },
}));
