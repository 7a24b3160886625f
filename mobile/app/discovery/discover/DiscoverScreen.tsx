import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PillSwitch } from '../../../src/components';
import { useDevice } from '../../../src/hooks/services';
import { usePrefetchFavourites } from '../favourites/usePrefetchFavourites';
import { MapBoundary } from '../map/MapBoundary';
import { VenueMap } from '../map/VenueMap';
import { useCity } from '../useCity';
import { useLocate } from '../usePosition';
import { CityBar } from './CityBar';
import { FilterChips } from './FilterChips';
import type { Filters, Sort } from './filters';
import { SearchField } from './SearchField';
import { SortChip } from './SortChip';
import { VenueList } from './VenueList';

const VIEWS = ['list', 'map'] as const;

function useFirstAskForLocation(): void {
  const { locator } = useDevice();
  const locate = useLocate();
  useEffect(() => {
    void locator.access().then((access) => (access === 'unasked' ? locate() : null));
  }, [locator, locate]);
}

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const { city } = useCity();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [sort, setSort] = useState<Sort>('distance');
  useFirstAskForLocation();
  usePrefetchFavourites();

  const search = useMemo(() => ({ city: city.id, text, filters }), [city.id, text, filters]);
  const chips = (
    <FilterChips city={city} value={filters} onChange={setFilters}>
      {view === 'list' && <SortChip value={sort} onChange={setSort} />}
    </FilterChips>
  );

  return (
    <Page
      header={
        <>
          <CityBar city={city} />
          <SearchField onSearch={setText} />
          <PillSwitch
            label={t('discovery.view.label')}
            options={VIEWS.map((value) => ({ value, label: t(`discovery.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      {view === 'list' ? (
        <VenueList
          search={search}
          sort={sort}
          chips={chips}
          onClearFilters={() => setFilters({})}
        />
      ) : (
        <MapBoundary onLeave={() => setView('list')}>
          <VenueMap key={city.id} search={search} chips={chips} />
        </MapBoundary>
      )}
    </Page>
  );
}
