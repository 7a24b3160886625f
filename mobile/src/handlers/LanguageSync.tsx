import { useLayoutEffect } from 'react';
import { i18n } from '../i18n';
import { useAppSelector } from '../state/store';

/** Runs before the first paint and the first request, which carries the language too. */
export function LanguageSync(): null {
  const language = useAppSelector((state) => state.preferences.language);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return null;
}
