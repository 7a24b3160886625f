import { useNavigation } from '@react-navigation/native';
import { emailForm, phoneForm } from '@samobranka/core/contract/accounts';
import type { Contact, ContactKind } from '@samobranka/core/contract/contacts';
import type { Control } from 'react-hook-form';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useSendProof } from './useSendProof';

export interface ContactForm {
  control: Control<Contact>;
  tried: boolean;
  sending: boolean;
  submit: () => Promise<void>;
}

/** Takes a phone or an e-mail, has its proof sent if that is `allowed`, and goes on to wait for it. */
export function useContactForm(kind: ContactKind, allowed = true): ContactForm {
  const navigation = useNavigation();
  const send = useSendProof();
  const form = useSchemaForm<Contact, Contact>(kind === 'phone' ? phoneForm : emailForm, {
    defaultValues: { phone: '', email: '' },
  });

  const submit = form.handleSubmit((contact) => {
    if (!allowed || send.isPending) return;
    send.mutate(contact, {
      onSuccess(waitSeconds) {
        if ('phone' in contact) navigation.navigate('Code', { ...contact, waitSeconds });
        else navigation.navigate('LinkSent', { ...contact, waitSeconds });
      },
      onError: ({ message }) => form.setError(kind, { message }),
    });
  });

  return {
    control: form.control,
    tried: form.formState.isSubmitted,
    sending: send.isPending,
    submit,
  };
}
