import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { brand } from '../theme/colors';
import type { InAppBrowser } from './ports/device';

export const inAppBrowser: InAppBrowser = {
  async open(url) {
    await WebBrowser.openBrowserAsync(url, {
      toolbarColor: brand.green,
      controlsColor: brand.amber,
      dismissButtonStyle: 'close',
    });
  },
  close() {
    // Android cannot close a custom tab; iOS rejects when the page is already gone.
    if (Platform.OS === 'ios') WebBrowser.dismissBrowser().catch(() => undefined);
  },
};
