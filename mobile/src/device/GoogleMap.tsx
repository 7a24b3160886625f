import type { Viewport } from '@samobranka/core/contract/venues';
import { SECOND } from '@samobranka/core/rules/time';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useTheme } from '../theme';
import type { MapMarker, MapViewProps } from './ports/map-view';

const CENTRED = { x: 0.5, y: 0.5 };

function toRegion({ south, west, north, east }: Viewport): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function Pin({ marker: { position, label, look, onPress } }: { marker: MapMarker }): ReactElement {
  // Google redraws a tracked marker on every frame, so it is tracked only while its picture loads.
  const [tracked, setTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracked(false), SECOND);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTRED}
      zIndex={onPress ? 1 : 0}
      tracksViewChanges={tracked}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {look}
    </Marker>
  );
}

export function GoogleMap({
  ref,
  label,
  initialViewport,
  markers,
  onSettle,
  onPress,
}: MapViewProps): ReactElement {
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    show: (viewport) => map.current?.animateToRegion(toRegion(viewport)),
  }));

  async function settle(): Promise<void> {
    // It rejects when the map has gone meanwhile, and is a mere point until the map is laid out.
    const corners = await map.current?.getMapBoundaries().catch(() => undefined);
    if (!corners || corners.southWest.latitude >= corners.northEast.latitude) return;
    const { latitude: south, longitude: west } = corners.southWest;
    const { latitude: north, longitude: east } = corners.northEast;
    // Past Chukotka, longitudes start again from −180.
    onSettle({ south, west, north, east: east > west ? east : 180 });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialViewport)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={settle}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {markers.map((marker) => (
        <Pin key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
