import { brand } from './colors';

export const MARK_SIDE = 9;

const CENTRE = (MARK_SIDE - 1) / 2;
const THREAD_BY_RING: Record<number, string> = { 0: brand.amber, 2: brand.cream, 4: brand.amber };

/** Our mark, a cross-stitch rhombus, as rounded squares on a grid of `MARK_SIDE` cells. */
export const stitches = Array.from({ length: MARK_SIDE ** 2 }, (_, cell) => cell).flatMap(
  (cell) => {
    const column = cell % MARK_SIDE;
    const row = Math.floor(cell / MARK_SIDE);
    const fill = THREAD_BY_RING[Math.abs(column - CENTRE) + Math.abs(row - CENTRE)];
    return fill
      ? [{ x: column + 0.05, y: row + 0.05, width: 0.9, height: 0.9, rx: 0.18, fill }]
      : [];
  },
);
