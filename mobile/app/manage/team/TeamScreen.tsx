import { teamRoutes } from '@samobranka/core/contract/team';
import { formatPhone } from '@samobranka/core/rules/phone';
import { isLastManager } from '@samobranka/core/rules/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  BottomAction,
  CardBones,
  ListRow,
  Loaded,
  Notice,
  Page,
  RowGroup,
  Scroll,
  SectionTitle,
  Sheet,
} from '../../../src/components';
import { useRead } from '../../../src/hooks/requests';
import { useSession } from '../../../src/hooks/services';
import { useMe } from '../../../src/hooks/useMe';
import { InvitationRow } from './InvitationRow';
import { InviteForm } from './InviteForm';
import { MemberSheet } from './MemberSheet';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const me = useMe().data;
  const members = useRead(teamRoutes.members, {});
  const invitations = useRead(teamRoutes.invitations, {});
  const [inviting, setInviting] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const team = members.data?.items ?? [];
  const opened = team.find((member) => member.id === openedId);

  return (
    <Page title={t('team.title')} subtitle={me?.venue?.name}>
      <Loaded query={members} skeleton={<CardBones picture={40} lines={2} />}>
        {({ items }) => (
          <Scroll onRefresh={() => session.refresh('team')}>
            <RowGroup>
              {items.map(({ id, displayName, contact, isManager }, seat) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={displayName || '?'} seat={seat} size={40} />}
                  title={
                    id === me?.id
                      ? t('team.you', { name: displayName })
                      : displayName || t('team.notSignedIn')
                  }
                  subtitle={
                    displayName
                      ? t(isManager ? 'team.manager' : 'team.staff')
                      : formatPhone(contact)
                  }
                  onPress={() => setOpenedId(id)}
                />
              ))}
            </RowGroup>
            <Loaded inline query={invitations} skeleton={<CardBones count={1} lines={2} />}>
              {({ items: invited }) =>
                invited.length > 0 ? (
                  <>
                    <SectionTitle title={t('team.invited')} />
                    <RowGroup>
                      {invited.map((invitation) => (
                        <InvitationRow key={invitation.id} invitation={invitation} />
                      ))}
                    </RowGroup>
                  </>
                ) : (
                  items.length === 1 && <Notice icon="users" text={t('team.alone')} />
                )
              }
            </Loaded>
          </Scroll>
        )}
      </Loaded>
      <BottomAction
        icon="user-plus"
        label={t('team.invite.title')}
        onPress={() => setInviting(true)}
      />
      <Sheet open={inviting} title={t('team.invite.title')} onClose={() => setInviting(false)}>
        <InviteForm onSent={() => setInviting(false)} />
      </Sheet>
      {opened && (
        <MemberSheet
          member={opened}
          isLastManager={isLastManager(team, opened.id)}
          onClose={() => setOpenedId(null)}
        />
      )}
    </Page>
  );
}
