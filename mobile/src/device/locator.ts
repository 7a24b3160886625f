import * as Location from 'expo-location';
import type { LocationAccess, Locator } from './ports/locator';

async function accessOf(
  permission: Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  try {
    const { granted, status, canAskAgain } = await permission;
    if (granted) return 'granted';
    if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
    return canAskAgain ? 'denied' : 'blocked';
  } catch {
    return 'denied';
  }
}

export const locator: Locator = {
  access: () => accessOf(Location.getForegroundPermissionsAsync()),
  ask: () => accessOf(Location.requestForegroundPermissionsAsync()),

  async position() {
    try {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // The position is read on every return to the app, and Android would nag each time.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },
};
