import { Unzip, UnzipInflate } from 'fflate';
import { strayCell, workbookTooLarge } from '../refusals';

const UNPACK_STEP = 16 * 1024;
const BYTES_A_CELL = 8;
const LAST_ROW = 2 ** 20;
const SHEET = /[<:]sheet\s/g;
const ADDRESS = /\br\s*=\s*["'](?<address>[^"']*)["'](?<empty>(?: \w+="\w*"){0,9} ?\/>)?/g;

interface Extent {
  sheets: number;
  rows: number;
  columns: number;
}

function columnOf(letters: string): number {
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0);
}

/** Gives a function to feed a part's XML to. The reader fills a sheet up to its farthest cell. */
function gridWatcher(extent: Extent, maxCells: number): (xml: string) => void {
  let unfinished = '';
  let isSheet = false;
  return (xml) => {
    const text = unfinished + xml;
    unfinished = text.slice(Math.max(0, text.lastIndexOf('<')));
    isSheet ||= text.includes('sheetData');
    extent.sheets += text.match(SHEET)?.length ?? 0;
    for (const { groups: { address = '', empty } = {} } of isSheet ? text.matchAll(ADDRESS) : []) {
      const [, letters = '', row = Infinity] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (letters && !empty) {
        extent.rows = Math.max(extent.rows, Number(row));
        extent.columns = Math.max(extent.columns, columnOf(letters));
      }
      if (Number(row) > LAST_ROW) throw strayCell();
    }
    if (Math.max(1, extent.sheets) * extent.rows * extent.columns > maxCells) throw strayCell();
  };
}

/** A small workbook can need gigabytes: by what it unpacks to, or by one cell in a far corner. */
export function checkWorkbookSize(archive: Buffer, maxBytes: number): void {
  const extent = { sheets: 0, rows: 1, columns: 1 };
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    const watch = gridWatcher(extent, maxBytes / BYTES_A_CELL);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > maxBytes) throw workbookTooLarge(maxBytes);
      watch(Buffer.from(chunk).toString('latin1'));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += UNPACK_STEP) {
    unzip.push(archive.subarray(start, start + UNPACK_STEP));
  }
}
