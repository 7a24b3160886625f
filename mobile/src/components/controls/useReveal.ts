import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Measure<Value> = (option: Value) => (event: LayoutChangeEvent) => void;

/** Keeps the selected option of a sideways strip in the middle. Gives each option's `onLayout`. */
export function useReveal<Value>(
  strip: RefObject<ScrollView | null>,
  selected: Value,
): Measure<Value> {
  const { width } = useWindowDimensions();
  const animated = !useReducedMotion();
  const offsets = useRef(new Map<Value, number>());

  useEffect(() => {
    const x = offsets.current.get(selected);
    if (x !== undefined) strip.current?.scrollTo({ x, animated });
  }, [strip, selected, animated]);

  return (option) =>
    ({ nativeEvent: { layout } }) => {
      const x = Math.max(layout.x + (layout.width - width) / 2, 0);
      const isFirstLayout = !offsets.current.has(option);
      offsets.current.set(option, x);
      if (isFirstLayout && option === selected) strip.current?.scrollTo({ x, animated: false });
    };
}
