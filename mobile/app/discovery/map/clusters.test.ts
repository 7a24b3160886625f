import type { MapGroup } from '@samobranka/core/contract/venues';
import { toMapPoint } from '@samobranka/core/rules/mercator';
import { sum } from '@samobranka/core/rules/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cluster } from './clusters';

const GAP = 0.01 / 360;

function pin(lat: number, lng: number): MapGroup {
  const venue = { id: `${lat},${lng}`, name: 'Кафе', cuisines: [] };
  return { lat, lng, count: 1, bounds: { south: lat, west: lng, north: lat, east: lng }, venue };
}

test('joins pins that would overlap, and leaves a distant one its name', () => {
  const far = pin(55, 38);
  expect(cluster([pin(55, 37), far, pin(55, 37.0078125)], GAP)).toEqual([
    far,
    {
      count: 2,
      lat: 55,
      lng: 37.00390625,
      bounds: { south: 55, west: 37, north: 55, east: 37.0078125 },
      venue: null,
    },
  ]);
});

test('counts every venue once, and no two pins overlap', () => {
  const offset = fc.integer({ min: 0, max: 100 }).map((step) => step / 1000);
  const pins = fc.array(
    fc.tuple(offset, offset).map(([y, x]) => pin(55 + y, 37 + x)),
    { maxLength: 80, size: 'max' },
  );
  const property = fc.property(pins, (groups) => {
    const clusters = cluster(groups, GAP);
    expect(sum(clusters.map(({ count }) => count))).toBe(groups.length);
    const points = clusters.map(toMapPoint);
    const gaps = points.flatMap((a, index) =>
      points.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(GAP);
  });
  fc.assert(property, { seed: 1 });
});
