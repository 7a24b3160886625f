import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scaled, useTheme } from '../../../src/theme';

const MAX_PHOTO_HEIGHT = scaled(210);
const MAX_PHOTO_SHARE_OF_WINDOW = 0.27;

/** Both heights include the status bar. */
export function useVenueLayout(): { photoHeight: number; topBarHeight: number } {
  const { size, space } = useTheme();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return {
    photoHeight: top + Math.min(MAX_PHOTO_HEIGHT, Math.round(height * MAX_PHOTO_SHARE_OF_WINDOW)),
    topBarHeight: top + size.touch + 2 * space.m,
  };
}
