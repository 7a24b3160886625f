import type { Contact } from '@samobranka/core/contract/contacts';
import { SECOND } from '@samobranka/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, showSuccess } from '../../../src/components';
import { showFailure } from '../../../src/hooks/requests';
import { useNow } from '../../../src/hooks/useNow';
import { useSendProof } from './useSendProof';

interface ResendActionProps {
  contact: Contact;
  waitSeconds: number;
}

export function ResendAction({ contact, waitSeconds }: ResendActionProps): ReactElement {
  const { t } = useTranslation();
  const send = useSendProof();
  const now = useNow(SECOND).getTime();
  const [allowedAt, setAllowedAt] = useState(now + waitSeconds * SECOND);
  const seconds = Math.round((allowedAt - now) / SECOND);

  function onSuccess(nextWaitSeconds: number): void {
    setAllowedAt(Date.now() + nextWaitSeconds * SECOND);
    showSuccess(t('account.resend.done'));
  }

  return (
    <BottomAction
      variant="secondary"
      label={t('account.resend.action')}
      blockedBy={seconds > 0 && t('account.resend.wait', { seconds })}
      loading={send.isPending}
      onPress={() => send.mutate(contact, { onSuccess, onError: showFailure })}
    />
  );
}
