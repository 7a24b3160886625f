// Lets this file import TypeScript, as Expo's guide advises.
import 'tsx/cjs';
import { expoConfig } from '@samobranka/mobile/expo-config';

// Its own id lets it stand beside the release on one phone.
export default expoConfig({
  name: 'Самобранка Dev',
  id: process.env.APP_ID || 'ru.samobranka.dev',
  assets: '../../mobile/assets',
});
