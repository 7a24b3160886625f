import { buildApp } from './app';
import type { Context } from './context';
import { jobs } from './job-list';
import { startWorker } from './jobs/worker';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(context: Context): Promise<RunningServer> {
  const app = await buildApp(context);
  const url = await app.listen({ host: context.settings.HOST, port: context.settings.PORT });
  const stopWorker = await startWorker(context, jobs);
  return {
    url,
    async stop() {
      await Promise.all([app.close(), stopWorker()]);
      await context.db.$client.end();
    },
  };
}
