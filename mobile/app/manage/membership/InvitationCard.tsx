import { joiningRoutes, type ReceivedInvitation } from '@samobranka/core/contract/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Row,
  showSuccess,
  Text,
  VenuePicture,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactElement {
  const { t } = useTranslation();
  const accept = useWrite(joiningRoutes.accept, {
    refreshes: ['me', 'management'],
    onSuccess: () => showSuccess(t('team.invitation.welcome')),
  });
  const decline = useWrite(joiningRoutes.decline);
  const { id, venue, isManager } = invitation;

  return (
    <Card variant="deep">
      <Text variant="subheading">
        {t(isManager ? 'team.invitation.toManage' : 'team.invitation.toWork')}
      </Text>
      <ListRow
        leading={<VenuePicture venue={venue} size={44} />}
        title={venue.name}
        subtitle={venue.address}
      />
      <Row wrap>
        <Button
          compact
          grow
          needsNetwork
          variant="secondary"
          label={t('team.invitation.decline')}
          loading={decline.isPending}
          onPress={() => decline.mutate({ params: { id } })}
        />
        <Button
          compact
          grow
          needsNetwork
          label={t('team.invitation.accept')}
          loading={accept.isPending}
          onPress={() => accept.mutate({ params: { id } })}
        />
      </Row>
    </Card>
  );
}
