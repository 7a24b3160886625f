import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { GoogleMap } from '../src/device/GoogleMap';
import type { MapHandle } from '../src/device/ports/map-view';

const MOSCOW = { south: 55, west: 37, north: 56, east: 39 };

function corners(south: number, west: number, north: number, east: number) {
  return {
    southWest: { latitude: south, longitude: west },
    northEast: { latitude: north, longitude: east },
  };
}

function drawMap() {
  const native = { getMapBoundaries: jest.fn<() => Promise<object>>(), animateToRegion: jest.fn() };
  const [onSettle, onPress, onPin] = [jest.fn(), jest.fn(), jest.fn()];
  const ref = createRef<MapHandle>();
  const pin = {
    key: 'pin',
    position: { lat: 55.5, lng: 38 },
    label: 'Сулико',
    look: <View />,
    onPress: onPin,
  };
  render(
    <GoogleMap
      ref={ref}
      label="Карта"
      initialViewport={MOSCOW}
      markers={[pin]}
      onSettle={onSettle}
      onPress={onPress}
    />,
    {
      createNodeMock: () => native,
    },
  );
  return { map: screen.getByLabelText('Карта'), ref, native, onSettle, onPress, onPin };
}

it('tells what is in sight, but nothing before the map is laid out or after it has failed', async () => {
  const { map, native, onSettle } = drawMap();
  native.getMapBoundaries
    .mockResolvedValueOnce(corners(0, 0, 0, 0))
    .mockRejectedValueOnce(new Error('The view is gone'))
    .mockResolvedValueOnce(corners(55, 37, 56, 39))
    .mockResolvedValueOnce(corners(64, 177, 65, -179));
  fireEvent(map, 'mapReady');
  for (let move = 0; move < 3; move++) fireEvent(map, 'regionChangeComplete');

  const chukotka = { south: 64, west: 177, north: 65, east: 180 };
  await waitFor(() => expect(onSettle.mock.calls).toEqual([[MOSCOW], [chukotka]]));
});

it('moves to a viewport', () => {
  const { ref, native } = drawMap();
  ref.current?.show(MOSCOW);
  expect(native.animateToRegion).toHaveBeenCalledWith({
    latitude: 55.5,
    longitude: 38,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
});

it('tells a tap on a pin from a tap on the ground', () => {
  const { map, onPress, onPin } = drawMap();
  const coordinate = { latitude: 55.5, longitude: 38 };
  fireEvent.press(screen.getByLabelText('Сулико'));
  fireEvent.press(map, { nativeEvent: { action: 'marker-press', coordinate } });
  fireEvent.press(map, { nativeEvent: { action: 'press', coordinate } });
  expect(onPin).toHaveBeenCalledTimes(1);
  expect(onPress.mock.calls).toEqual([[{ lat: 55.5, lng: 38 }]]);
});
