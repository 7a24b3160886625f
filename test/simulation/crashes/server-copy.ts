import { healthRoutes } from '@samobranka/core/contract/health';
import { MINUTE } from '@samobranka/core/rules/time';
import type { Database } from '@samobranka/server/db/connection';
import { serverFile } from '@samobranka/server/server-file';
import type { Environment } from '@samobranka/server/settings';
import { execa, type ResultPromise } from 'execa';
import { apiClient } from '../../support/api-client';
import { until } from './until';

/** One process of the production build. */
export class ServerCopy {
  readonly url: string;
  private readonly name: string;
  private process?: ResultPromise;

  constructor(
    private readonly port: number,
    private readonly environment: Environment,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    this.name = `samobranka-${port}`;
  }

  async start(): Promise<void> {
    this.process = execa(process.execPath, [serverFile('dist/main.js')], {
      env: { ...this.environment, PORT: String(this.port), PGAPPNAME: this.name },
      stdout: process.env.SERVER_LOG ? 'inherit' : 'ignore',
      stderr: 'inherit',
      reject: false,
    });
    const isHealthy = () =>
      apiClient(this.url)
        .call(healthRoutes.ready)
        .then(Boolean, () => false);
    if (!(await until(isHealthy, MINUTE)))
      throw new Error(`The server at ${this.url} did not start`);
  }

  /** Resolves to false when it had already stopped by itself. */
  async kill(): Promise<boolean> {
    this.process?.kill('SIGKILL');
    return (await this.process)?.signal === 'SIGKILL';
  }

  /** Only this copy's connections, and only to the run's own database. Resolves to their number. */
  async cutConnections(db: Database): Promise<number> {
    const { rows } = await db.$client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [this.name],
    );
    return rows.length;
  }
}
