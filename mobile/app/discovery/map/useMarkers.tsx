import type { MapGroup, Viewport } from '@samobranka/core/contract/venues';
import { toMapBox } from '@samobranka/core/rules/viewport';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { MapMarker } from '../../../src/device/ports/map-view';
import { usePosition } from '../usePosition';
import { cluster } from './clusters';
import { ClusterPin, GuestDot, VenuePin } from './pins';

const POINTS_BETWEEN_PINS = 52;

interface Pins {
  groups: MapGroup[] | undefined;
  viewport: Viewport;
  selectedId: string | undefined;
  onPress: (pin: MapGroup) => void;
}

export function useMarkers({ groups, viewport, selectedId, onPress }: Pins): MapMarker[] {
  const { t } = useTranslation();
  const position = usePosition();
  const { width } = useWindowDimensions();
  const { left, right } = toMapBox(viewport);
  const gap = (POINTS_BETWEEN_PINS * (right - left)) / width;
  const pins = useMemo(() => cluster(groups ?? [], gap), [groups, gap]);

  const markers = pins.map((pin): MapMarker => {
    const { lat, lng, count, venue } = pin;
    const selected = venue !== null && venue.id === selectedId;
    return {
      key: venue ? `${venue.id} ${selected}` : `${count} ${lat} ${lng}`,
      position: { lat, lng },
      label: venue?.name ?? t('discovery.map.places', { count }),
      look: venue ? <VenuePin venue={venue} selected={selected} /> : <ClusterPin count={count} />,
      onPress: () => onPress(pin),
    };
  });
  if (!position) return markers;
  return [{ key: 'guest', position, label: t('discovery.map.me'), look: <GuestDot /> }, ...markers];
}
