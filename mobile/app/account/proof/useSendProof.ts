import { authRoutes, meRoutes, RESEND_SECONDS } from '@samobranka/core/contract/accounts';
import type { Contact } from '@samobranka/core/contract/contacts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../../../src/hooks/services';
import { ApiError } from '../../../src/services/api';

/** Has a code or a link sent. Resolves to the seconds until another may be asked for. */
export function useSendProof(): UseMutationResult<number, ApiError, Contact> {
  const { api, token } = useSession();
  const { startPhone, sendLink } = token ? meRoutes : authRoutes;

  return useMutation({
    async mutationFn(body: Contact) {
      try {
        await ('phone' in body ? api(startPhone, { body }) : api(sendLink, { body }));
        return RESEND_SECONDS;
      } catch (error) {
        // Somebody who went back and pressed again can use the message that they already have.
        if (!(error instanceof ApiError) || error.code !== 'already_sent') throw error;
        return Number(error.details?.retryAfterSeconds);
      }
    },
  });
}
