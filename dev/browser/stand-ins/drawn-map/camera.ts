import type { Viewport } from '@samobranka/core/contract/venues';
import type { MapPoint } from '@samobranka/core/rules/mercator';
import { toMapBox, toViewport } from '@samobranka/core/rules/viewport';

export interface Size {
  width: number;
  height: number;
}

/** Pixels from the middle of the map. */
export interface Offset {
  x: number;
  y: number;
}

/** The point in the middle, and the width of the whole world in pixels. */
export interface Camera extends MapPoint {
  scale: number;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));
const allowed = (scale: number): number => clamp(scale, 2 ** 10, 2 ** 28);

export function cameraOn(viewport: Viewport, { width, height }: Size): Camera {
  const { left, top, right, bottom } = toMapBox(viewport);
  const scale = allowed(Math.min(width / (right - left), height / (bottom - top)));
  return { x: (left + right) / 2, y: (top + bottom) / 2, scale };
}

export function pointAt({ x, y, scale }: Camera, offset: Offset): MapPoint {
  return { x: x + offset.x / scale, y: y + offset.y / scale };
}

export function offsetOf({ x, y, scale }: Camera, point: MapPoint): Offset {
  return { x: (point.x - x) * scale, y: (point.y - y) * scale };
}

export function inSight(camera: Camera, { width, height }: Size): Viewport {
  const { x: left, y: top } = pointAt(camera, { x: -width / 2, y: -height / 2 });
  const { x: right, y: bottom } = pointAt(camera, { x: width / 2, y: height / 2 });
  return toViewport({ left, top, right, bottom });
}

export function dragged(camera: Camera, by: Offset): Camera {
  const { x, y } = pointAt(camera, { x: -by.x, y: -by.y });
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1), scale: camera.scale };
}

/** The ground under `around` stays where it is. */
export function zoomed(camera: Camera, factor: number, around: Offset = { x: 0, y: 0 }): Camera {
  return dragged({ ...pointAt(camera, around), scale: allowed(camera.scale * factor) }, around);
}
