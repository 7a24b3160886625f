import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './ports/device';

export function createConnectivity(): Connectivity {
  // On iOS NetInfo would poll Google for `isInternetReachable`, which the app does not use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
