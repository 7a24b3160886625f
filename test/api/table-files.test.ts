import { Readable } from 'node:stream';
import type { TableLayout } from '@samobranka/server/importing/columns';
import { readTable } from '@samobranka/server/importing/read-table';
import { ImportReport } from '@samobranka/server/importing/report';
import { fileInMemory, MEGABYTE, type TableFile } from '@samobranka/server/importing/table-file';
import { expect, test } from 'vitest';
import { snapshot, workbook } from '../support/files';

const layout: TableLayout<'name' | 'price'> = {
  usualNames: { name: ['name', 'название'], price: ['price', 'цена'] },
  required: ['name', 'price'],
  maxBytes: MEGABYTE,
  maxWorkbookBytes: MEGABYTE,
};

async function read(
  content: string | Buffer | TableFile,
  chosen = {},
  report = new ImportReport(),
) {
  const file =
    typeof content === 'object' && 'size' in content ? content : fileInMemory(Buffer.from(content));
  const rows = [];
  for await (const { sheet, number, cells } of readTable(file, layout, report, chosen)) {
    rows.push([sheet ? `${sheet} ${number}` : number, cells.name, cells.price]);
  }
  return rows;
}

function windows1251(text: string): Buffer {
  const alphabet = new TextDecoder('windows-1251').decode(
    Uint8Array.from({ length: 256 }, (_, byte) => byte),
  );
  return Buffer.from([...text].map((letter) => alphabet.indexOf(letter)));
}

test('reads CSV as Russian Excel saves it, and numbers rows as Excel shows them', async () => {
  const csv =
    'Меню кафе, весна;\r\n;\r\nНАЗВАНИЕ;Цена, руб.\r\nБорщ, со сметаной;1 250,50\r\n;\r\n"Чай\r\n""Таёжный""";365р\r\nЩи;90';
  expect(await read(windows1251(csv))).toEqual([
    [4, 'Борщ, со сметаной', '1 250,50'],
    [6, 'Чай\n"Таёжный"', '365р'],
    [7, 'Щи', '90'],
  ]);
});

test.each([
  ['a byte order mark', Buffer.from('\ufeffname,price\nЩи,90\nУха,120\n')],
  ['mixed line ends', Buffer.from('name,price\r\nЩи,90\nУха,120\r')],
  ['tabs in UTF-16', Buffer.from('\ufeffname\tprice\nЩи\t90\nУха\t120', 'utf16le')],
  ['a few letters of Windows-1251', windows1251('name;price\nЩи;90\nУха;120')],
  ['padding and invisible marks', Buffer.from(' Name , Price \n Щи\u200b ,\u00a090\nУха,120,')],
])('reads a file with %s', async (_kind, file) => {
  expect(await read(file)).toEqual([
    [2, 'Щи', '90'],
    [3, 'Уха', '120'],
  ]);
});

test.each([
  ['CSV', 'name;price\r\n', '"Щи; ""суточные""";90\r\n'.repeat(30)],
  ['JSON', '[{', `${'"name":"Щи; \\"суточные\\"","price":90},{'.repeat(30)}}]`],
])('loses nothing of %s wherever the stream is cut', async (_format, head, rest) => {
  const bytes = Buffer.from(rest);
  const chunks = [Buffer.from(head), ...Array.from(bytes, (byte) => Buffer.of(byte))];
  const rows = await read({ size: head.length + bytes.length, bytes: () => Readable.from(chunks) });
  expect(rows.map(([, ...cells]) => cells)).toEqual(Array(30).fill(['Щи; "суточные"', '90']));
  expect(Number(rows.at(-1)?.[0]) - Number(rows[0]?.[0])).toBe(29);
});

test('reads every table of a workbook, with numbers as Excel shows them', async () => {
  const file = workbook({
    Обложка: [['Название'], ['Кафе «Маяк»']],
    Кухня: [['Весеннее меню'], [], ['Название', 'Цена'], ['Щи', 434.99999999999994]],
    Бар: [
      ['Цена', 'Название'],
      [120.5, 'Морс'],
    ],
  });
  expect(await read(file)).toEqual([
    ['Кухня 4', 'Щи', '435'],
    ['Бар 2', 'Морс', '120.5'],
  ]);
});

test('of several chosen columns, the first filled one counts', async () => {
  const csv = 'name,short,long,price\nX,Щи,Щи суточные,90\nX,,Уха царская,120';
  expect(await read(csv, { name: ['short', 'long'] })).toEqual([
    [2, 'Щи', '90'],
    [3, 'Уха царская', '120'],
  ]);
});

test('skips a row whose cells have slid out of their columns', async () => {
  const report = new ImportReport();
  expect(await read('name,price\nЩи,90,50\nУха,120', {}, report)).toEqual([[3, 'Уха', '120']]);
  expect(report.remarksByRow()).toMatchObject([{ number: 2, skipped: true }]);
});

test.each([
  ['', 'The file has no rows of data'],
  ['name,price\n', 'The file has no rows of data'],
  ['name;"Цена, коп."\nЩи;9000', 'no column headed "price" or "цена"'],
  ['[{"name":"Щи"}]', 'no column headed "price" or "цена"'],
  ['name,price\nЩи,90\n"Уха,120\nМорс,60', 'Row 3 has a stray or unclosed quotation mark'],
  ['[{"name":"Щи","price":90},{"name":"Ух', 'cut off at record 2'],
  ['PK\x03\x04 and no workbook', 'could not be read'],
])('refuses %j and says why', async (content, reason) => {
  await expect(read(content)).rejects.toThrow(reason);
});

test('refuses a picture, a misspelt column, and a file or workbook past the limit', async () => {
  await expect(read(await snapshot())).rejects.toThrow('could not be read');
  await expect(read('name,price\nЩи,90', { name: ['name', 'nmae'] })).rejects.toThrow('"nmae"');
  await expect(read(Buffer.alloc(MEGABYTE + 1))).rejects.toThrow('larger than 1 MB');
  const inflating = workbook({
    Меню: [
      ['name', 'price'],
      ['a'.repeat(2 * MEGABYTE), 1],
    ],
  });
  await expect(read(inflating)).rejects.toThrow('unpacks to more than 1 MB');
});

test('refuses a tiny file whose far cells or countless columns would fill the memory', async () => {
  const table = [
    ['name', 'price'],
    [...Array<null>(25).fill(null), 'far right'],
  ];
  const sprawling = workbook({ Меню: [...table, ...Array<[]>(6000).fill([]), ['far down']] });
  await expect(read(sprawling)).rejects.toThrow('far outside its table');
  await expect(read(`${'name,'.repeat(3000)}price\nЩи`)).rejects.toThrow('more than 2000 columns');
});
