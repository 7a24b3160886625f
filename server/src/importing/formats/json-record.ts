/** The headers under which the position of a GeoJSON geometry is offered. */
export const GEOMETRY_LAT = 'geometry latitude';
export const GEOMETRY_LNG = 'geometry longitude';

const MAX_DEPTH = 4;
// About half a kilometre: the outline of a building has a middle, a scatter of branches has none.
const MAX_SPREAD_DEGREES = 0.005;

type JsonObject = Record<string, unknown>;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function middleOf(values: unknown[]): string {
  const sorted = values.map((value) => Number(value ?? NaN)).sort((a, b) => a - b);
  const [least = NaN, most = NaN] = [sorted[0], sorted.at(-1)];
  return most - least <= MAX_SPREAD_DEGREES ? String((least + most) / 2) : '';
}

function positionOf(coordinates: unknown[]): JsonObject {
  let points = [coordinates];
  while (Array.isArray(points[0]?.[0])) points = points.flat().filter(Array.isArray);
  return {
    [GEOMETRY_LNG]: middleOf(points.map((point) => point[0])),
    [GEOMETRY_LAT]: middleOf(points.map((point) => point[1])),
  };
}

function textOf(value: unknown, depth = 0): string {
  if (typeof value !== 'object') return String(value);
  if (value === null || depth > MAX_DEPTH) return '';
  const parts = Object.values(value).map((part) => textOf(part, depth + 1));
  return parts.filter(Boolean).join('; ');
}

/** Lifts nested objects, such as a feature's `properties`, into one row. Outer names win. */
export function flatten(record: JsonObject): Map<string, string> {
  const cells = new Map<string, string>();
  let level = [record];
  for (let depth = 0; depth < MAX_DEPTH; depth++) {
    const entries = level.flatMap((object) =>
      Object.entries(
        depth > 0 && object.type && Array.isArray(object.coordinates)
          ? positionOf(object.coordinates)
          : object,
      ),
    );
    for (const [name, value] of entries) {
      if (!isObject(value) && !cells.has(name)) cells.set(name, textOf(value));
    }
    level = entries.map(([, value]) => value).filter(isObject);
  }
  return cells;
}
