import { MAX_WISHES_LENGTH } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Field, Stack, Strip } from '../../../src/components';
import { appendWish } from './append-wish';
import type { BookingDraft } from './useBookingDraft';

const SUGGESTIONS = ['window', 'highChair', 'birthday', 'quiet'] as const;

export function WishesField({ form }: Pick<BookingDraft, 'form'>): ReactElement {
  const { t } = useTranslation();
  const suggestions = SUGGESTIONS.map((key) => t(`bookings.form.suggestedWishes.${key}`));

  function addWish(wish: string): void {
    const wishes = appendWish(form.getValues('wishes') ?? '', wish);
    form.setValue('wishes', wishes, { shouldDirty: true });
  }

  return (
    <Stack gap="xs">
      <Field
        control={form.control}
        name="wishes"
        label={t('bookings.wishes')}
        maxLength={MAX_WISHES_LENGTH}
        multiline
      />
      <Strip>
        {suggestions.map((wish) => (
          <Chip key={wish} role="button" icon="plus" label={wish} onPress={() => addWish(wish)} />
        ))}
      </Strip>
    </Stack>
  );
}
