import type { Viewport } from '../contract/venues';
import { toMapBox, type MapBox } from './viewport';

/** A box of whole squares, of which the world is 2^level wide. */
export interface Grid extends MapBox {
  level: number;
}

const MOST_SQUARES_ACROSS = 11;
const FINEST_LEVEL = 24;

/** The squares that cover a viewport: each has room for a pin, and there are at most 12 by 12. */
export function gridOver(viewport: Viewport): Grid {
  const { left, top, right, bottom } = toMapBox(viewport);
  const longerSide = Math.max(right - left, bottom - top);
  const level = Math.min(FINEST_LEVEL, Math.floor(Math.log2(MOST_SQUARES_ACROSS / longerSide)));
  const side = 2 ** -level;
  const lineBefore = (coordinate: number): number => Math.floor(coordinate / side) * side;
  return {
    level,
    left: lineBefore(left),
    top: lineBefore(top),
    right: lineBefore(right) + side,
    bottom: lineBefore(bottom) + side,
  };
}
