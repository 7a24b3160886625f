import { cityByName, type City } from '@samobranka/core/catalogue/cities';
import { cuisineByName } from '@samobranka/core/catalogue/cuisines';
import type { Localized } from '@samobranka/core/contract/common';
import { venueFields, venueLimits } from '@samobranka/core/contract/management';
import { readPhone } from '@samobranka/core/rules/phone';
import { type Place, isInRegionOf, REGION_KILOMETRES } from '@samobranka/core/rules/places';
import type { NewVenue } from '../../modules/venues/save-venues';
import { cellReader, oneLine, parseDecimal, parseYesNo } from '../cells';
import type { ImportReport, TableRow } from '../report';
import type { VenueField } from './layout';
import { parseHours } from './parse-hours';

/** What a row says of a venue. A fact that is absent or unreadable is undefined. */
export interface ListedVenue {
  place: Place;
  facts: Partial<NewVenue>;
}

const reasons = {
  noName: { ru: 'нет названия, или оно слишком длинное', en: 'missing or too long' },
  noPosition: { ru: 'нужны градусы десятичным числом', en: 'missing, or not in decimal degrees' },
  farAway: {
    ru: `дальше ${REGION_KILOMETRES} км от своего города: проверьте город, широту и долготу`,
    en: `over ${REGION_KILOMETRES} km from its city: check the city, and that lat and lng are not swapped`,
  },
  unknownCuisine: {
    ru: 'незнакомые кухни пропущены',
    en: 'cuisines that we do not list were left out',
  },
} satisfies Record<string, Localized>;

const { shape } = venueFields;

function parsePhone(cell: string): string | null {
  const phones = cell.split(/[;,\n]|доб/i).map(readPhone);
  return phones.find(Boolean) ?? null;
}

function parseMinutes(cell: string): number | null {
  return parseDecimal(cell.replace(/ ?(мин|min)\p{L}*\.?$/iu, ''));
}

/** A spreadsheet keeps 5% as 0.05, so a bare number under 1 could mean either. */
function parsePercent(cell: string): number | null {
  const percent = parseDecimal(cell.replace(/ ?%$/, ''));
  return percent && percent < 1 && !cell.endsWith('%') ? null : percent;
}

function readCuisines(row: TableRow<VenueField>, report: ImportReport): string[] | undefined {
  const names = row.cells.cuisines?.split(/[;,/|\n]/).filter((name) => name.trim()) ?? [];
  const known = names.flatMap((name) => cuisineByName(name) ?? []);
  if (known.length < names.length) report.remark(row, reasons.unknownCuisine, 'cuisines');
  return known.length > 0 ? [...new Set(known)].slice(0, venueLimits.cuisines) : undefined;
}

function readPlace(row: TableRow<VenueField>, report: ImportReport): Place | null {
  const name = shape.name.safeParse(oneLine(row.cells.name ?? '')).data;
  const lat = shape.lat.safeParse(parseDecimal(row.cells.lat ?? '')).data;
  const lng = shape.lng.safeParse(parseDecimal(row.cells.lng ?? '')).data;
  if (name === undefined) return report.skip(row, reasons.noName, 'name');
  if (lat === undefined) return report.skip(row, reasons.noPosition, 'lat');
  if (lng === undefined) return report.skip(row, reasons.noPosition, 'lng');
  return { name, lat, lng };
}

/** Null, with the reason in the report, for a row that cannot be placed. */
export function readVenueRow(
  row: TableRow<VenueField>,
  report: ImportReport,
  defaultCity?: City,
): ListedVenue | null {
  const { street, house } = row.cells;
  const cells = { address: street && house ? `${street}, ${house}` : street, ...row.cells };
  const read = cellReader<VenueField>({ ...row, cells }, report);

  const place = readPlace(row, report);
  if (!place) return null;
  const city = read('city', cityByName) ?? defaultCity;
  if (city && !isInRegionOf(city, place)) return report.skip(row, reasons.farAway, 'name');
  const facts = {
    city: city?.id,
    timeZone: city?.timeZone,
    address: read('address', oneLine, shape.address),
    cuisines: readCuisines(row, report),
    hours: read('hours', parseHours),
    phone: read('phone', parsePhone),
    acceptsPreorder: read('accepts_preorder', parseYesNo),
    prepMinutes: read('prep_minutes', parseMinutes, shape.prepMinutes),
    loyaltyPartner: read('loyalty_partner', parseYesNo),
    bonusRatePct: read('bonus_rate_pct', parsePercent, shape.bonusRatePct),
    maxPointsPct: read('max_points_pct', parsePercent, shape.maxPointsPct),
  };
  return { place, facts };
}
