import type { PaymentMethod, Quote } from '@samobranka/core/contract/checkout';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Checkbox,
  ChoiceSheet,
  Icon,
  RowGroup,
  Text,
  type IconName,
} from '../../../src/components';
import { BarLink } from '../../bills/BarLink';
import { cardTitle } from '../saved-cards/card-title';
import { useSelectedMethod, type QuotedFormProps } from './useCheckoutForm';

interface MethodOption {
  method: PaymentMethod;
  label: string;
  hint?: string;
  icon: IconName;
}

function getMethodKey(method: PaymentMethod): string {
  return method.type === 'saved_card' ? method.cardId : method.type;
}

function listMethods(t: TFunction, { savedCards, sbp }: Quote['options']): MethodOption[] {
  const options = savedCards.map((card): MethodOption => ({
    method: { type: 'saved_card', cardId: card.id },
    label: cardTitle(t, card),
    hint: t('checkout.method.savedHint'),
    icon: 'credit-card',
  }));
  options.push(
    savedCards.length > 0
      ? { method: { type: 'card' }, label: t('checkout.method.anotherCard'), icon: 'plus-circle' }
      : { method: { type: 'card' }, label: t('checkout.method.card'), icon: 'credit-card' },
  );
  if (sbp) {
    options.push({
      method: { type: 'sbp' },
      label: t('checkout.method.sbp'),
      hint: t('checkout.method.sbpHint'),
      icon: 'zap',
    });
  }
  return options;
}

/** Rendered above the pay button, because a saved card is charged without a confirmation page. */
export function MethodPicker({ form, quote }: QuotedFormProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedKey = getMethodKey(useSelectedMethod({ form, quote }));
  const options = listMethods(t, quote.options).map((option) => ({
    ...option,
    value: getMethodKey(option.method),
  }));
  if (options.length === 1) return null;

  const findOption = (key: string): MethodOption | undefined =>
    options.find(({ value }) => value === key);
  const selected = findOption(selectedKey);
  return (
    <>
      <BarLink onPress={() => setIsOpen(true)}>
        <Text variant="caption" grow>
          {t('checkout.method.title')}
        </Text>
        <Text variant="action">{selected?.label}</Text>
        <Icon name="chevron-down" size={16} tone="quiet" />
      </BarLink>
      <ChoiceSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('checkout.method.title')}
        options={options}
        value={selectedKey}
        onChange={(key) => form.setValue('method', findOption(key)?.method ?? null)}
      />
    </>
  );
}

export function SaveCardCheckbox({ form, quote }: QuotedFormProps): ReactElement | null {
  const { t } = useTranslation();
  const method = useSelectedMethod({ form, quote });
  if (method.type !== 'card' || !quote.options.canSaveCard) return null;
  return (
    <RowGroup>
      <Checkbox
        label={t('checkout.method.save')}
        value={method.save ?? false}
        onChange={(save) => form.setValue('method', { ...method, save })}
      />
    </RowGroup>
  );
}
