import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/connection';

/** A job's name, typed with its payload. Payloads hold ids, never a person's own data. */
export type JobName<Payload> = string & { readonly payload?: Payload };

export interface Job {
  name: string;
  run: (context: Context, payload: never) => Promise<unknown>;
  /** Set on sweeps, which are queued by a timer. */
  everyMs?: number;
}

export function jobName<Payload extends object>(name: string): JobName<Payload> {
  return name;
}

/** Work that follows a commit. It may run more than once, and is retried when it throws. */
export function job<Payload>(
  name: JobName<Payload>,
  run: (context: Context, payload: Payload) => Promise<unknown>,
): Job {
  return { name, run };
}

/** Finds its own work by rows' states and the clock, so a crash or a lost job costs one period. */
export function sweep(
  name: string,
  everyMs: number,
  run: (context: Context) => Promise<unknown>,
): Job {
  return { name, run, everyMs };
}

/** Inside a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(
  db: Executor,
  name: JobName<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`);
}
