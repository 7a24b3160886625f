import { CONSENT_PATH } from '@samobranka/core/contract/accounts';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useDevice } from '../../src/hooks/services';

export function useOpenConsent(): () => void {
  const { t } = useTranslation();
  const { apiUrl, browser } = useDevice();
  return () => {
    browser.open(apiUrl + CONSENT_PATH).catch(() => toast.error(t('account.consent.cannotOpen')));
  };
}
