import { groupDigits } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Switch } from '../../../src/components';

interface PointsSwitchProps {
  applicablePoints: number;
  balance: number;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PointsSwitch({
  applicablePoints,
  balance,
  ...control
}: PointsSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Switch
        label={t('orders.cart.usePoints', {
          points: t('loyalty.points', { count: applicablePoints }),
        })}
        hint={t('orders.cart.pointsBalance', { balance: groupDigits(balance) })}
        {...control}
      />
    </RowGroup>
  );
}
