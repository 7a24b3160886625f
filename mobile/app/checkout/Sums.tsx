import type { Payment } from '@samobranka/core/contract/payments';
import { POINT } from '@samobranka/core/rules/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Divider, MoneyRow } from '../../src/components';

export type Figures = Pick<Payment, 'subtotal' | 'pointsUsed' | 'tip' | 'total' | 'pointsEarned'>;

interface SumsProps {
  subtotalLabel: string;
  figures: Figures;
  paid?: boolean;
}

export function Sums({ subtotalLabel, figures, paid }: SumsProps): ReactElement {
  const { t } = useTranslation();
  const { subtotal, pointsUsed, tip, total, pointsEarned: count } = figures;
  return (
    <Card aria-label={t('checkout.total')}>
      <MoneyRow label={subtotalLabel} amount={subtotal} />
      {pointsUsed > 0 && (
        <MoneyRow label={t('checkout.points.title')} amount={-pointsUsed * POINT} />
      )}
      {tip > 0 && <MoneyRow label={t('checkout.tip.title')} amount={tip} />}
      <Divider />
      <MoneyRow label={t('checkout.total')} amount={total} variant="heading" />
      {count > 0 && (
        <Badge
          tone="waiting"
          label={t(paid ? 'checkout.earned' : 'checkout.willEarn', {
            points: t('loyalty.points', { count }),
          })}
        />
      )}
    </Card>
  );
}
