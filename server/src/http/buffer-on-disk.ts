import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

/**
 * Reads all `chunks` into a temporary file and streams them back, so that a slow download does
 * not hold the source's database connection.
 */
export async function bufferOnDisk(chunks: AsyncIterable<string>): Promise<Readable> {
  const path = join(tmpdir(), `samobranka-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // An unlinked file is freed when its descriptor closes, also after a crash.
    await unlink(path);
    await writeFile(file, chunks);
    return file.createReadStream({ start: 0 });
  } catch (error) {
    await file.close();
    throw error;
  }
}
