import {
  orderCancellation,
  preorderRoutes,
  type Preorder,
} from '@samobranka/core/contract/preorders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ReasonSheet } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';

const USUAL_REASONS = ['soldOut', 'busy', 'asked'] as const;

export function CancelOrder({ order: { id, number } }: { order: Preorder }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const cancel = useWrite(preorderRoutes.staffCancel, { onSuccess: close });
  return (
    <>
      <IconButton
        icon="x"
        variant="muted"
        tone="bad"
        label={t('orders.queue.cancel')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ReasonSheet
        open={asking}
        onClose={close}
        title={t('orders.queue.cancelTitle', { number })}
        subtitle={t('orders.queue.cancelHint')}
        reasons={USUAL_REASONS.map((reason) => t(`orders.queue.reasons.${reason}`))}
        maxLength={Number(orderCancellation.shape.reason.maxLength)}
        confirmLabel={t('orders.queue.cancelConfirm')}
        loading={cancel.isPending}
        onConfirm={(reason) => cancel.mutate({ params: { id }, body: { reason } })}
      />
    </>
  );
}
