import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

/** Undefined on a screen that covers the tabs. */
export function useTabBarHeight(): number | undefined {
  return use(BottomTabBarHeightContext);
}
