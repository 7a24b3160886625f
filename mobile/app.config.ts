// Lets this file import TypeScript, as Expo's guide advises.
import 'tsx/cjs';
import { createRunOncePlugin } from 'expo/config-plugins';
import { expoConfig } from './expo-config';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^https:\/\/[^\s/?#]+$/.test(apiUrl)) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's https address, with no path or final slash, such as https://api.example.com. See mobile/.env.example.",
  );
}

// Expo applies the development client's plugin wherever it finds the package, and with it a
// local-network permission. A plugin runs once under a name, so this empty one takes its place.
const withoutDevClient = createRunOncePlugin<undefined>((config) => config, 'expo-dev-client');

export default withoutDevClient(
  expoConfig({
    name: 'Самобранка',
    id: process.env.APP_ID || 'ru.samobranka.app',
    assets: './assets',
    linkHost: new URL(apiUrl).hostname,
  }),
  undefined,
);
