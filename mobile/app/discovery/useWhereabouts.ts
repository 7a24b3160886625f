import { isNearCity, type City } from '@samobranka/core/catalogue/cities';
import type { Position } from '@samobranka/core/rules/distance';
import { useCity } from './useCity';
import { usePosition } from './usePosition';

/** Where distances in a city are measured from: the guest if they are there, else its centre. */
export function originIn(city: City, position: Position | null | undefined): Position {
  return position && isNearCity(position, city) ? position : city.centre;
}

export function useWhereabouts(): { city: City; origin: Position } {
  const { city } = useCity();
  return { city, origin: originIn(city, usePosition()) };
}
