import { useScrollToTop } from '@react-navigation/native';
import type { VenueCard } from '@samobranka/core/contract/venues';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { PagedList } from '../../../src/components';
import { PromotionsStrip } from '../../posts/promotions/PromotionsStrip';
import { usePosition } from '../usePosition';
import { VenueTile, VenueTileSkeleton } from '../venue-card/VenueTile';
import type { Search, Sort } from './filters';
import { LocationBanner } from './LocationBanner';
import { NoVenues } from './NoVenues';
import { SearchProgress } from './SearchProgress';
import { useVenueList } from './useVenueList';

interface VenueListProps {
  search: Search;
  sort: Sort;
  chips: ReactNode;
  onClearFilters: () => void;
}

export function VenueList({ search, sort, chips, onClearFilters }: VenueListProps): ReactElement {
  const venues = useVenueList(search, sort);
  const position = usePosition();
  const list = useRef<FlashListRef<VenueCard>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.city, search.text]);

  // On a small phone the banners would push the empty and failed states off the screen.
  const hasRows = venues.isLoading || Boolean(venues.data?.length);
  const showBanners = hasRows && !search.text;

  return (
    <>
      <PagedList
        ref={list}
        query={venues}
        header={
          <>
            {chips}
            {showBanners && <LocationBanner />}
            {showBanners && <PromotionsStrip city={search.city} />}
          </>
        }
        row={(venue) => (
          <VenueTile venue={venue} position={position} wanted={search.filters.table} />
        )}
        empty={<NoVenues search={search} onClearFilters={onClearFilters} />}
        skeleton={<VenueTileSkeleton />}
      />
      {venues.isPlaceholderData && <SearchProgress />}
    </>
  );
}
