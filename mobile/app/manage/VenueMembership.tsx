import { useNavigation } from '@react-navigation/native';
import { joiningRoutes } from '@samobranka/core/contract/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardBones,
  Illustration,
  ListRow,
  Skeleton,
  VenuePicture,
} from '../../src/components';
import { useRead } from '../../src/hooks/requests';
import { useMe } from '../../src/hooks/useMe';
import { ApplicationCard } from './membership/ApplicationCard';
import { InvitationCard } from './membership/InvitationCard';

/** Profile's part about work: invitations, then my venue, my application or the way to apply. */
export function VenueMembership(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe().data;
  const { data: joining, isLoading } = useRead(joiningRoutes.mine, {}, { keepOffline: true });
  const application = joining?.application;

  if (isLoading && !me?.venue) {
    return (
      <Skeleton>
        <CardBones count={1} picture={44} />
      </Skeleton>
    );
  }

  return (
    <>
      {joining?.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {application && <ApplicationCard application={application} />}
      {me?.venue && (
        <Card>
          <ListRow
            leading={<VenuePicture venue={me.venue} size={44} />}
            title={me.venue.name}
            subtitle={t(me.isManager ? 'team.youManage' : 'team.youWork')}
            onPress={() => navigation.navigate('VenueSettings')}
          />
        </Card>
      )}
      {!me?.venue && !application && (
        <Card>
          <ListRow
            leading={<Illustration name="serviceBell" size={40} />}
            title={t('team.join.title')}
            subtitle={t('team.join.offer')}
            onPress={() => navigation.navigate('JoinVenue')}
          />
        </Card>
      )}
    </>
  );
}
