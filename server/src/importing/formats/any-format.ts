import { buffer } from 'node:stream/consumers';
import { analyse } from 'chardet';
import { notATable, workbookTooLarge } from '../refusals';
import type { TableFile } from '../table-file';
import { csvRows } from './csv';
import { jsonRows } from './json';
import type { HeaderScore, Progress, SourceRow } from './source-row';
import { workbookRows } from './xlsx';

const ZIP_SIGNATURE = 'PK\x03\x04';
const JSON_START = /^\s*(\{|\[\s*[{[\]])/;
const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];

async function sampleOf(file: TableFile): Promise<Buffer> {
  for await (const chunk of file.bytes()) return chunk;
  return Buffer.alloc(0);
}

async function* textRows(
  file: TableFile,
  sample: Buffer,
  scoreOf: HeaderScore,
): AsyncGenerator<SourceRow & Progress> {
  const encoding =
    analyse(sample).find(({ name }) => UNICODE.includes(name))?.name ?? 'windows-1251';
  let bytesRead = 0;

  async function* text(): AsyncGenerator<string> {
    const decoder = new TextDecoder(encoding, { fatal: true });
    try {
      for await (const chunk of file.bytes()) {
        bytesRead += chunk.length;
        yield decoder.decode(chunk, { stream: bytesRead < file.size });
      }
    } catch (error) {
      throw error instanceof TypeError ? notATable() : error;
    }
  }

  const beginning = new TextDecoder(encoding).decode(sample);
  if (beginning.includes('\0\0')) throw notATable();
  const rows = JSON_START.test(beginning)
    ? jsonRows(text(), beginning)
    : csvRows(text(), beginning, scoreOf);
  for await (const row of rows) yield { ...row, progress: bytesRead / file.size };
}

/** The content tells the format, since a phone may hand a file over without its extension. */
export async function rowsOf(
  file: TableFile,
  maxWorkbookBytes: number,
  scoreOf: HeaderScore,
): Promise<AsyncIterable<SourceRow & Progress>> {
  const sample = await sampleOf(file);
  if (sample.indexOf(ZIP_SIGNATURE) !== 0) return textRows(file, sample, scoreOf);
  if (file.size > maxWorkbookBytes) throw workbookTooLarge(maxWorkbookBytes);
  return workbookRows(await buffer(file.bytes()), maxWorkbookBytes, scoreOf);
}
