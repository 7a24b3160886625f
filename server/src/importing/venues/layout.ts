import type { TableLayout } from '../columns';
import { GEOMETRY_LAT, GEOMETRY_LNG } from '../formats/json-record';
import { MEGABYTE } from '../table-file';

const usualNames = {
  name: [
    'name',
    'name:ru',
    'title',
    'venue',
    'название',
    'наименование',
    'заведение',
    'название заведения',
  ],
  address: ['address', 'addr:full', 'addr', 'адрес'],
  street: ['addr:street', 'street', 'улица'],
  house: ['addr:housenumber', 'house', 'house number', 'дом'],
  lat: [
    GEOMETRY_LAT,
    'lat',
    'latitude',
    'latitude_wgs84',
    'coordinates y',
    'широта',
    'широта в wgs-84',
  ],
  lng: [
    GEOMETRY_LNG,
    'lng',
    'lon',
    'long',
    'longitude',
    'longitude_wgs84',
    'coordinates x',
    'долгота',
    'долгота в wgs-84',
  ],
  city: ['city', 'addr:city', 'город'],
  cuisines: ['cuisines', 'cuisine', 'кухня', 'кухни'],
  hours: [
    'hours',
    'opening_hours',
    'working hours',
    'часы',
    'часы работы',
    'время работы',
    'режим работы',
    'график работы',
  ],
  phone: [
    'phone',
    'contact:phone',
    'public phone',
    'telephone',
    'tel',
    'телефон',
    'тел',
    'контактный телефон',
  ],
  accepts_preorder: ['accepts_preorder', 'предзаказ'],
  prep_minutes: ['prep_minutes', 'время приготовления'],
  loyalty_partner: ['loyalty_partner', 'партнёр'],
  bonus_rate_pct: ['bonus_rate_pct', 'бонус'],
  max_points_pct: ['max_points_pct', 'оплата баллами'],
};

export type VenueField = keyof typeof usualNames;

export const venueLayout: TableLayout<VenueField> = {
  usualNames,
  required: ['name', 'lat', 'lng'],
  maxBytes: 500 * MEGABYTE,
  // Unlike text, a workbook is read whole, at about six times this in memory.
  maxWorkbookBytes: 60 * MEGABYTE,
};
