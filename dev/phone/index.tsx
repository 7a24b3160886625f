import { createApp } from '@samobranka/mobile/app/App';
import { createPhone } from '@samobranka/mobile/device/phone';
import { registerRootComponent } from 'expo';
import { createLocalPushChannel } from '../local-push/local-push-channel';

const phone = createPhone(process.env.EXPO_PUBLIC_API_URL ?? '');
const pushChannel = createLocalPushChannel(phone.apiUrl, phone.tokenStore);

registerRootComponent(createApp({ ...phone, pushChannel }));
