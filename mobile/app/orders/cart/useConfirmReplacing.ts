import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../src/components';
import type { Cart } from '../../../src/state/cart';

export function useConfirmReplacing(): (cart: Cart) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return ({ venueName }) =>
    confirm({
      title: t('orders.replace.title'),
      text: t('orders.replace.text', { venue: venueName }),
      confirmLabel: t('orders.replace.confirm'),
    });
}
