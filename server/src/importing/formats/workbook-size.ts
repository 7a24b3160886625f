import { Unzip, UnzipInflate } from 'fflate';
import { strayCell, workbookTooLarge } from '../refusals';

const UNPACK_STEP = 16 * 1024;
const BYTES_A_CELL = 8;
const ADDRESS = /\br\s*=\s*["'](?<address>[^"']*)["'](?<empty>(?: \w+="\w*"){0,9} ?\/>)?/g;

function columnOf(letters: string): number {
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0);
}

/** Gives a function to feed a part's XML to. The reader fills a sheet up to its farthest cell. */
function gridWatcher(maxCells: number): (xml: string) => void {
  const farthest = { row: 1, column: 1 };
  let unfinished = '';
  let isSheet = false;
  return (xml) => {
    const text = unfinished + xml;
    unfinished = text.slice(Math.max(0, text.lastIndexOf('<')));
    isSheet ||= text.includes('sheetData');
    if (!isSheet) return;
    for (const { groups: { address = '', empty } = {} } of text.matchAll(ADDRESS)) {
      const [, letters = '', row = Infinity] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (letters && !empty) {
        farthest.row = Math.max(farthest.row, Number(row));
        farthest.column = Math.max(farthest.column, columnOf(letters));
      }
      if (Math.max(Number(row), farthest.row * farthest.column) > maxCells) throw strayCell();
    }
  };
}

/** A small workbook can need gigabytes: by what it unpacks to, or by one cell in a far corner. */
export function checkWorkbookSize(archive: Buffer, maxBytes: number): void {
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    const watch = gridWatcher(maxBytes / BYTES_A_CELL);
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
