import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button. Of several, the one enabled last has it. */
export function useBackButton(onPress: () => unknown, enabled = true): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}
