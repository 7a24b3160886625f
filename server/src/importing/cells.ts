import type { z } from 'zod';
import type { ImportReport, TableRow } from './report';

type CellReader<Field> = <Value>(
  field: Field,
  parse: (cell: string) => Value | null | undefined,
  limits?: z.ZodType,
) => Value | undefined;

const UNREADABLE = {
  ru: 'не удалось прочитать, эту ячейку пропустим',
  en: 'could not be read, left unknown',
};

/** Reads a row's optional cells. One that is empty gives undefined; so does a bad one, with a remark. */
export function cellReader<Field extends string>(
  row: TableRow<Field>,
  report: ImportReport,
): CellReader<Field> {
  return (field, parse, limits) => {
    const cell = row.cells[field];
    if (cell === undefined) return undefined;
    const value = parse(cell) ?? undefined;
    if (value !== undefined && limits?.safeParse(value).success !== false) return value;
    report.remark(row, UNREADABLE, field);
    return undefined;
  };
}

const YES = /^(true|yes|y|1|\+|да|д|истина|есть)$/i;
const NO = /^(false|no|n|0|нет|н|ложь)$/i;

/** Null, here and in every reader of a cell, means that the text could not be read. */
export function parseYesNo(cell: string): boolean | null {
  if (YES.test(cell)) return true;
  return NO.test(cell) ? false : null;
}

/** With a decimal point or a decimal comma. Not for money, where `1,234` is ambiguous. */
export function parseDecimal(cell: string): number | null {
  const plain = cell.normalize('NFKC').replace(',', '.').replace('−', '-');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(plain) ? Number(plain) : null;
}

/** A cell keeps its line breaks, which a name or an address should not have. */
export function oneLine(cell: string): string {
  return cell.replaceAll('\n', ' ');
}
