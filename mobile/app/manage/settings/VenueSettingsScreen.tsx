import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, ListRow, Loaded, Page, RowGroup, Scroll } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { useManagedVenue } from '../useManagedVenue';
import { LeaveTeamRow } from './LeaveTeamRow';
import { ManagerSections } from './ManagerSections';
import { Pauses } from './Pauses';
import { SetupChecklist } from './SetupChecklist';

export function VenueSettingsScreen({ navigation }: ScreenProps<'VenueSettings'>): ReactElement {
  const { t } = useTranslation();
  const query = useManagedVenue();
  const { isManager, venueId } = useMe().data ?? {};

  // Somebody who is removed or demoted leaves, at once, the screens that they may no longer use.
  useEffect(() => {
    if (venueId === null) navigation.popToTop();
    else if (isManager === false && !navigation.isFocused()) navigation.popTo('VenueSettings');
  }, [venueId, isManager, navigation]);

  return (
    <Page title={t('common.hall.settings')} subtitle={query.data?.name}>
      <Loaded query={query} skeleton={<CardBones count={3} lines={4} />}>
        {(venue) => (
          <Scroll onRefresh={query.refetch}>
            {isManager && <SetupChecklist venue={venue} />}
            <Pauses venue={venue} />
            <RowGroup>
              <ListRow
                icon="book-open"
                title={t('manage.hub.menu')}
                subtitle={t(isManager ? 'manage.hub.menuHint' : 'manage.hub.stopListHint')}
                onPress={() => navigation.navigate('MenuEditor')}
              />
              <ListRow
                icon="message-square"
                title={t('manage.hub.reviews')}
                onPress={() => navigation.navigate('StaffReviews')}
              />
              {isManager && (
                <ListRow
                  icon="bar-chart-2"
                  title={t('manage.hub.money')}
                  subtitle={t('manage.hub.moneyHint')}
                  onPress={() => navigation.navigate('Money')}
                />
              )}
              {isManager && (
                <ListRow
                  icon="users"
                  title={t('team.title')}
                  onPress={() => navigation.navigate('Team')}
                />
              )}
            </RowGroup>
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
        )}
      </Loaded>
    </Page>
  );
}
