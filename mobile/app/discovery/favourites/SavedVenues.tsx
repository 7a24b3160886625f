import { useNavigation } from '@react-navigation/native';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Heart, PagedList, Row, Text } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { usePosition } from '../usePosition';
import { VenueTile, VenueTileBones } from '../venue-card/VenueTile';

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
  const saved = usePages(favouriteRoutes.list, {}, { keepOffline: true });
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
