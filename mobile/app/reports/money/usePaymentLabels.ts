import type { VenuePayment } from '@samobranka/core/contract/payments';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';
import { tableTitle } from '../../bills/wording';

/** «Стол 7 · Анна» and «Сегодня, 15:00». */
export function usePaymentLabels(payment: VenuePayment): { title: string; paidAt: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { table, payerName, capturedAt, createdAt, venue } = payment;
  return {
    title: dotted([table === null ? t('checkout.preorder') : tableTitle(t, table), payerName]),
    paidAt: format.dayTime(capturedAt ?? createdAt, venue.utcOffsetMinutes),
  };
}
