import { Refusal } from '../refusal';
import { MEGABYTE } from './table-file';

export function fileTooLarge(maxBytes: number): Refusal {
  return new Refusal(413, 'too_large', {
    ru: `Файл больше ${maxBytes / MEGABYTE} МБ. Разделите его на части`,
    en: `The file is larger than ${maxBytes / MEGABYTE} MB. Split it into parts`,
  });
}

export function workbookTooLarge(maxBytes: number): Refusal {
  return new Refusal(413, 'too_large', {
    ru: `В книге больше ${maxBytes / MEGABYTE} МБ данных. Сохраните её как CSV`,
    en: `The workbook unpacks to more than ${maxBytes / MEGABYTE} MB. Save it as CSV`,
  });
}

export function strayCell(): Refusal {
  return new Refusal(413, 'too_large', {
    ru: 'На листе есть ячейки далеко за пределами таблицы. Скопируйте таблицу в новую книгу',
    en: 'A sheet has cells far outside its table. Copy the table into a new workbook',
  });
}

export function tooManyColumns(max: number): Refusal {
  return new Refusal(413, 'too_large', {
    ru: `В таблице больше ${max} столбцов`,
    en: `The table has more than ${max} columns`,
  });
}

export function notATable(): Refusal {
  return new Refusal(400, 'unreadable_file', {
    ru: 'Не удалось прочитать файл. Подойдёт XLSX, а также CSV или JSON в UTF-8 или Windows-1251',
    en: 'The file could not be read. Use XLSX, or CSV or JSON in UTF-8 or Windows-1251',
  });
}

export function brokenQuotes(row: number): Refusal {
  return new Refusal(400, 'unreadable_file', {
    ru: `В строке ${row} лишняя или незакрытая кавычка`,
    en: `Row ${row} has a stray or unclosed quotation mark`,
  });
}

export function brokenJson(recordsRead: number): Refusal {
  return new Refusal(400, 'unreadable_file', {
    ru: `JSON повреждён или оборван на записи ${recordsRead + 1}`,
    en: `The JSON is broken or cut off at record ${recordsRead + 1}`,
  });
}

export function noRows(): Refusal {
  return new Refusal(400, 'empty_file', {
    ru: 'В файле нет ни одной строки с данными',
    en: 'The file has no rows of data',
  });
}

export function missingColumn(names: readonly string[]): Refusal {
  return new Refusal(400, 'missing_column', {
    ru: `В файле нет столбца с таким заголовком: ${names.join(', ')}`,
    en: `The file has no column headed ${names.map((name) => `"${name}"`).join(' or ')}`,
  });
}
