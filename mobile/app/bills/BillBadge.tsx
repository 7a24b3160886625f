import type { Bill } from '@samobranka/core/contract/bills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../src/components';

const TONES = {
  open: 'neutral',
  partially_paid: 'waiting',
  paid: 'good',
  voided: 'neutral',
} as const;

export function BillBadge({ bill }: { bill: Pick<Bill, 'state' | 'paidAt'> }): ReactElement {
  const { t } = useTranslation();
  const ending = bill.paidAt ? 'paid' : 'voided';
  const shown = bill.state === 'closed' ? ending : bill.state;
  return <Badge label={t(`bills.state.${shown}`)} tone={TONES[shown]} />;
}
