import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Heart, PagedList, Row, Text } from '../../../src/components';
import { usePosition } from '../usePosition';
import { VenueTile, VenueTileBones } from '../venue-card/VenueTile';
import { useSavedVenues } from './useSavedVenues';

function NoFavourites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="heart"
      title={t('discovery.favourites.empty')}
      action={{
        label: t('discovery.favourites.find'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      }}
    >
      <Row gap="xs" justify="center" wrap>
        <Text tone="quiet">{t('discovery.favourites.beforeHeart')}</Text>
        <Row accessible role="img" aria-label="♥">
          <Heart size={16} />
        </Row>
        <Text tone="quiet">{t('discovery.favourites.afterHeart')}</Text>
      </Row>
    </EmptyState>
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
      skeleton={<VenueTileBones />}
    />
  );
}
