import type { PaymentMethod, Quote } from '@samobranka/core/contract/checkout';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, ChoiceSheet, ListRow } from '../../../src/components';
import { cardTitle } from '../saved-cards/card-title';
import { usualMethod, type CheckoutFields } from './useCheckoutForm';

interface MethodCardProps {
  form: CheckoutFields;
  options: Quote['options'];
}

const identityOf = (method: PaymentMethod): string =>
  method.type === 'saved_card' ? method.cardId : method.type;

export function MethodCard({ form, options }: MethodCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { field } = useController({ control: form.control, name: 'method' });
  const method = field.value ?? usualMethod(options);

  const methods: { value: PaymentMethod; label: string }[] = [
    ...options.savedCards.map((card) => ({
      value: { type: 'saved_card', cardId: card.id } as const,
      label: cardTitle(t, card),
    })),
    {
      value: { type: 'card' },
      label: t(`checkout.method.${options.savedCards.length > 0 ? 'anotherCard' : 'card'}`),
    },
    ...(options.sbp ? [{ value: { type: 'sbp' } as const, label: t('checkout.method.sbp') }] : []),
  ];
  const chosen = methods.find(({ value }) => identityOf(value) === identityOf(method));
  if (methods.length === 1 && !options.canSaveCard) return null;

  return (
    <Card gap="none">
      <ListRow
        icon="credit-card"
        title={chosen?.label ?? t('checkout.method.title')}
        onPress={methods.length > 1 ? () => setChoosing(true) : undefined}
      />
      {method.type === 'card' && options.canSaveCard && (
        <Checkbox
          label={t('checkout.method.save')}
          value={method.save ?? false}
          onChange={(save) => field.onChange({ ...method, save })}
        />
      )}
      <ChoiceSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('checkout.method.title')}
        options={methods}
        value={chosen?.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
