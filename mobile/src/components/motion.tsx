import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

// Reanimated skips each of these to its end when the phone asks for reduced motion.

const RISE = 24;

interface AppearProps extends PropsWithChildren {
  /** `rise` suits a bar or a card; `pop` suits an avatar or a tick. */
  by?: 'rise' | 'pop';
  style?: StyleProp<ViewStyle>;
}

/** Brings its children in when they are first drawn. */
export function Appear({ by = 'rise', style, children }: AppearProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 350, dampingRatio: by === 'pop' ? 0.55 : 1 }));
  }, [by, progress]);

  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      by === 'pop' ? { scale: progress.get() } : { translateY: (1 - progress.get()) * RISE },
    ],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

/** Beats once each time `on` changes. */
export function Pulse({ on, children }: PropsWithChildren<{ on: unknown }>): ReactElement {
  const scale = useSharedValue(1);
  const last = useRef(on);
  useEffect(() => {
    if (last.current === on) return;
    last.current = on;
    scale.set(withSequence(withTiming(1.25, { duration: 110 }), withSpring(1)));
  }, [on, scale]);

  const motion = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={motion}>{children}</Animated.View>;
}
