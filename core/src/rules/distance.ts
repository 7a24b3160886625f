export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const WALKING_METRES_A_MINUTE = 75;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** As the crow flies. */
export function distanceMetres(from: Position, to: Position): number {
  const northward = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const eastward = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const haversine = northward + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastward;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function walkingMinutes(metres: number): number {
  return Math.max(1, Math.round(metres / WALKING_METRES_A_MINUTE));
}
