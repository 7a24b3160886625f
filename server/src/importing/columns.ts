import { tooManyColumns } from './refusals';

export type ColumnNames<Field extends string> = Record<Field, readonly string[]>;

/** What an import expects of its files. */
export interface TableLayout<Field extends string> {
  /** The usual headers of each field, best first. Case, spaces and punctuation do not count. */
  usualNames: ColumnNames<Field>;
  /** A file without a column for one of these is refused. */
  required: readonly Field[];
  /** The largest file, and the most that a workbook may unpack to. */
  maxBytes: number;
  maxWorkbookBytes: number;
}

/** For each field that the header has, its columns, best first. */
export type ColumnPlaces<Field extends string> = Map<Field, number[]>;

const MAX_COLUMNS = 2000;
const MAX_HEADER_LENGTH = 80;
// Only units that leave a value as it is: `Цена, коп.` is not a price in roubles.
const UNIT = /[\s,(]+(в\s)?(руб\p{L}*|р|rub|мин\p{L}*|min|г|гр|g|deg|град\p{L}*)[\s.)]*$/iu;

function fold(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Drops the unit from `Цена, руб.` and the number that a join gives to `name_2`. */
function stem(header: string): string {
  return fold(header.slice(0, MAX_HEADER_LENGTH).replace(UNIT, '').replace(/_\d$/, ''));
}

function placesOf(names: readonly string[], headers: string[]): number[] {
  return names
    .map(fold)
    .flatMap((name) => headers.flatMap((header, place) => (name && header === name ? place : [])));
}

export function hasColumn(headers: Iterable<string>, name: string): boolean {
  return placesOf([name], [...headers].map(fold)).length > 0;
}

/** A column that the operator chose for a field replaces that field's usual ones. */
export function placeColumns<Field extends string>(
  headers: string[],
  usualNames: ColumnNames<Field>,
  chosen: Partial<ColumnNames<Field>>,
): ColumnPlaces<Field> {
  if (headers.length > MAX_COLUMNS) throw tooManyColumns(MAX_COLUMNS);
  const [folded, stems] = [headers.map(fold), headers.map(stem)];
  const columns: ColumnPlaces<Field> = new Map();
  for (const field of Object.keys(usualNames) as Field[]) {
    const places = chosen[field]
      ? placesOf(chosen[field], folded)
      : [...placesOf(usualNames[field], folded), ...placesOf(usualNames[field], stems)];
    if (places.length > 0) columns.set(field, [...new Set(places)]);
  }
  return columns;
}
