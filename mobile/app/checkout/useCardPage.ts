import type { Payment } from '@samobranka/core/contract/payments';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useDevice } from '../../src/hooks/services';

/** Opens the service's own page, if the payment waits for the guest there. */
export function useCardPage(): (payment: Payment) => void {
  const { t } = useTranslation();
  const { browser } = useDevice();
  return ({ confirmationUrl }) => {
    if (confirmationUrl)
      browser.open(confirmationUrl).catch(() => toast.error(t('checkout.noBrowser')));
  };
}
