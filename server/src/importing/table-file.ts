import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

export const MEGABYTE = 1024 * 1024;
const CHUNK_BYTES = 64 * 1024;

/** A file that can be read more than once without being held in memory. */
export interface TableFile {
  size: number;
  bytes(): AsyncIterable<Buffer>;
}

export async function fileOnDisk(path: string): Promise<TableFile> {
  const entry = await stat(path).catch(() => null);
  if (!entry?.isFile()) throw new Error(`There is no file at ${path}`);
  return { size: entry.size, bytes: () => createReadStream(path, { highWaterMark: CHUNK_BYTES }) };
}

export function fileInMemory(content: Buffer): TableFile {
  async function* bytes(): AsyncGenerator<Buffer> {
    for (let start = 0; start < content.length; start += CHUNK_BYTES) {
      // Other requests get their turn between chunks.
      yield await setImmediate(content.subarray(start, start + CHUNK_BYTES));
    }
  }
  return { size: content.length, bytes };
}
