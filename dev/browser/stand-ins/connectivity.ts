import type { Connectivity } from '@samobranka/mobile/device/ports/device';

/** Only changes count: `navigator.onLine` is false on a machine with nothing but loopback. */
export const browserConnectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: watching.signal });
    window.addEventListener('offline', () => listener(false), { signal: watching.signal });
    return () => watching.abort();
  },
};
