import { useMemo } from 'react';
import { createFormat, type Format } from '../i18n/format';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

/** Dates, times and distances in the user's language. «Сегодня» and «5 минут назад» stay true. */
export function useFormat(): Format {
  const language = useLanguage();
  const now = useNow();
  return useMemo(() => createFormat(language, now), [language, now]);
}
