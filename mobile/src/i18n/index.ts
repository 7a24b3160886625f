// Hermes lacks Intl.PluralRules, and without it i18next writes «5 гостя».
import 'intl-pluralrules';
import { groupDigits } from '@samobranka/core/rules/money';
import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../locales/en';
import { ru } from '../locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ru };
  }
}

/** Makes the space before a dash non-breaking, so that no line starts with the dash. */
const dashSpacing: PostProcessorModule = {
  type: 'postProcessor',
  name: 'dashSpacing',
  process: (text) => text.replace(/ —/g, '\u00a0—'),
};

export const i18n = createInstance();

void i18n
  .use(dashSpacing)
  .use(initReactI18next)
  .init({
    lng: 'ru',
    resources: { ru: { translation: ru }, en: { translation: en } },
    initAsync: false,
    postProcess: dashSpacing.name,
    // Strings go into <Text>, which never reads markup.
    interpolation: { escapeValue: false },
  });

i18n.services.formatter?.add('digits', groupDigits);
