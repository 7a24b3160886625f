import { TIP_PERCENTS } from '@samobranka/core/rules/tips';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, MoneyField, Row, SectionTitle } from '../../../src/components';
import type { CheckoutFields } from './useCheckoutForm';

const CHOICES = [...TIP_PERCENTS, 'custom'] as const;

export function TipCard({ form }: { form: CheckoutFields }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'tipChoice' });

  function selectTip(choice: (typeof CHOICES)[number]): void {
    // An invalid `customTip` would otherwise block payment while its field is hidden.
    form.resetField('customTip');
    field.onChange(choice);
  }

  return (
    <Card>
      <SectionTitle title={t('checkout.tip.title')} />
      {/* Unlike ChoiceGrid's equal columns, these widen to fit a label at large font scales. */}
      <Row gap="xs" wrap role="radiogroup" aria-label={t('checkout.tip.title')}>
        {CHOICES.map((choice) => (
          <View key={choice} style={choice === 'custom' ? styles.customCell : styles.percentCell}>
            <Chip
              role="radio"
              tall
              label={choice === 'custom' ? t('checkout.tip.custom') : `${choice}%`}
              selected={choice === field.value}
              onPress={() => selectTip(choice)}
            />
          </View>
        ))}
      </Row>
      {field.value === 'custom' && (
        <MoneyField
          control={form.control}
          name="customTip"
          label={t('checkout.tip.amount')}
          autoFocus
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ percentCell: { flexGrow: 1 }, customCell: { flexGrow: 2 } });
