import type { Request } from '@playwright/test';
import type { Walker } from './walk';
import { hasSkeleton } from './wire';

function formatRequest(request: Request): string {
  const path = new URL(request.url()).pathname.replace(/[\da-f-]{36}/g, ':id');
  return `${request.method()} ${path}`;
}

function readsSameData(read: Request, earlier: Request): boolean {
  // The reply to joining a bill is that bill.
  if (formatRequest(earlier) === 'POST /bills/join' && formatRequest(read) === 'GET /bills/:id') {
    return true;
  }
  const getKey = (request: Request) => `${request.method()} ${request.url()} ${request.postData()}`;
  return getKey(read) === getKey(earlier);
}

/**
 * Returns the reads of a scene's last step, or of the app's start if it has no steps, by round.
 * Reads are stalled until the app sends no more and are then answered together, so a read in the
 * next round has waited for a reply, whatever the speed of the machine. A round that only
 * refreshes earlier replies, with no skeleton on screen, is left out: it follows a write.
 */
export async function recordRequestRounds(walker: Walker): Promise<string[][]> {
  const { page, wire, runLastStep } = await walker.stallBeforeLastStep();
  const rounds: string[][] = [];
  let isStepRunning = true;

  async function isRefresh(reads: Request[]): Promise<boolean> {
    const isRepeated = (read: Request) =>
      wire.getFinishedRequests().some((earlier) => readsSameData(read, earlier));
    return reads.every(isRepeated) && !(await hasSkeleton(page));
  }

  async function answerRounds(): Promise<void> {
    for (;;) {
      const wasStepRunning = isStepRunning;
      await wire.waitUntilIdle();
      const reads = wire.getStalledRequests();
      if (reads.length === 0 && !wasStepRunning) return;
      if (reads.length > 0 && !(await isRefresh(reads))) {
        rounds.push([...new Set(reads.map(formatRequest))]);
      }
      await wire.releaseStalled();
    }
  }

  // Concurrently, because a step that is a function may wait for a reply.
  await Promise.all([runLastStep().finally(() => (isStepRunning = false)), answerRounds()]);
  await page.close();
  return rounds;
}
