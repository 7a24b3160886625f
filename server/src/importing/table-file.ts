import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';

export const MEGABYTE = 1024 * 1024;

/** A file that can be read more than once without being held in memory. */
export interface TableFile {
  size: number;
  bytes(): AsyncIterable<Buffer>;
}

export async function fileOnDisk(path: string): Promise<TableFile> {
  const entry = await stat(path).catch(() => null);
  if (!entry?.isFile()) throw new Error(`There is no file at ${path}`);
  return { size: entry.size, bytes: () => createReadStream(path) };
}

export function fileInMemory(content: Buffer): TableFile {
  return { size: content.length, bytes: () => Readable.from(content) };
}
