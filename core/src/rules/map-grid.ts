import type { Viewport } from '../contract/venues';
import { toMapBox, type MapBox } from './viewport';

/** Whole squares of the map, of which the world is 2^level wide. The sides are square numbers. */
export interface Grid extends MapBox {
  level: number;
}

const MOST_SQUARES_ACROSS = 14;
const FINEST_LEVEL = 24;

/** The squares that cover a viewport: about a fingertip each, and never more than 15 by 15. */
export function gridOver(viewport: Viewport): Grid {
  const { left, top, right, bottom } = toMapBox(viewport);
  const longerSide = Math.max(right - left, bottom - top);
  const level = Math.min(FINEST_LEVEL, Math.floor(Math.log2(MOST_SQUARES_ACROSS / longerSide)));
  const squareAt = (coordinate: number): number => Math.floor(coordinate * 2 ** level);
  return {
    level,
    left: squareAt(left),
    top: squareAt(top),
    right: squareAt(right) + 1,
    bottom: squareAt(bottom) + 1,
  };
}

export function gridBox({ level, left, top, right, bottom }: Grid): MapBox {
  const side = 2 ** -level;
  return { left: left * side, top: top * side, right: right * side, bottom: bottom * side };
}
