import { CONSENT_PATH } from '@samobranka/core/contract/accounts';
import { useDevice } from '../../src/hooks/services';

export function useOpenConsent(): () => void {
  const { apiUrl, browser } = useDevice();
  return () => void browser.open(apiUrl + CONSENT_PATH);
}
