import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { useTabBarHeight } from './useTabBarHeight';

/** The room around a page's content, which also keeps it clear of the home bar. */
export function usePageMargins(): ViewStyle {
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const homeBar = useTabBarHeight() === undefined ? bottom : 0;
  return { paddingHorizontal: space.side, paddingTop: space.l, paddingBottom: space.l + homeBar };
}
