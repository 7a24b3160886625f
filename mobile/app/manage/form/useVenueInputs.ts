import { venueLimits } from '@samobranka/core/contract/management';
import { MAX_COMMENT_LENGTH } from '@samobranka/core/contract/team';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Field } from '../../../src/components';

type FieldProps = Omit<ComponentProps<typeof Field>, 'control' | 'name'>;

/** Props of the fields that the venue's settings and the application forms have in common. */
export function useVenueInputs(): Record<'name' | 'address' | 'phone' | 'comment', FieldProps> {
  const { t } = useTranslation();
  return {
    name: { label: t('manage.about.name'), maxLength: venueLimits.nameLength, autoCorrect: false },
    address: {
      label: t('manage.place.address'),
      maxLength: venueLimits.addressLength,
      autoCorrect: false,
    },
    phone: {
      label: t('manage.about.phone'),
      invalid: t('manage.about.badPhone'),
      inputMode: 'tel',
    },
    comment: {
      label: t('team.application.comment'),
      hint: t('team.application.commentHint'),
      maxLength: MAX_COMMENT_LENGTH,
      multiline: true,
    },
  };
}
