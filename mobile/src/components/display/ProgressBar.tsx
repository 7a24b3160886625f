import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { makeStyles, useTheme, type ColorRole } from '../../theme';

const percentOf = (share: number): number => Math.min(Math.max(share || 0, 0), 1) * 100;

function Fill({ percent, tone }: { percent: number; tone: ColorRole }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const shown = useDerivedValue(() => withTiming(percent, { duration: 500 }));
  const width = useAnimatedStyle(() => ({ width: `${shown.get()}%` }));
  return <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, width]} />;
}

interface ProgressBarProps {
  label: string;
  /** The share that is done, from 0 to 1. */
  value: number;
  /** The share that is under way, drawn in amber after it. */
  pending?: number;
  tone?: ColorRole;
}

export function ProgressBar(props: ProgressBarProps): ReactElement {
  const { label, value, pending = 0, tone = 'primary' } = props;
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(value))}
      style={styles.track}
    >
      <Fill percent={percentOf(value + pending)} tone="underWay" />
      <Fill percent={percentOf(value)} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
}));
