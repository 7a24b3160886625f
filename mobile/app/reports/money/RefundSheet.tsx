import { paymentRoutes, refundForm, type VenuePayment } from '@samobranka/core/contract/payments';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, ReasonSheet } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { dotted } from '../../../src/i18n/dotted';
import { haptics } from '../../../src/services/haptics';
import { usePaymentLabels } from './usePaymentLabels';

const USUAL_REASONS = ['wrongBill', 'complaint', 'paidTwice'] as const;

interface RefundSheetProps {
  payment: VenuePayment;
  onClose: () => void;
}

export function RefundSheet({ payment, onClose }: RefundSheetProps): ReactElement {
  const { t } = useTranslation();
  const { title, paidAt } = usePaymentLabels(payment);
  const refund = useWrite(paymentRoutes.refund, {
    refreshes: ['preorders'],
    onSuccess() {
      haptics.success();
      onClose();
    },
  });
  return (
    <ReasonSheet
      open
      onClose={onClose}
      title={t('reports.refund.title')}
      subtitle={dotted([title, paidAt])}
      reasons={USUAL_REASONS.map((reason) => t(`reports.refund.${reason}`))}
      maxLength={refundForm.shape.reason.maxLength ?? Infinity}
      confirmLabel={t('reports.refund.confirm', { amount: formatRoubles(payment.total) })}
      loading={refund.isPending}
      onConfirm={(reason) => refund.mutate({ params: { id: payment.id }, body: { reason } })}
    >
      <Notice text={t('reports.refund.effect')} />
    </ReasonSheet>
  );
}
