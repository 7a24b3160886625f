import NetInfo from '@react-native-community/netinfo';
import { healthRoutes } from '@samobranka/core/contract/health';
import type { Connectivity } from './ports/device';

export function createConnectivity(apiUrl: string): Connectivity {
  // Left alone, NetInfo on iOS would ask Google whether the internet works.
  NetInfo.configure({
    reachabilityUrl: apiUrl + healthRoutes.ready.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return {
    watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
