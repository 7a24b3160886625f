import { TIP_PERCENTS } from '@samobranka/core/rules/tips';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceGrid, MoneyField, SectionTitle } from '../../../src/components';
import type { CheckoutFields } from './useCheckoutForm';

const CHOICES = [...TIP_PERCENTS, 'custom'] as const;

export function TipCard({ form }: { form: CheckoutFields }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'tipChoice' });
  return (
    <Card>
      <SectionTitle title={t('checkout.tip.title')} />
      <ChoiceGrid
        label={t('checkout.tip.title')}
        columns={CHOICES.length}
        options={CHOICES.map((value) => ({
          value,
          label: value === 'custom' ? t('checkout.tip.custom') : `${value}%`,
        }))}
        value={field.value}
        onChange={(choice) => {
          // A wrong sum in a hidden field would block paying with no error in sight.
          form.resetField('customTip');
          field.onChange(choice);
        }}
      />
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
