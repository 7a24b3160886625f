import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import type { Device } from '../src/device/ports/device';
import { Foreground } from '../src/handlers/Foreground';
import { LiveUpdates } from '../src/handlers/LiveUpdates';
import { Reachability } from '../src/handlers/Reachability';
import { ServicesContext } from '../src/hooks/services';
import { SessionKeeper } from '../src/services/session-keeper';
import { createStore } from '../src/state/store';

/** Builds the app around the device that an entry point hands in. */
export function createApp(device: Device): ComponentType {
  const store = createStore(device.storage);
  const keeper = new SessionKeeper(device, store);
  void store.restored.then(() => keeper.resume());

  return function App(): ReactElement | null {
    const session = useSyncExternalStore(keeper.subscribe, keeper.current);
    const services = useMemo(() => session && { device, keeper, session }, [session]);
    if (!session) return null;

    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          {/* The key drops every screen's state along with its user. */}
          <QueryClientProvider key={session.token} client={session.queryClient}>
            <Foreground />
            <Reachability />
            <LiveUpdates />
            <NavigationContainer>
              <Text>Самобранка</Text>
            </NavigationContainer>
          </QueryClientProvider>
        </ServicesContext>
      </Provider>
    );
  };
}
