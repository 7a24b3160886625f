import type { PaymentMethod, Quote } from '@samobranka/core/contract/checkout';
import { kopecks } from '@samobranka/core/contract/common';
import { formatRoubles, MAXIMUM_CHARGE } from '@samobranka/core/rules/money';
import { cardCharge, isTooSmallToCharge, pointsEarned } from '@samobranka/core/rules/points';
import { percentTip, TIP_PERCENTS, tipNeedsConfirming } from '@samobranka/core/rules/tips';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirm } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import type { Figures } from '../Sums';
import type { Choices } from './useSendPayment';

const fields = z.object({
  points: z.int().min(0).nullable(),
  tipChoice: z.literal([...TIP_PERCENTS, 'custom']),
  customTip: kopecks.nullable(),
  /** Null until the guest picks one. */
  method: z.custom<PaymentMethod | null>(),
});
type Values = z.output<typeof fields>;
export type CheckoutFields = UseFormReturn<Values, unknown, Values>;

const defaultValues: Values = { points: null, tipChoice: 0, customTip: null, method: null };

export function usualMethod({ savedCards: [latest] }: Quote['options']): PaymentMethod {
  return latest ? { type: 'saved_card', cardId: latest.id } : { type: 'card' };
}

/** A field in error counts as empty, so that the sums on screen are always ones that can be paid. */
function figuresOf(quote: Quote | undefined, { points, tipChoice, customTip }: Values): Figures {
  const { subtotal = 0, maxPoints = 0, bonusRatePct = 0 } = quote ?? {};
  const pointsUsed = points && points <= maxPoints ? points : 0;
  const tip = tipChoice === 'custom' ? customTip || 0 : percentTip(subtotal, tipChoice);
  const total = cardCharge({ subtotal, pointsUsed, tip });
  return {
    subtotal,
    pointsUsed,
    tip,
    total,
    pointsEarned: pointsEarned(total - tip, bonusRatePct),
  };
}

interface CheckoutForm {
  form: CheckoutFields;
  figures: Figures;
  /** Why this cannot be sent. */
  obstacle: string | false;
  submit: () => Promise<void>;
}

export function useCheckoutForm(
  quote: Quote | undefined,
  pay: (choices: Choices) => void,
): CheckoutForm {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const points = fields.shape.points
    .unwrap()
    .max(quote?.maxPoints ?? 0)
    .nullable();
  const form = useSchemaForm(fields.extend({ points }), { defaultValues, mode: 'onChange' });
  const figures = figuresOf(quote, useWatch({ control: form.control }) as Values);
  const { subtotal, pointsUsed, tip, total } = figures;
  const { errors } = form.formState;

  // A new quote can make the points already typed too many, or no longer so.
  const { trigger } = form;
  useEffect(() => void trigger('points'), [trigger, quote?.maxPoints]);

  const confirmTip = (): Promise<boolean> =>
    confirm({
      title: t('checkout.tip.confirmTitle', { amount: formatRoubles(tip) }),
      text: t('checkout.tip.confirmText'),
      confirmLabel: t('checkout.tip.confirm'),
    });

  function obstacle(): string | false {
    if (errors.points) return t('checkout.checkPoints');
    if (errors.customTip) return t('checkout.checkTip');
    if (isTooSmallToCharge(total)) return t('checkout.tooSmall');
    return (
      total > MAXIMUM_CHARGE && t('checkout.tooLarge', { amount: formatRoubles(MAXIMUM_CHARGE) })
    );
  }

  return {
    form,
    figures,
    obstacle: obstacle(),
    submit: form.handleSubmit(async ({ method }) => {
      if (!quote || (tipNeedsConfirming(tip, subtotal) && !(await confirmTip()))) return;
      pay({ pointsUsed, tip, expectedTotal: total, method: method ?? usualMethod(quote.options) });
    }),
  };
}
