import { createApp } from '@samobranka/mobile/app/App';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './browser-device';

const address = new URLSearchParams(window.location.search);
const apiUrl = address.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

registerRootComponent(createApp(createBrowserDevice(apiUrl, address.get('phone') ?? 'guest')));
