import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Takes over Android's back button while the calling screen is focused.
 * If several handlers are enabled, the latest one receives the event.
 */
export function useBackButton(onPress: () => unknown, enabled = true): void {
  const navigation = use(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    // A link or a notification may have opened another screen over this one.
    if (navigation && !navigation.isFocused()) return false;
    onPress();
    return true;
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [enabled]);
}
