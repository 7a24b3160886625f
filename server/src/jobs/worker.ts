import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../db/connection';
import type { Job } from './job';

const CONCURRENT_JOBS = 6;

export function workerOptions(context: Context, jobs: Job[]): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    async (payload) => {
      await job.run(context, payload as never).catch((err: unknown) => {
        context.log.error({ err, job: job.name }, 'A job failed');
        // The queue stores the message, and the real one may quote a person's data.
        throw new Error('See the server log');
      });
    },
  ]);
  return {
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.log.debug(message)),
  };
}

/** Runs queued jobs and keeps queueing the sweeps. Resolves to the function that stops both. */
export async function startWorker(context: Context, jobs: Job[]): Promise<() => Promise<void>> {
  // Its own pool, so that the queue's listening and polling take nothing from requests.
  const pgPool = createPool(context.settings.DATABASE_URL, { poolSize: 3 });
  const runner = await run({
    ...workerOptions(context, jobs),
    pgPool,
    concurrency: CONCURRENT_JOBS,
    parsedCronItems: [],
  });

  function queueSweep(name: string): void {
    // The key keeps one waiting run however many copies of the server ask for it.
    runner
      .addJob(name, {}, { jobKey: name, maxAttempts: 1, priority: -1 })
      .catch((err: unknown) => {
        context.log.warn({ err, job: name }, 'Could not queue a sweep');
      });
  }

  const timers = jobs.flatMap(({ name, everyMs }) => {
    if (everyMs === undefined) return [];
    queueSweep(name);
    return [setInterval(queueSweep, everyMs, name)];
  });

  return async () => {
    timers.forEach(clearInterval);
    await runner.stop();
    await pgPool.end();
  };
}
