import { paymentRoutes, refundForm, type VenuePayment } from '@samobranka/core/contract/payments';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';

const USUAL_REASONS = ['wrongBill', 'complaint', 'paidTwice'] as const;

interface RefundSheetProps {
  payment: VenuePayment | null;
  onClose: () => void;
}

export function RefundSheet({ payment, onClose }: RefundSheetProps): ReactElement {
  const { t } = useTranslation();
  const refund = useWrite(paymentRoutes.refund, { refreshes: ['preorders'], onSuccess: onClose });
  return (
    <ReasonSheet
      open={payment !== null}
      onClose={onClose}
      title={t('reports.refund.title')}
      subtitle={t('reports.refund.effect')}
      reasons={USUAL_REASONS.map((reason) => t(`reports.refund.${reason}`))}
      maxLength={refundForm.shape.reason.maxLength ?? Infinity}
      confirmLabel={t('reports.refund.confirm', { amount: formatRoubles(payment?.total ?? 0) })}
      loading={refund.isPending}
      onConfirm={(reason) =>
        payment && refund.mutate({ params: { id: payment.id }, body: { reason } })
      }
    />
  );
}
