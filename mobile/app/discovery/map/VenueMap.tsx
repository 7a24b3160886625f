import { venueRoutes, type MapGroup, type Viewport } from '@samobranka/core/contract/venues';
import { centreOf, diagonalMetres, viewportAround } from '@samobranka/core/rules/viewport';
import { keepPreviousData } from '@tanstack/react-query';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { toast } from 'sonner-native';
import { Appear, IconButton, Notice, Sheet, Stack } from '../../../src/components';
import type { MapHandle } from '../../../src/device/ports/map-view';
import { useRead } from '../../../src/hooks/requests';
import { useDevice } from '../../../src/hooks/services';
import { makeStyles } from '../../../src/theme';
import { toQuery, type Search } from '../discover/filters';
import { useLocate } from '../usePosition';
import { useWhereabouts } from '../useWhereabouts';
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
  const [tapped, setTapped] = useState<MapGroup>();

  const viewport = inSight ?? firstView;
  const groups = useRead(
    venueRoutes.map,
    { query: { ...toQuery(search), ...viewport } },
    { enabled: inSight !== undefined, placeholderData: keepPreviousData },
  );

  function open(pin?: MapGroup): void {
    Keyboard.dismiss();
    const metres = pin ? diagonalMetres(pin.bounds) : 0;
    const canBeParted = pin && metres > ONE_POINT_METRES;
    setTapped(canBeParted ? undefined : pin);
    if (canBeParted)
      map.current?.show(viewportAround(centreOf(pin.bounds), metres * ROOM_AROUND_CLUSTER));
  }

  async function showGuest(): Promise<void> {
    const position = await locate();
    if (position) map.current?.show(viewportAround(position, NEAR_ME_METRES));
    else toast.error(t('discovery.map.noPosition'));
  }

  const markers = useMarkers({
    groups: groups.data?.items,
    viewport,
    selectedId: tapped?.venue?.id,
    onPress: open,
  });

  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        label={t('discovery.map.label')}
        initialViewport={firstView}
        markers={markers}
        onSettle={setInSight}
        onPress={() => open()}
      />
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
        {tapped?.venue && (
          <Appear key={tapped.venue.id} style={styles.card}>
            <VenuesAtPin pin={tapped} search={search} />
          </Appear>
        )}
      </Stack>
      {tapped && !tapped.venue && (
        <Sheet
          open
          onClose={() => open()}
          title={t('discovery.map.places', { count: tapped.count })}
          subtitle={t('discovery.map.onePoint')}
        >
          <VenuesAtPin pin={tapped} search={search} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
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
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
}));
