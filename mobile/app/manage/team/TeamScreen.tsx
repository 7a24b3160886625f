import { teamRoutes, type Member, type SentInvitation } from '@samobranka/core/contract/team';
import { formatPhone } from '@samobranka/core/rules/phone';
import { isLastManager } from '@samobranka/core/rules/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  BottomAction,
  EmptyState,
  ListRow,
  Loaded,
  Page,
  RowGroup,
  RowGroupSkeleton,
  Scroll,
  SectionTitle,
  Sheet,
} from '../../../src/components';
import { useRead } from '../../../src/hooks/requests';
import { useSession } from '../../../src/hooks/services';
import { useMe } from '../../../src/hooks/useMe';
import { dotted } from '../../../src/i18n/dotted';
import { InvitationRow } from './InvitationRow';
import { InviteForm } from './InviteForm';
import { MemberSheet } from './MemberSheet';

const AVATAR_SIZE = 40;

interface MemberRowProps {
  member: Member;
  index: number;
  onPress: () => void;
}

function MemberRow({ member, index, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, contact, isManager } = member;
  const isMe = useMe().data?.id === member.id;
  const name = displayName || formatPhone(contact);
  return (
    <ListRow
      leading={<Avatar name={displayName || '?'} seat={index} size={AVATAR_SIZE} />}
      title={isMe ? t('team.you', { name }) : name}
      subtitle={dotted([
        t(isManager ? 'team.manager' : 'team.staff'),
        !displayName && t('team.notSignedIn'),
      ])}
      onPress={onPress}
    />
  );
}

function Invitations({
  invitations,
  hasColleagues,
}: {
  invitations: SentInvitation[];
  hasColleagues: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (invitations.length === 0) {
    return hasColleagues ? null : (
      <EmptyState illustration="serviceBell" title={t('team.alone')} text={t('team.aloneText')} />
    );
  }
  return (
    <>
      <SectionTitle title={t('team.invited')} />
      <RowGroup>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </RowGroup>
    </>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const venue = useMe().data?.venue;
  const members = useRead(teamRoutes.members, {});
  const invitations = useRead(teamRoutes.invitations, {});
  const [inviting, setInviting] = useState(false);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const team = members.data?.items ?? [];
  const opened = team.find((member) => member.id === openedId);

  return (
    <Page title={t('team.title')} subtitle={venue?.name}>
      <Loaded query={members} skeleton={<RowGroupSkeleton leading={AVATAR_SIZE} />}>
        {() => (
          <Scroll onRefresh={() => session.refresh('team')}>
            {team.length > 0 && (
              <RowGroup>
                {team.map((member, index) => (
                  <MemberRow
                    key={member.id}
                    member={member}
                    index={index}
                    onPress={() => setOpenedId(member.id)}
                  />
                ))}
              </RowGroup>
            )}
            <Loaded inline query={invitations} skeleton={<RowGroupSkeleton count={1} />}>
              {({ items }) => <Invitations invitations={items} hasColleagues={team.length > 1} />}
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
