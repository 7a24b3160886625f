import type { PaymentMethod, Quote } from '@samobranka/core/contract/checkout';
import { kopecks } from '@samobranka/core/contract/common';
import type { Kopecks } from '@samobranka/core/rules/money';
import { cardCharge, pointsEarned } from '@samobranka/core/rules/points';
import { percentTip, TIP_PERCENTS } from '@samobranka/core/rules/tips';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import type { Figures } from '../Sums';

const fields = z.object({
  points: z.int().min(0).nullable(),
  tipChoice: z.literal([...TIP_PERCENTS, 'custom']),
  customTip: kopecks.nullable(),
  /** Null until the guest picks one. */
  method: z.custom<PaymentMethod | null>(),
});
type Values = z.output<typeof fields>;
export type CheckoutFields = UseFormReturn<Values, unknown, Values>;

export interface QuotedFormProps {
  form: CheckoutFields;
  quote: Quote;
}

/**
 * Subscribes to no field, so typing does not re-render the caller. `maxPoints` is undefined until
 * the quote loads.
 */
export function useCheckoutForm(maxPoints?: number, initialPoints?: number): CheckoutFields {
  const points = fields.shape.points
    .unwrap()
    .max(maxPoints ?? Infinity)
    .nullable();
  const form = useSchemaForm(fields.extend({ points }), {
    defaultValues: { points: initialPoints || null, tipChoice: 0, customTip: null, method: null },
    mode: 'onChange',
  });

  // A new quote can change `maxPoints` after `points` was entered.
  const { trigger } = form;
  useEffect(() => void trigger('points'), [trigger, maxPoints]);
  return form;
}

export function calculateTip(
  { tipChoice, customTip }: Pick<Values, 'tipChoice' | 'customTip'>,
  subtotal: Kopecks,
): Kopecks {
  return tipChoice === 'custom' ? customTip || 0 : percentTip(subtotal, tipChoice);
}

/** An invalid field counts as zero, so the displayed total is always payable. */
export function useFigures({ form, quote }: QuotedFormProps): Figures {
  const { subtotal, maxPoints, bonusRatePct } = quote;
  const [points, tipChoice, customTip] = useWatch({
    control: form.control,
    name: ['points', 'tipChoice', 'customTip'],
  });
  const pointsUsed = points && points <= maxPoints ? points : 0;
  const tip = calculateTip({ tipChoice, customTip }, subtotal);
  const total = cardCharge({ subtotal, pointsUsed, tip });
  return {
    subtotal,
    pointsUsed,
    tip,
    total,
    pointsEarned: pointsEarned(total - tip, bonusRatePct),
  };
}

/** Defaults to the newest saved card. */
export function useSelectedMethod({ form, quote }: QuotedFormProps): PaymentMethod {
  const selected = useWatch({ control: form.control, name: 'method' });
  const [newestCard] = quote.options.savedCards;
  return (
    selected ?? (newestCard ? { type: 'saved_card', cardId: newestCard.id } : { type: 'card' })
  );
}
