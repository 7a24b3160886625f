import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../../refusal';
import { notATable } from '../refusals';
import {
  findHeader,
  MAX_TITLE_ROWS,
  type HeaderScore,
  type Progress,
  type SourceRow,
} from './source-row';
import { checkWorkbookSize } from './workbook-size';

const EXCEL_DIGITS = 15;

async function readSheets(archive: Buffer, maxBytes: number): ReturnType<typeof readWorkbook> {
  try {
    checkWorkbookSize(archive, maxBytes);
    return await readWorkbook(archive);
  } catch (error) {
    throw error instanceof Refusal ? error : notATable();
  }
}

/** Numbers come out as Excel shows them: 434.99999999999994, left by a formula, is 435. */
function textsOf(cells: unknown[]): string[] {
  return cells.map((cell) => {
    if (cell instanceof Date) return cell.toJSON() ?? '';
    return String(typeof cell === 'number' ? Number(cell.toPrecision(EXCEL_DIGITS)) : (cell ?? ''));
  });
}

/** The rows of every sheet that has a header. */
export async function* workbookRows(
  archive: Buffer,
  maxBytes: number,
  scoreOf: HeaderScore,
): AsyncGenerator<SourceRow & Progress> {
  const sheets = (await readSheets(archive, maxBytes)).map((sheet) => ({
    ...sheet,
    ...findHeader(sheet.data.slice(0, MAX_TITLE_ROWS + 1).map(textsOf), scoreOf),
  }));
  // One known word is a cover or a page of notes. With no table at all, the columns get the blame.
  const tables = sheets.filter(({ score }) => score > 1);
  for (const { sheet, data, at } of tables.length > 0 ? tables : sheets) {
    const headers = textsOf(data[at] ?? []);
    for (const [index, cells] of data.entries()) {
      if (index <= at) continue;
      yield {
        number: index + 1,
        ...(tables.length > 1 && { sheet }),
        headers,
        values: textsOf(cells),
        progress: (index + 1) / data.length,
      };
    }
  }
}
