import { serverFile } from '@samobranka/server/server-file';
import { execaNode } from 'execa';
import type { World } from './world';

const FREEZE_CLOCK_URL = new URL('./freeze-system-clock.ts', import.meta.url);

/** Runs one of the operator's commands as a process, at the time of `clock`. */
export async function runOps(
  { environment, clock }: Pick<World, 'environment' | 'clock'>,
  ...args: string[]
): Promise<{ exitCode?: number; stdout: string; stderr: string }> {
  return execaNode(serverFile('src/ops/main.ts'), args, {
    nodeOptions: ['--import', 'tsx', '--import', FREEZE_CLOCK_URL.href],
    // The commands must need no setting but the database.
    env: { DATABASE_URL: environment.DATABASE_URL, FROZEN_TIME: clock.now().toISOString() },
    extendEnv: false,
    reject: false,
  });
}
