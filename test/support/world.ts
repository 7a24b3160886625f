import { randomBytes } from 'node:crypto';
import { buildApp } from '@samobranka/server/app';
import type { Context } from '@samobranka/server/context';
import { createContext } from '@samobranka/server/create-context';
import type { Database } from '@samobranka/server/db/connection';
import { migrate } from '@samobranka/server/db/migrate';
import { jobs } from '@samobranka/server/job-list';
import { workerOptions } from '@samobranka/server/jobs/worker';
import { createLog } from '@samobranka/server/log';
import { readSettings, type Environment } from '@samobranka/server/settings';
import { runOnce } from 'graphile-worker';
import { startMessageCatchers, type MessageCatchers } from '../stand-ins/message-catchers';
import { startPaymentStandIn, type PaymentStandIn } from '../stand-ins/payment-service';
import { apiClient, type ApiClient } from './api-client';
import { administer, createScratchDatabase } from './databases';
import { reservePort } from './free-port';
import { TestClock } from './test-clock';

/** The real server on a database of its own, with stand-ins around it and a clock to move. */
export interface World {
  url: string;
  /** The settings that it was started with. */
  environment: Environment;
  context: Context;
  db: Database;
  clock: TestClock;
  catchers: MessageCatchers;
  paymentService: PaymentStandIn;
  logLines: string[];
  /** Calls the API without a token. */
  nobody: ApiClient;
  /** Nothing runs in the background by itself. This runs what is queued, then every sweep once. */
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

export async function startWorld(settings: Environment = {}): Promise<World> {
  const template = process.env.TEMPLATE_DATABASE;
  const database = await createScratchDatabase(template);
  if (!template) await migrate(database.url);
  await administer(`alter database ${database.name} set synchronous_commit = off`);

  const clock = new TestClock();
  const catchers = await startMessageCatchers();
  const paymentService = await startPaymentStandIn({ clock });
  const { port, releasePort } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    APP_SECRET: randomBytes(32).toString('hex'),
    ...catchers.settings,
    ...paymentService.settings,
    ...settings,
  };

  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (process.env.SERVER_LOG) process.stderr.write(line);
    },
  });
  const context = createContext(readSettings(environment), clock, log);
  const app = await buildApp(context);
  await releasePort();
  await app.listen({ host: '127.0.0.1', port });

  const runQueue = (): Promise<void> =>
    runOnce({ ...workerOptions(context, jobs), pgPool: context.db.$client });

  return {
    url,
    environment,
    context,
    db: context.db,
    clock,
    catchers,
    paymentService,
    logLines,
    nobody: apiClient(url),
    async runJobs() {
      await runQueue();
      for (const job of jobs) if (job.everyMs) await job.run(context, undefined as never);
      await runQueue();
    },
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await Promise.all([context.db.$client.end(), catchers.stop(), paymentService.stop()]);
      await database.drop();
    },
  };
}
