import * as Linking from 'expo-linking';
import type { Links } from './ports/device';

export const links: Links = {
  initial: () => Linking.getInitialURL(),
  watch(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
