import { useNavigation } from '@react-navigation/native';
import { preorderRoutes, type Preorder } from '@samobranka/core/contract/preorders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showSuccess, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';

export function ReceiptButton({ order: { paymentId } }: { order: Preorder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      compact
      grow
      icon="file-text"
      label={t('checkout.receipt')}
      onPress={() => navigation.navigate('Receipt', { paymentId })}
    />
  );
}

export function CancelButton({ order: { id } }: { order: Preorder }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const cancelling = useWrite(preorderRoutes.cancel, {
    refreshes: ['payments', 'loyalty'],
    onSuccess: () => showSuccess(t('orders.mine.cancelled')),
  });

  async function cancel(): Promise<void> {
    const confirmed = await confirm({
      title: t('orders.mine.cancelTitle'),
      text: t('orders.mine.cancelText'),
      confirmLabel: t('orders.mine.cancelConfirm'),
      cancelLabel: t('orders.mine.keep'),
      danger: true,
    });
    if (confirmed) cancelling.mutate({ params: { id } });
  }

  return (
    <Button
      variant="secondary"
      compact
      grow
      needsNetwork
      label={t('orders.mine.cancel')}
      loading={cancelling.isPending}
      onPress={cancel}
    />
  );
}
