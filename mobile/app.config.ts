// Lets this file import TypeScript, as Expo's guide advises.
import 'tsx/cjs';
import { expoConfig } from './expo-config';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^https:\/\/[^\s/?#]+$/.test(apiUrl)) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's https address, with no path or final slash, such as https://api.example.com. See mobile/.env.example.",
  );
}

export default expoConfig({
  name: 'Самобранка',
  id: process.env.APP_ID || 'ru.samobranka.app',
  assets: './assets',
  linkHost: new URL(apiUrl).hostname,
});
