import type { Viewport } from '../contract/venues';
import { distanceMetres, radians, type Position } from './distance';
import { toMapPoint, toPosition } from './mercator';

/** A viewport on the flat map. */
export interface MapBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const EQUATOR_METRES = 40_075_000;

export function toMapBox({ south, west, north, east }: Viewport): MapBox {
  const { x: left, y: top } = toMapPoint({ lat: north, lng: west });
  const { x: right, y: bottom } = toMapPoint({ lat: south, lng: east });
  return { left, top, right, bottom };
}

/** Cut at the edges of the world. */
export function toViewport({ left, top, right, bottom }: MapBox): Viewport {
  const { lat: north, lng: west } = toPosition({ x: Math.max(0, left), y: Math.max(0, top) });
  const { lat: south, lng: east } = toPosition({ x: Math.min(1, right), y: Math.min(1, bottom) });
  return { south, west, north, east };
}

/** A square with sides of so many metres. */
export function viewportAround(centre: Position, metres: number): Viewport {
  const { x, y } = toMapPoint(centre);
  const half = metres / 2 / (EQUATOR_METRES * Math.cos(radians(centre.lat)));
  return toViewport({ left: x - half, top: y - half, right: x + half, bottom: y + half });
}

export function centreOf(viewport: Viewport): Position {
  const { left, top, right, bottom } = toMapBox(viewport);
  return toPosition({ x: (left + right) / 2, y: (top + bottom) / 2 });
}

export function diagonalMetres({ south, west, north, east }: Viewport): number {
  return distanceMetres({ lat: south, lng: west }, { lat: north, lng: east });
}
