import * as Linking from 'expo-linking';
import type { Links } from './ports/device';

export const links: Links = {
  // Android rejects when it cannot read the activity's intent.
  initial: () => Linking.getInitialURL().catch(() => null),
  watch(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
