import { APP_SCHEME, linkTo, type AppLink } from '@samobranka/core/contract/links';
import type { FastifyRequest } from 'fastify';
import { languageOf } from '../http/language';
import type { Settings } from '../settings';

const labels = {
  ru: {
    open: 'Открыть в приложении',
    ios: 'Установить на iPhone',
    android: 'Установить на Android',
  },
  en: { open: 'Open in the app', ios: 'Install on iPhone', android: 'Install on Android' },
};

interface Button {
  label: string;
  href: string;
  main?: boolean;
}

/** Any Android app may claim a scheme; an intent names ours, so a token reaches no other. */
function addressInApp(request: FastifyRequest, settings: Settings, link: AppLink): string {
  return request.headers['user-agent']?.includes('Android')
    ? `${linkTo('intent:/', link)}#Intent;scheme=${APP_SCHEME};package=${settings.ANDROID_PACKAGE};end`
    : linkTo(`${APP_SCHEME}:/`, link);
}

/** The buttons of `views/app-links.eta`, for a link that opened in a browser instead of the app. */
export function appLinks(request: FastifyRequest, settings: Settings, link: AppLink): Button[] {
  const { open, ios, android } = labels[languageOf(request)];
  const { IOS_STORE_URL, ANDROID_STORE_URL } = settings;
  return [
    { label: open, href: addressInApp(request, settings, link), main: true },
    ...(IOS_STORE_URL ? [{ label: ios, href: IOS_STORE_URL }] : []),
    ...(ANDROID_STORE_URL ? [{ label: android, href: ANDROID_STORE_URL }] : []),
  ];
}
