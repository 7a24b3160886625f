import { useIsFocused } from '@react-navigation/native';
import { venueRoutes, type MapGroup, type Viewport } from '@samobranka/core/contract/venues';
import { centreOf, diagonalMetres, viewportAround } from '@samobranka/core/rules/viewport';
import { keepPreviousData } from '@tanstack/react-query';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { toast } from 'sonner-native';
import { IconButton, Notice, Sheet, Stack } from '../../../src/components';
import type { MapHandle } from '../../../src/device/ports/map-view';
import { useRead } from '../../../src/hooks/requests';
import { useDevice } from '../../../src/hooks/services';
import { useBackButton } from '../../../src/hooks/useBackButton';
import { makeStyles } from '../../../src/theme';
import { toQuery, type Search } from '../discover/filters';
import { SearchProgress } from '../discover/SearchProgress';
import { useLocate } from '../usePosition';
import { useWhereabouts } from '../useWhereabouts';
import { PinCard } from './PinCard';
import { useMarkers } from './useMarkers';
import { VenuesAtPin } from './VenuesAtPin';

const FIRST_VIEW_METRES = 4000;
const NEAR_ME_METRES = 1000;
/** Venues this close share a building, and no zoom would part their pins. */
const ONE_POINT_METRES = 25;
const ROOM_AROUND_CLUSTER = 1.3;

export function VenueMap({ search, chips }: { search: Search; chips: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useDevice();
  const locate = useLocate();
  const map = useRef<MapHandle>(null);
  const firstView = viewportAround(useWhereabouts().origin, FIRST_VIEW_METRES);
  const [inSight, setInSight] = useState<Viewport>();
  const [selection, setSelection] = useState<{ pin: MapGroup; search: Search }>();
  // A new search may not include the selected pin.
  const selectedPin = selection?.search === search ? selection.pin : undefined;
  const selectedVenueId = selectedPin?.venue?.id;
  const isFocused = useIsFocused();

  const viewport = inSight ?? firstView;
  const groups = useRead(
    venueRoutes.map,
    { query: { ...toQuery(search), ...viewport } },
    { enabled: inSight !== undefined, placeholderData: keepPreviousData },
  );
  const isSearching = groups.isFetching && (groups.isPending || groups.isPlaceholderData);

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelection(undefined);
  }

  function selectPin(pin: MapGroup): void {
    clearSelection();
    const diagonal = diagonalMetres(pin.bounds);
    if (diagonal <= ONE_POINT_METRES) setSelection({ pin, search });
    else map.current?.show(viewportAround(centreOf(pin.bounds), diagonal * ROOM_AROUND_CLUSTER));
  }

  async function showGuest(): Promise<void> {
    const position = await locate();
    if (position) map.current?.show(viewportAround(position, NEAR_ME_METRES));
    else toast.error(t('discovery.map.noPosition'));
  }

  useBackButton(clearSelection, isFocused && selectedVenueId !== undefined);

  const markers = useMarkers({
    groups: groups.data?.items,
    viewport,
    selectedId: selectedVenueId,
    onPress: selectPin,
  });

  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        label={t('discovery.map.label')}
        initialViewport={firstView}
        markers={markers}
        onSettle={setInSight}
        onPress={clearSelection}
      />
      {isSearching && <SearchProgress />}
      <Stack gap="s" style={[styles.overlay, styles.top]}>
        {chips}
        {groups.isPaused && <Notice text={t('discovery.map.offline')} />}
        {groups.error && (
          <Notice
            tone="bad"
            text={groups.error.message}
            action={{ label: t('common.retry'), onPress: groups.refetch }}
          />
        )}
        {groups.data?.items.length === 0 && (
          <Notice title={t('discovery.empty.title')} text={t('discovery.map.empty')} />
        )}
      </Stack>
      <Stack style={[styles.overlay, styles.bottom]}>
        <IconButton
          variant="floating"
          icon="navigation"
          label={t('discovery.map.nearMe')}
          onPress={showGuest}
          style={styles.nearMe}
        />
        {selectedVenueId && (
          <PinCard key={selectedVenueId} venueId={selectedVenueId} seating={search.filters.table} />
        )}
      </Stack>
      {selectedPin && !selectedVenueId && (
        <Sheet
          open
          onClose={clearSelection}
          title={t('discovery.map.places', { count: selectedPin.count })}
          subtitle={t('discovery.map.onePoint')}
        >
          <VenuesAtPin pin={selectedPin} search={search} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: space.side,
    pointerEvents: 'box-none',
  },
  top: { top: space.l },
  // Google's terms keep its logo, in the bottom corner, in sight.
  bottom: { bottom: space.xxl },
  nearMe: { alignSelf: 'flex-end' },
}));
