import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../../refusal';
import { notATable, workbookTooLarge } from '../refusals';
import {
  findHeader,
  MAX_TITLE_ROWS,
  type HeaderScore,
  type Progress,
  type SourceRow,
} from './source-row';

const UNPACK_STEP = 16 * 1024;
const EXCEL_DIGITS = 15;

/** Counts real bytes: a small archive can unpack to gigabytes, whatever sizes it declares. */
function checkUnpackedSize(archive: Buffer, maxBytes: number): void {
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += UNPACK_STEP) {
    unzip.push(archive.subarray(start, start + UNPACK_STEP));
    if (unpacked > maxBytes) throw workbookTooLarge(maxBytes);
  }
}

async function readSheets(archive: Buffer, maxBytes: number): ReturnType<typeof readWorkbook> {
  try {
    checkUnpackedSize(archive, maxBytes);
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
