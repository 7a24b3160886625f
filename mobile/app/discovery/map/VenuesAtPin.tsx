import { venueRoutes, type MapGroup } from '@samobranka/core/contract/venues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { toQuery, type Search } from '../discover/filters';
import { usePosition } from '../usePosition';
import { VenueTile, VenueTileSkeleton } from '../venue-card/VenueTile';

/** The cards of all the venues that share a pin. */
export function VenuesAtPin({ pin, search }: { pin: MapGroup; search: Search }): ReactElement {
  const { t } = useTranslation();
  const position = usePosition();
  const venues = usePages(venueRoutes.list, {
    query: { ...toQuery(search), ...pin.bounds, sort: 'rating' },
  });
  return (
    <>
      <Loaded inline query={venues} skeleton={<VenueTileSkeleton count={Math.min(pin.count, 4)} />}>
        {(found) =>
          found.map((venue) => (
            <VenueTile
              key={venue.id}
              venue={venue}
              position={position}
              wanted={search.filters.table}
            />
          ))
        }
      </Loaded>
      {venues.data?.length === 0 && <Notice tone="neutral" text={t('discovery.map.emptyPin')} />}
      {venues.hasNextPage && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          loading={venues.isFetchingNextPage}
          onPress={venues.fetchNextPage}
        />
      )}
    </>
  );
}
