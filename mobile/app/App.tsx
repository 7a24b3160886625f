import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastProvider } from '../src/components';
import type { Device } from '../src/device/ports/device';
import { Foreground } from '../src/handlers/Foreground';
import { LanguageSync } from '../src/handlers/LanguageSync';
import { LiveUpdates } from '../src/handlers/LiveUpdates';
import { Reachability } from '../src/handlers/Reachability';
import { ServicesContext } from '../src/hooks/services';
import { SessionKeeper } from '../src/services/session-keeper';
import { createStore } from '../src/state/store';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { fontFiles } from '../src/theme/type';
import { PendingLinkProvider } from './navigation/links';
import { Navigation } from './navigation/Navigation';

/** Builds the app around the device that an entry point hands in. */
export function createApp(device: Device): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const store = createStore(device.storage);
  const keeper = new SessionKeeper(device, store);
  void store.restored.then(() => keeper.resume());

  return function App(): ReactElement | null {
    const [fontsLoaded, fontsFailure] = useFonts({ ...fontFiles, ...Feather.font });
    const session = useSyncExternalStore(keeper.subscribe, keeper.current);
    const services = useMemo(() => session && { device, keeper, session }, [session]);
    if (!session || !(fontsLoaded || fontsFailure)) return null;

    return (
      <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Provider store={store}>
              <ServicesContext value={services}>
                <ThemeProvider>
                  <ToastProvider>
                    <PendingLinkProvider>
                      {/* The key drops every screen's state along with its user. */}
                      <QueryClientProvider key={session.token} client={session.queryClient}>
                        <StatusBar style="light" />
                        <LanguageSync />
                        <Foreground />
                        <Reachability />
                        <LiveUpdates />
                        <Navigation />
                      </QueryClientProvider>
                    </PendingLinkProvider>
                  </ToastProvider>
                </ThemeProvider>
              </ServicesContext>
            </Provider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
