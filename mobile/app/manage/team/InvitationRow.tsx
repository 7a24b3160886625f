import { linkTo } from '@samobranka/core/contract/links';
import { teamRoutes, type SentInvitation } from '@samobranka/core/contract/team';
import { formatPhone } from '@samobranka/core/rules/phone';
import { venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Row } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useDevice } from '../../../src/hooks/services';
import { useFormat } from '../../../src/hooks/useFormat';
import { useMe } from '../../../src/hooks/useMe';
import { useOnline } from '../../../src/hooks/useOnline';
import { shareText } from '../../../src/services/hand-off';

export function InvitationRow({ invitation }: { invitation: SentInvitation }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { apiUrl } = useDevice();
  const venue = useMe().data?.venue;
  const revoke = useWrite(teamRoutes.revoke);
  if (!venue) return null;

  const contact = formatPhone(invitation.contact);
  const link = linkTo(apiUrl, { kind: 'venue', value: venue.id });
  const message = t('team.invite.message', { venue: venue.name, contact, link });
  return (
    <ListRow
      title={contact}
      subtitle={t('team.invite.until', {
        role: t(invitation.isManager ? 'team.manager' : 'team.staff'),
        date: format.date(venueDate(invitation.expiresAt, venue.utcOffsetMinutes)),
      })}
      trailing={
        <Row gap="none">
          <IconButton
            icon="send"
            tone="primary"
            label={t('team.invite.share', { contact })}
            onPress={() => shareText(message)}
          />
          <IconButton
            icon="x"
            tone="quiet"
            label={t('team.invite.revoke', { contact })}
            disabled={!online || revoke.isPending}
            onPress={() => revoke.mutate({ params: { id: invitation.id } })}
          />
        </Row>
      }
    />
  );
}
