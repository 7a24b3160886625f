import type { Language } from '@samobranka/core/contract/common';
import { useTranslation } from 'react-i18next';

/** The language on screen, for picking from what `core` names in both. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
