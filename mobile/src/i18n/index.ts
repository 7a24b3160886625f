// Hermes lacks Intl.PluralRules, and without it i18next writes «5 гостя».
import 'intl-pluralrules';
import { groupDigits } from '@samobranka/core/rules/money';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../locales/en';
import { ru } from '../locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ru };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ru',
  resources: { ru: { translation: ru }, en: { translation: en } },
  initAsync: false,
  // Strings go into <Text>, which never reads markup.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('digits', groupDigits);
