import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles } from '../../theme';
import { ListRow } from '../layout/ListRow';
import { Tap } from './Tap';

const THUMB = 24;
const TRAVEL = 20;
const INSET = 3;

interface SwitchProps {
  label: string;
  hint?: string;
  /** Draws the switch alone, for a row that already shows what it is about. */
  bare?: boolean;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that is on or off. Its whole row can be pressed. */
export function Switch({
  label,
  hint,
  bare,
  value,
  disabled,
  onChange,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
  return (
    <Tap
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      haptic
      onPress={() => onChange(!value)}
      style={styles.touch}
    >
      {bare ? track : <ListRow title={label} subtitle={hint} trailing={track} />}
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  touch: { minHeight: size.touch, justifyContent: 'center' },
  track: {
    width: THUMB + TRAVEL + 2 * INSET,
    padding: INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  on: { backgroundColor: colors.primary },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill, backgroundColor: colors.card },
}));
