import type { ComponentType } from 'react';
import type { Files } from './files';
import type { Locator } from './locator';
import type { MapViewProps } from './map-view';
import type { Notifier, PushChannel } from './push';
import type { ScannerProps } from './scanner';

export type Unsubscribe = () => void;

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Tells when the network comes or goes. Whether our server answers is checked separately. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export interface Links {
  /** The link that started the app, if one did. */
  initial(): Promise<string | null>;
  watch(listener: (url: string) => void): Unsubscribe;
}

export interface InAppBrowser {
  /** Shows a page over the app. May resolve at once, so its end tells nothing. */
  open(url: string): Promise<void>;
  close(): void;
}

/** All that the app takes from the device that it runs on. Each entry point hands its own in. */
export interface Device {
  apiUrl: string;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  links: Links;
  browser: InAppBrowser;
  locator: Locator;
  files: Files;
  notifier: Notifier;
  pushChannel?: PushChannel;
  /** Applies to the system's own views: pickers, the share sheet, the text selection menu. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  MapView: ComponentType<MapViewProps>;
  Scanner: ComponentType<ScannerProps>;
}
