import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The path of a file that lasts until the end of the test. */
export async function onDisk(content: string): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'samobranka-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'table');
  await writeFile(path, content);
  return path;
}
