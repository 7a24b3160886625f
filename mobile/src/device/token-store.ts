import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './ports/device';

const KEY = 'session-token';

// iOS may start the app while the phone is locked, and a backup must not carry the token elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
