import type { Localized } from '../contract/common';
import { distanceMetres, type Position } from '../rules/distance';
import { foldText } from '../rules/folding';
import { cityRows, type CityRow } from './city-rows';

export interface City {
  /** The English name in lower case, with hyphens for spaces. */
  id: string;
  name: Localized;
  centre: Position;
  timeZone: string;
  /** For the app, which has no time zone data. Russia keeps one offset all year. */
  utcOffsetMinutes: number;
}

function toCity([en, ru, lat, lng, timeZone, hours]: CityRow): City {
  const id = en.toLowerCase().replace(/ /g, '-');
  return { id, name: { ru, en }, centre: { lat, lng }, timeZone, utcOffsetMinutes: hours * 60 };
}

/** Largest first. */
export const cities: readonly City[] = cityRows.map(toCity);
export const defaultCity: City = toCity(cityRows[0]);

const byId = new Map(cities.map((city) => [city.id, city]));
const byName = new Map(
  cities.flatMap((city) => Object.values(city.name).map((name) => [foldText(name), city] as const)),
);

export function cityById(id: string): City | undefined {
  return byId.get(id);
}

/** Reads an id or a name in either language: `saint-petersburg`, «г. Орел». */
export function cityByName(name: string): City | undefined {
  return byName.get(foldText(name).replace(/^(г|город) /, ''));
}

export function nearestCity(position: Position): City {
  let nearest = { city: defaultCity, metres: Infinity };
  for (const city of cities) {
    const metres = distanceMetres(position, city.centre);
    if (metres < nearest.metres) nearest = { city, metres };
  }
  return nearest.city;
}

const CITY_REACH_METRES = 60_000;

/** In the city or its suburbs. */
export function isNearCity(position: Position, city: City): boolean {
  return distanceMetres(position, city.centre) <= CITY_REACH_METRES;
}

export function cityAt(position: Position): City | undefined {
  const city = nearestCity(position);
  return isNearCity(position, city) ? city : undefined;
}

/** Drops the country, postcode and own city with which an imported address often begins. */
export function streetAddress({ address, city }: { address: string; city: string }): string {
  const parts = address.split(/,\s*/);
  const street = parts.findIndex(
    (part) => !/^(росси(я|йская федерация)|\d{6})$/i.test(part) && cityByName(part)?.id !== city,
  );
  return street > 0 ? parts.slice(street).join(', ') : address;
}
