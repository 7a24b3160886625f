import { joiningRoutes, type VenueProposal } from '@samobranka/core/contract/team';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { showSuccess } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { newId } from '../../../src/services/new-id';

type Request = { comment: string } & ({ venueId: string } | { proposal: VenueProposal });

/** Sends an application and returns to Profile, which shows how it stands. */
export function useApply(onSent?: () => void): {
  send: (request: Request) => void;
  sending: boolean;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(newId);
  const apply = useWrite(joiningRoutes.apply, {
    onSuccess() {
      onSent?.();
      showSuccess(t('team.application.sent'));
      navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    },
  });
  return {
    send: (request) => apply.mutate({ body: { id, ...request } }),
    sending: apply.isPending,
  };
}
