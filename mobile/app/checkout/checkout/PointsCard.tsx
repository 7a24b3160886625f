import type { Quote } from '@samobranka/core/contract/checkout';
import { groupDigits, type Kopecks } from '@samobranka/core/rules/money';
import { mostPoints } from '@samobranka/core/rules/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, NumberField, Row, SectionTitle, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import type { CheckoutFields } from './useCheckoutForm';

interface PointsCardProps {
  form: CheckoutFields;
  quote: Quote;
  tip: Kopecks;
}

function limitOf({ balance, spendable, pointsCap }: Quote): 'none' | 'cap' | 'notYet' | 'balance' {
  if (balance <= 0) return 'none';
  if (pointsCap <= spendable) return 'cap';
  return spendable < balance ? 'notYet' : 'balance';
}

export function PointsCard({ form, quote, tip }: PointsCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = t('checkout.points.youHave', { balance: groupDigits(quote.balance) });
  // Points typed earlier stay in sight, to be corrected, even if none can be spent any more.
  const editable = quote.maxPoints > 0 || form.getValues('points') !== null;
  return (
    <Card>
      <SectionTitle
        title={t('checkout.points.title')}
        trailing={<Text variant="caption">{balance}</Text>}
      />
      {editable && (
        <Row align="flex-start">
          <NumberField
            control={form.control}
            name="points"
            label={t('checkout.points.spend')}
            grow
          />
          <Button
            variant="secondary"
            label={t('checkout.points.maximum')}
            onPress={() =>
              form.setValue('points', mostPoints(quote, tip), { shouldValidate: true })
            }
          />
        </Row>
      )}
      <Text variant="caption">
        {t(`checkout.points.limit.${limitOf(quote)}`, {
          most: groupDigits(quote.maxPoints),
          percent: format.percent(quote.maxPointsPct),
        })}
      </Text>
    </Card>
  );
}
