import { meRoutes } from '@samobranka/core/contract/accounts';
import type { Language, Localized } from '@samobranka/core/contract/common';
import { useWrite } from '../../src/hooks/requests';
import { useSession } from '../../src/hooks/services';
import { preferred } from '../../src/state/preferences';
import { useAppDispatch } from '../../src/state/store';

/** Each in its own words, so that it can be found from the other. */
export const languageNames: Localized = { ru: 'Русский', en: 'English' };

export function useChooseLanguage(): (language: Language) => void {
  const dispatch = useAppDispatch();
  const { token } = useSession();
  // The server words the inbox, letters and SMS.
  const update = useWrite(meRoutes.update, { refreshes: ['inbox'] });
  return (language) => {
    dispatch(preferred({ language }));
    if (token) update.mutate({ body: { language } });
  };
}
