import { radians, type Position } from './distance';

/** A place on the flat world map, whose side is 1. `x` runs east and `y` south. */
export interface MapPoint {
  x: number;
  y: number;
}

const LAST_LATITUDE = 85.05;

export function toMapPoint({ lat, lng }: Position): MapPoint {
  const latitude = radians(Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat)));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function toPosition({ x, y }: MapPoint): Position {
  const latitude = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latitude / radians(1), lng: (x - 0.5) * 360 };
}
