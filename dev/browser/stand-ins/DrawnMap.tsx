import { toMapPoint, toPosition } from '@samobranka/core/rules/mercator';
import { IconButton, Stack } from '@samobranka/mobile/components/index';
import type { MapMarker, MapViewProps } from '@samobranka/mobile/device/ports/map-view';
import { useLanguage } from '@samobranka/mobile/hooks/useLanguage';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cameraOn,
  inSight,
  offsetOf,
  pointAt,
  zoomed,
  type Camera,
  type Size,
} from './drawn-map/camera';
import { Ground } from './drawn-map/Ground';
import { useGestures } from './drawn-map/useGestures';

const SETTLE_MS = 120;
const ZOOM_IN = { ru: 'Приблизить', en: 'Zoom in' };
const ZOOM_OUT = { ru: 'Отдалить', en: 'Zoom out' };

const surface: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};

function Pin({ marker, camera }: { marker: MapMarker; camera: Camera }): ReactElement {
  const { label, look, position, onPress } = marker;
  const { x, y } = offsetOf(camera, toMapPoint(position));
  const place: CSSProperties = {
    position: 'absolute',
    left: '50%',
    top: '50%',
    transform: `translate(${x}px, ${y}px) translate(-50%, -50%)`,
  };
  if (!onPress) {
    return (
      <div role="img" aria-label={label} style={{ ...place, pointerEvents: 'none' }}>
        {look}
      </div>
    );
  }
  return (
    <button
      aria-label={label}
      style={{ ...place, padding: 0, border: 0, background: 'none', cursor: 'pointer' }}
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
    >
      {look}
    </button>
  );
}

function SizedMap(props: MapViewProps & { size: Size }): ReactElement {
  const { ref, label, initialViewport, markers, onSettle, onPress, size } = props;
  const language = useLanguage();
  const [camera, setCamera] = useState(() => cameraOn(initialViewport, size));
  const gestures = useGestures(setCamera, (at) => onPress?.(toPosition(pointAt(camera, at))));
  useImperativeHandle(ref, () => ({ show: (viewport) => setCamera(cameraOn(viewport, size)) }));

  const settle = useEffectEvent(onSettle);
  useEffect(() => {
    const timer = setTimeout(() => settle(inSight(camera, size)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  return (
    <>
      <div role="application" aria-label={label} tabIndex={0} style={surface} {...gestures}>
        <Ground camera={camera} size={size} />
        {markers.map((marker) => (
          <Pin key={marker.key} marker={marker} camera={camera} />
        ))}
      </div>
      <Stack gap="s" style={styles.zoom}>
        <IconButton
          variant="floating"
          icon="plus"
          label={ZOOM_IN[language]}
          onPress={() => setCamera(zoomed(camera, 2))}
        />
        <IconButton
          variant="floating"
          icon="minus"
          label={ZOOM_OUT[language]}
          onPress={() => setCamera(zoomed(camera, 0.5))}
        />
      </Stack>
    </>
  );
}

/** Stands in for Google's map: the app's own pins, in their true places, over a drawn ground. */
export function DrawnMap(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen under another has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: 20, top: '20%' },
});
