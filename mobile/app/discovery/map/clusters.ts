import type { MapGroup } from '@samobranka/core/contract/venues';
import { toMapPoint } from '@samobranka/core/rules/mercator';

function merged(a: MapGroup, b: MapGroup): MapGroup {
  const count = a.count + b.count;
  return {
    count,
    lat: (a.lat * a.count + b.lat * b.count) / count,
    lng: (a.lng * a.count + b.lng * b.count) / count,
    bounds: {
      south: Math.min(a.bounds.south, b.bounds.south),
      west: Math.min(a.bounds.west, b.bounds.west),
      north: Math.max(a.bounds.north, b.bounds.north),
      east: Math.max(a.bounds.east, b.bounds.east),
    },
    venue: null,
  };
}

function gapBetween(a: MapGroup, b: MapGroup): number {
  const [from, to] = [toMapPoint(a), toMapPoint(b)];
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Joins groups until no two are nearer than `gap` on the flat map, so that no pin hides another. */
export function cluster(groups: readonly MapGroup[], gap: number): MapGroup[] {
  const placed: MapGroup[] = [];
  function place(group: MapGroup): void {
    const neighbour = placed.find((other) => gapBetween(group, other) < gap);
    if (!neighbour) {
      placed.push(group);
      return;
    }
    placed.splice(placed.indexOf(neighbour), 1);
    // The joined pin stands between the two, where it may touch a third.
    place(merged(neighbour, group));
  }
  groups.forEach(place);
  return placed;
}
