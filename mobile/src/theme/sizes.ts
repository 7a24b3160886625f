import { moderateScale } from 'react-native-size-matters';

// The design is drawn 390 wide, where size-matters, which counts from 350, would already enlarge it.
const FACTOR = 0.3;
const AT_DESIGN_WIDTH = 1 + (390 / 350 - 1) * FACTOR;
const LARGEST = 1.1;

/** A size from the design, a little smaller on a narrow phone and a little larger on a wide one. */
export function scaled(size: number): number {
  return Math.round(Math.min(moderateScale(size, FACTOR) / AT_DESIGN_WIDTH, size * LARGEST));
}

export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  s: 8,
  m: scaled(12),
  card: scaled(14),
  l: scaled(16),
  side: scaled(20),
  xl: scaled(24),
  xxl: scaled(32),
};

export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };

/** Never scaled: a thumb is the same size on any phone. */
export const size = { touch: 44, button: 50, input: 58 };
