import { stripVTControlCharacters } from 'node:util';
import {
  hasColumn,
  placeColumns,
  type ColumnNames,
  type ColumnPlaces,
  type TableLayout,
} from './columns';
import { rowsOf } from './formats/any-format';
import type { Progress } from './formats/source-row';
import { fileTooLarge, missingColumn, noRows } from './refusals';
import type { ImportReport, TableRow } from './report';
import type { TableFile } from './table-file';

const SPILLS_OVER = {
  ru: 'ячеек больше, чем столбцов: видимо, в тексте есть разделитель без кавычек',
  en: 'more cells than columns: some text holds the delimiter without quotation marks',
};

// Zero-width marks, soft hyphens and halves of surrogate pairs.
const INVISIBLE = /[\u200b\ufeff\u00ad\ud800-\udfff]/gu;

function tidy(value = ''): string {
  return stripVTControlCharacters(value)
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .trim()
    .normalize();
}

function cellsOf<Field extends string>(
  values: string[],
  columns: ColumnPlaces<Field>,
): TableRow<Field>['cells'] {
  const cells: TableRow<Field>['cells'] = {};
  for (const [field, places] of columns) {
    const filled = places.map((place) => tidy(values[place])).find(Boolean);
    if (filled) cells[field] = filled;
  }
  return cells;
}

function isSame(one: string[], other: string[]): boolean {
  return one.length === other.length && one.every((text, place) => text === other[place]);
}

function noteColumns(report: ImportReport, headers: string[], columns: ColumnPlaces<string>): void {
  for (const [field, places] of columns) {
    const used = places.flatMap((place) => headers[place] ?? []);
    report.columns.set(field, new Set([...(report.columns.get(field) ?? []), ...used]));
  }
}

/**
 * Streams the filled rows of a CSV, XLSX, JSON or GeoJSON file. JSON records name their own
 * columns, so a missing column is refused only after the last row: save nothing before then.
 */
export async function* readTable<Field extends string>(
  file: TableFile,
  layout: TableLayout<Field>,
  report: ImportReport,
  chosen: Partial<ColumnNames<Field>> = {},
): AsyncGenerator<TableRow<Field> & Progress> {
  if (file.size > layout.maxBytes) throw fileTooLarge(layout.maxBytes);
  const place = (row: string[]): ColumnPlaces<Field> =>
    placeColumns(row, layout.usualNames, chosen);
  const rows = await rowsOf(file, layout.maxWorkbookBytes, (row) => place(row).size);

  const allHeaders = new Set<string>();
  let current = { headers: [] as string[], columns: place([]) };
  for await (const { headers, values, ...where } of rows) {
    if (!values.some((value) => tidy(value)) || isSame(values, headers)) continue;
    if (!isSame(headers, current.headers)) {
      current = { headers, columns: place(headers) };
      noteColumns(report, headers, current.columns);
      for (const header of headers) allHeaders.add(header);
    }
    const row = { ...where, cells: cellsOf(values, current.columns) };
    if (values.slice(headers.length).some((value) => tidy(value))) report.skip(row, SPILLS_OVER);
    else yield row;
  }

  if (allHeaders.size === 0) throw noRows();
  const chosenNames = Object.values<readonly string[] | undefined>(chosen).flatMap(
    (names) => names ?? [],
  );
  const unknown = chosenNames.find((name) => !hasColumn(allHeaders, name));
  if (unknown) throw missingColumn([unknown]);
  const missing = layout.required.find((field) => !report.columns.has(field));
  if (missing) throw missingColumn(layout.usualNames[missing]);
}
