import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, RowGroupSkeleton, Scroll } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { useManagedVenue } from '../useManagedVenue';
import { LeaveTeamRow } from './LeaveTeamRow';
import { ManagerSections } from './ManagerSections';
import { Pauses } from './Pauses';
import { SetupChecklist } from './SetupChecklist';
import { ShortcutSkeleton, Shortcuts } from './Shortcuts';

function VenueSettings({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refetch } = useManagedVenue();
  const isManager = useMe().data?.isManager ?? false;

  return (
    <Scroll onRefresh={refetch}>
      {isManager && <SetupChecklist venue={venue} />}
      <Shortcuts isManager={isManager} />
      <Pauses venue={venue} />
      {isManager && <ManagerSections venue={venue} />}
      <RowGroup>
        <ListRow
          icon="eye"
          title={t('manage.hub.preview')}
          onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
        />
        <LeaveTeamRow venue={venue} />
      </RowGroup>
    </Scroll>
  );
}

export function VenueSettingsScreen({ navigation }: ScreenProps<'VenueSettings'>): ReactElement {
  const { t } = useTranslation();
  const { isManager, venueId } = useMe().data ?? {};

  // Somebody who is removed or demoted leaves, at once, the screens that they may no longer use.
  useEffect(() => {
    if (venueId === null) navigation.popToTop();
    else if (isManager === false && !navigation.isFocused()) navigation.popTo('VenueSettings');
  }, [venueId, isManager, navigation]);

  const skeleton = (
    <>
      <ShortcutSkeleton />
      {isManager && <ShortcutSkeleton />}
      <RowGroupSkeleton count={2} />
      <RowGroupSkeleton count={isManager ? 5 : 2} leading={20} />
    </>
  );
  return (
    <SettingsPage title={t('common.hall.settings')} body={VenueSettings} skeleton={skeleton} />
  );
}
