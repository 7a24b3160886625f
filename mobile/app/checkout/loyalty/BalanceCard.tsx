import type { LoyaltyBalance } from '@samobranka/core/contract/loyalty';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Row, Stack, Text, VenuePicture } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';

/** Why less than the balance can be spent. */
function caveatsOf(t: TFunction, { balance, held, pending }: LoyaltyBalance): string[] {
  const points = (count: number): object => ({ points: t('loyalty.points', { count }) });
  return [
    pending > 0 && t('loyalty.pending', { ...points(pending) }),
    held > 0 && t('loyalty.held', { ...points(held) }),
    balance < 0 && t('loyalty.belowZero'),
  ].filter((caveat) => caveat !== false);
}

interface BalanceCardProps {
  balance: LoyaltyBalance;
  variant?: 'deep';
  onPress: () => void;
}

export function BalanceCard({ balance, variant, onPress }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rates = {
    bonus: format.percent(balance.bonusRatePct),
    cap: format.percent(balance.maxPointsPct),
  };
  return (
    <Card variant={variant} onPress={onPress}>
      <Row gap="m">
        <VenuePicture venue={balance.venue} />
        <Stack gap="none" grow>
          <Text variant="label" lines={1}>
            {balance.venue.name}
          </Text>
          <Text variant="headline" tabular>
            {t('loyalty.points', { count: balance.balance })}
          </Text>
        </Stack>
        <Icon name="chevron-right" size={18} tone="quiet" />
      </Row>
      <Divider />
      <Text variant="caption">
        {balance.loyaltyPartner ? t('loyalty.rates', rates) : t('loyalty.left')}
      </Text>
      {caveatsOf(t, balance).map((caveat) => (
        <Text key={caveat} variant="caption" tone="accent">
          {caveat}
        </Text>
      ))}
    </Card>
  );
}
