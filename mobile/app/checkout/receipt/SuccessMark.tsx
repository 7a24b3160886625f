import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../src/components';
import { makeStyles } from '../../../src/theme';

const MARK_SIZE = 56;
/** Lets the screen transition finish first. */
const START_DELAY_MS = 200;

/** With `animated`, the check mark scales in and a ring expands from it. */
export function SuccessMark({ animated }: { animated: boolean }): ReactElement {
  const styles = useStyles();
  const isStatic = useReducedMotion() || !animated;
  const checkScale = useSharedValue(isStatic ? 1 : 0);
  const ringProgress = useSharedValue(isStatic ? 1 : 0);

  useEffect(() => {
    checkScale.set(withDelay(START_DELAY_MS, withSpring(1, { duration: 400, dampingRatio: 0.5 })));
    ringProgress.set(
      withDelay(START_DELAY_MS, withTiming(1, { duration: 700, easing: Easing.out(Easing.quad) })),
    );
  }, [checkScale, ringProgress]);

  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: checkScale.get() }] }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(ringProgress.get(), [0, 1], [0.6, 0]),
    transform: [{ scale: interpolate(ringProgress.get(), [0, 1], [1, 1.8]) }],
  }));

  return (
    <View style={[styles.disc, styles.mark]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.disc, ringStyle]} />
      <Animated.View style={checkStyle}>
        <Icon name="check" size={30} tone="onAccent" />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  disc: { borderRadius: radius.pill, backgroundColor: colors.accentFill },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginBottom: space.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
