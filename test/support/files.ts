import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

type Cell = string | number | null;

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function sheetXml(rows: Cell[][]): string {
  const body = rows.map((cells, row) => {
    const xml = cells.map((cell, column) =>
      cellXml(cell, `${String.fromCharCode(65 + column)}${row + 1}`),
    );
    return `<row r="${row + 1}">${xml.join('')}</row>`;
  });
  return `<worksheet ${MAIN}><sheetData>${body.join('')}</sheetData></worksheet>`;
}

/** An XLSX file with these sheets. */
export function workbook(sheets: Record<string, Cell[][]>): Buffer {
  const names = Object.keys(sheets);
  const listed = names.map((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`);
  const linked = names.map(
    (_, n) =>
      `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${linked.join('')}</Relationships>`],
    ...Object.values(sheets).map(
      (rows, n) => [`xl/worksheets/sheet${n}.xml`, sheetXml(rows)] as const,
    ),
  ] as const;
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)]))));
}

/** 2000 by 1000 as stored, held upright as phones do it, and signed by its author. */
export function snapshot(colour = '#B8482A'): Promise<Buffer> {
  return sharp({ create: { width: 2000, height: 1000, channels: 3, background: colour } })
    .withExif({ IFD0: { Artist: 'Marina Private' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export function uploadOf(content: Buffer | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(Buffer.from(content))]), 'upload');
  return form;
}
