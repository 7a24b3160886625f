import type { City } from '../catalogue/cities';
import { distanceMetres, type Position } from './distance';
import { foldedWords } from './folding';

export interface Place extends Position {
  name: string;
}

const SAME_VENUE_METRES = 30;

/** Wide enough for the small towns of a region, which are listed under its capital. */
export const REGION_KILOMETRES = 300;

/** «#Стейк давай» and «стейкдавай» share a key. A name without letters is its own. */
function nameKey(name: string): string {
  return foldedWords(name).join('') || name;
}

export function isSameVenue(first: Place, second: Place): boolean {
  return (
    distanceMetres(first, second) <= SAME_VENUE_METRES &&
    nameKey(first.name) === nameKey(second.name)
  );
}

/** False for swapped coordinates, or for the wrong city. */
export function isInRegionOf(city: City, position: Position): boolean {
  return distanceMetres(city.centre, position) <= REGION_KILOMETRES * 1000;
}
