import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Heart, PagedList, Row } from '../../../src/components';
import { usePosition } from '../usePosition';
import { VenueTile, VenueTileSkeleton } from '../venue-card/VenueTile';
import { useSavedVenues } from './useSavedVenues';

function NoFavourites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Our font has no heart.
  const [before, after] = t('discovery.favourites.empty').split('♥');
  return (
    <EmptyState
      illustration="heart"
      title={
        <>
          {before}
          <Row accessible role="img" aria-label="♥">
            <Heart size={16} />
          </Row>
          {after}
        </>
      }
      text={t('discovery.favourites.emptyText')}
      action={{
        label: t('discovery.findVenue'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      }}
    />
  );
}

export function SavedVenues(): ReactElement {
  const saved = useSavedVenues();
  const position = usePosition();
  return (
    <PagedList
      query={saved}
      row={(venue) => <VenueTile venue={venue} position={position} />}
      empty={<NoFavourites />}
      skeleton={<VenueTileSkeleton />}
    />
  );
}
