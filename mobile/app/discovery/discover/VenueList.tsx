import type { VenueCard } from '@samobranka/core/contract/venues';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../../src/components';
import { PromotionsStrip } from '../../posts/promotions/PromotionsStrip';
import { usePosition } from '../usePosition';
import { VenueTile, VenueTileBones } from '../venue-card/VenueTile';
import { anyChosen, type Search, type Sort } from './filters';
import { LocationBanner } from './LocationBanner';
import { useVenueList } from './useVenueList';

interface NoVenuesProps {
  search: Search;
  onClearFilters: () => void;
}

function NoVenues({ search, onClearFilters }: NoVenuesProps): ReactElement {
  const { t } = useTranslation();
  const nextStep = anyChosen(search.filters)
    ? {
        text: t('discovery.empty.filtered'),
        action: { label: t('discovery.filters.reset'), onPress: onClearFilters },
      }
    : { text: t(search.text ? 'discovery.empty.searched' : 'discovery.empty.city') };
  return <EmptyState illustration="magnifier" title={t('discovery.empty.title')} {...nextStep} />;
}

interface VenueListProps extends NoVenuesProps {
  sort: Sort;
  chips: ReactNode;
}

export function VenueList({ search, sort, chips, onClearFilters }: VenueListProps): ReactElement {
  const venues = useVenueList(search, sort);
  const position = usePosition();
  const list = useRef<FlashListRef<VenueCard>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.city, search.text]);

  return (
    <PagedList
      ref={list}
      query={venues}
      header={
        <>
          {chips}
          {!search.text && <LocationBanner />}
          {!search.text && <PromotionsStrip city={search.city} />}
        </>
      }
      row={(venue) => <VenueTile venue={venue} position={position} wanted={search.filters.table} />}
      empty={<NoVenues search={search} onClearFilters={onClearFilters} />}
      skeleton={<VenueTileBones />}
    />
  );
}
