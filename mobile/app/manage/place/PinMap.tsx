import type { Viewport } from '@samobranka/core/contract/venues';
import type { Position } from '@samobranka/core/rules/distance';
import { viewportAround } from '@samobranka/core/rules/viewport';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { toast } from 'sonner-native';
import { Icon, IconButton } from '../../../src/components';
import type { MapHandle } from '../../../src/device/ports/map-view';
import { useDevice } from '../../../src/hooks/services';
import { makeStyles } from '../../../src/theme';

const CITY_METRES = 6000;
const BLOCK_METRES = 400;
const PIN_SIZE = 40;

interface PinMapProps {
  /** Where the map opens while there is no pin. */
  around: Position;
  pin: Position | null;
  onChange: (pin: Position) => void;
}

/** A tap puts the pin down. From afar it also zooms in, so that the next tap can be exact. */
export function PinMap({ around, pin, onChange }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView, locator } = useDevice();
  const map = useRef<MapHandle>(null);
  const [initialViewport] = useState(() =>
    viewportAround(pin ?? around, pin ? BLOCK_METRES : CITY_METRES),
  );
  const [inSight, setInSight] = useState<Viewport>(initialViewport);

  function movePin(position: Position): void {
    // The map is not in a scroll view, so nothing else dismisses the keyboard that covers it.
    Keyboard.dismiss();
    onChange(position);
    const block = viewportAround(position, BLOCK_METRES);
    if (inSight.east - inSight.west > 3 * (block.east - block.west)) map.current?.show(block);
  }

  const locate = useMutation({
    mutationFn: async () => ((await locator.ask()) === 'granted' ? locator.position() : null),
    onSettled(position) {
      if (!position) return void toast.error(t('manage.place.notLocated'));
      onChange(position);
      map.current?.show(viewportAround(position, BLOCK_METRES));
    },
  });

  const look = (
    <View style={styles.pin}>
      <Icon name="map-pin" size={18} tone="onAccent" />
    </View>
  );
  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        label={t('manage.place.map')}
        initialViewport={initialViewport}
        markers={
          pin
            ? [
                {
                  key: 'pin',
                  position: pin,
                  label: t('manage.place.pin'),
                  look,
                  onPress: () => movePin(pin),
                },
              ]
            : []
        }
        onSettle={setInSight}
        onPress={movePin}
      />
      <IconButton
        variant="floating"
        icon="navigation"
        label={t('manage.place.here')}
        disabled={locate.isPending}
        onPress={() => locate.mutate()}
        style={styles.locate}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.onAccent,
    backgroundColor: colors.accentFill,
  },
  locate: { position: 'absolute', right: space.m, bottom: space.m },
}));
