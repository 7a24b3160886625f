import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { createApp } from './app/App';
import { createPhone } from './src/device/phone';

registerRootComponent(createApp(createPhone(process.env.EXPO_PUBLIC_API_URL ?? '')));
