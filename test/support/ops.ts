import { serverFile } from '@samobranka/server/server-file';
import { execa } from 'execa';
import type { World } from './world';

/** Runs one of the operator's commands as a process, with nothing set but the database. */
export async function runOps(
  { environment }: Pick<World, 'environment'>,
  ...words: string[]
): Promise<{ exitCode?: number; stdout: string; stderr: string }> {
  return execa(process.execPath, ['--import', 'tsx', serverFile('src/ops/main.ts'), ...words], {
    env: { DATABASE_URL: environment.DATABASE_URL },
    extendEnv: false,
    reject: false,
  });
}
