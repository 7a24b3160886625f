import { setTimeout as pause } from 'node:timers/promises';

/** Resolves to whether it came true in time. */
export async function until(isSo: () => Promise<boolean>, withinMs: number): Promise<boolean> {
  const timeUp = AbortSignal.timeout(withinMs);
  while (!(await isSo())) {
    if (timeUp.aborted) return false;
    await pause(100);
  }
  return true;
}
