import type { City } from '../catalogue/cities';
import { distanceMetres, type Position } from './distance';
import { foldedWords } from './folding';

/** Two venues with one `nameKey` this close together are the same venue. */
export const SAME_VENUE_METRES = 30;

/** Wide enough for the small towns of a region, which are listed under its capital. */
export const REGION_KILOMETRES = 300;

/** «#Стейк давай» and «стейкдавай» share a key. A name without letters is its own. */
export function nameKey(name: string): string {
  return foldedWords(name).join('') || name;
}

/** False for swapped coordinates, or for the wrong city. */
export function isInRegionOf(city: City, position: Position): boolean {
  return distanceMetres(city.centre, position) <= REGION_KILOMETRES * 1000;
}
