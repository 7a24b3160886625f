import type { LoyaltyBalance } from '@samobranka/core/contract/loyalty';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Stack, Text, VenuePicture } from '../../../src/components';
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
  onPress: () => void;
}

export function BalanceCard({ balance, onPress }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap="m" onPress={onPress}>
      <Row gap="m">
        <VenuePicture venue={balance.venue} size={64} />
        <Stack gap="none" grow>
          <Text variant="label" lines={1}>
            {balance.venue.name}
          </Text>
          <Text variant="title">{t('loyalty.points', { count: balance.balance })}</Text>
        </Stack>
        <Icon name="chevron-right" size={18} tone="quiet" />
      </Row>
      {balance.loyaltyPartner ? (
        <Row gap="xs" wrap>
          <Badge
            tone="waiting"
            label={t('loyalty.earnRate', { percent: format.percent(balance.bonusRatePct) })}
          />
          <Badge
            tone="good"
            label={t('loyalty.spendCap', { percent: format.percent(balance.maxPointsPct) })}
          />
        </Row>
      ) : (
        <Text variant="caption">{t('loyalty.left')}</Text>
      )}
      {caveatsOf(t, balance).map((caveat) => (
        <Text key={caveat} variant="caption">
          {caveat}
        </Text>
      ))}
    </Card>
  );
}
