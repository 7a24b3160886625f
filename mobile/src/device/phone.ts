import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { CameraScanner } from './CameraScanner';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { GoogleMap } from './GoogleMap';
import { inAppBrowser } from './in-app-browser';
import { links } from './links';
import { locator } from './locator';
import { notifier } from './notifier';
import type { Device } from './ports/device';
import { secureTokenStore } from './token-store';

/** The real services of an iPhone or an Android phone. */
export function createPhone(apiUrl: string): Device {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    storage: AsyncStorage,
    connectivity: createConnectivity(),
    links,
    browser: inAppBrowser,
    locator,
    files,
    notifier,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
    MapView: GoogleMap,
    Scanner: CameraScanner,
  };
}
