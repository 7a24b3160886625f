import { CameraScanner } from '@samobranka/mobile/device/CameraScanner';
import { locator } from '@samobranka/mobile/device/locator';
import type { Device } from '@samobranka/mobile/device/ports/device';
import { createLocalPushChannel } from '../local-push/local-push-channel';
import { browserConnectivity } from './stand-ins/connectivity';
import { DrawnMap } from './stand-ins/DrawnMap';
import { browserFiles } from './stand-ins/files';
import { browserLinks } from './stand-ins/links';
import { bannerNotifier } from './stand-ins/notifier';
import { overlayBrowser } from './stand-ins/overlay-browser';
import { serveQrDecoderLocally } from './stand-ins/qr-decoder';
import { phoneStorage, tokenStoreIn } from './stand-ins/storage';
import { polyfillTextInput } from './stand-ins/text-input';

/** A phone as far as a browser can be one. Phones with different names share nothing. */
export function createBrowserDevice(apiUrl: string, phoneName: string): Device {
  serveQrDecoderLocally();
  polyfillTextInput();

  const storage = phoneStorage(phoneName);
  const tokenStore = tokenStoreIn(storage);
  return {
    apiUrl,
    storage,
    tokenStore,
    connectivity: browserConnectivity,
    links: browserLinks,
    browser: overlayBrowser,
    locator,
    files: browserFiles,
    notifier: bannerNotifier,
    pushChannel: createLocalPushChannel(apiUrl, tokenStore),
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
    MapView: DrawnMap,
    Scanner: CameraScanner,
  };
}
