import type { BillTarget, Quote } from '@samobranka/core/contract/checkout';
import { groupDigits } from '@samobranka/core/rules/money';
import { mostPoints } from '@samobranka/core/rules/points';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, NumberField, Row, SectionTitle, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useTheme } from '../../../src/theme';
import { calculateTip, type QuotedFormProps } from './useCheckoutForm';

interface PointsCardProps extends QuotedFormProps {
  scope: BillTarget['scope'] | 'preorder';
}

function limitOf({ balance, spendable, pointsCap }: Quote): 'none' | 'cap' | 'notYet' | 'balance' {
  if (balance <= 0) return 'none';
  if (pointsCap <= spendable) return 'cap';
  return spendable < balance ? 'notYet' : 'balance';
}

export function PointsCard({ form, quote, scope }: PointsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { size } = useTheme();
  const format = useFormat();
  const typed = useWatch({ control: form.control, name: 'points' });
  const { errors } = useFormState({ control: form.control, name: 'points' });
  // Points typed earlier stay in sight, to be corrected, even if none can be spent any more.
  const editable = quote.maxPoints > 0 || typed !== null;
  if (!editable && quote.maxPointsPct === 0) return null;

  function applyMaxPoints(): void {
    const tip = calculateTip(form.getValues(), quote.subtotal);
    form.setValue('points', mostPoints(quote, tip), { shouldValidate: true });
  }

  const balance = t('checkout.points.youHave', { balance: groupDigits(quote.balance) });
  return (
    <Card>
      <SectionTitle
        title={t('checkout.points.title')}
        trailing={<Text variant="caption">{balance}</Text>}
      />
      {editable && (
        <Row align={errors.points ? 'flex-start' : 'stretch'}>
          <NumberField
            control={form.control}
            name="points"
            label={t('checkout.points.spend')}
            invalid={t(
              Number.isNaN(typed) ? 'checkout.points.notWhole' : 'checkout.points.tooMany',
            )}
            grow
          />
          <View style={{ minHeight: size.input }}>
            <Button
              variant="secondary"
              compact
              grow
              label={t('checkout.points.maximum')}
              onPress={applyMaxPoints}
            />
          </View>
        </Row>
      )}
      <Text variant="caption">
        {t(`checkout.points.limit.${limitOf(quote)}`, {
          most: groupDigits(quote.maxPoints),
          percent: format.percent(quote.maxPointsPct),
          of: t(`checkout.points.of.${scope}`),
        })}
      </Text>
    </Card>
  );
}
