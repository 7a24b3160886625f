import { buildApp } from './app';
import type { Context } from './context';
import { jobs } from './job-list';
import { startWorker } from './jobs/worker';
import { buildMetricsServer } from './metrics';

interface RunningServer {
  /** Finishes the requests and jobs under way, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(context: Context): Promise<RunningServer> {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = context.settings;
  const app = await buildApp(context);
  const metrics = METRICS_PORT ? buildMetricsServer(context, app) : undefined;
  const stopWorker = await startWorker(context, jobs);

  await metrics?.listen({ host: METRICS_HOST, port: METRICS_PORT });
  await app.listen({ host: HOST, port: PORT });
  return {
    async stop() {
      // Closing drops only the connections idle at that moment; the rest would be kept alive.
      const dropIdle = setInterval(() => app.server.closeIdleConnections(), 100);
      await Promise.all([app.close(), metrics?.close(), stopWorker()]);
      clearInterval(dropIdle);
      await context.db.$client.end();
    },
  };
}
