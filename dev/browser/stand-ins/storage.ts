import type { KeyValueStorage, TokenStore } from '@samobranka/mobile/device/ports/device';

/** Frames share one localStorage, so each previewed phone keeps to its own prefix. */
export function phoneStorage(phoneName: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${phoneName}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${phoneName}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${phoneName}:${key}`),
  };
}

export function tokenStoreIn(storage: KeyValueStorage): TokenStore {
  return {
    read: () => storage.getItem('token'),
    write: (token) => storage.setItem('token', token),
    clear: () => storage.removeItem('token'),
  };
}
