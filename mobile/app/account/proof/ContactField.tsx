import type { ContactKind } from '@samobranka/core/contract/contacts';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Input } from '../../../src/components';
import type { ContactForm } from './useContactForm';

const KEYBOARDS: Record<ContactKind, TextInputProps> = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '+7' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
};

interface ContactFieldProps extends Pick<ContactForm, 'control'> {
  kind: ContactKind;
  hint?: string;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function ContactField({
  kind,
  control,
  hint,
  autoFocus,
  onSubmit,
}: ContactFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: kind });
  return (
    <Input
      {...KEYBOARDS[kind]}
      ref={ref}
      label={t(`account.${kind}.label`)}
      hint={hint}
      value={value}
      // An error without a type is the server's refusal.
      error={error?.type ? t(`account.${kind}.invalid`) : error?.message}
      autoFocus={autoFocus}
      onChangeText={(typed) => onChange(kind === 'phone' ? formatPhone(typed) : typed)}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
