import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { serverFile } from '../server-file';
import { connect } from './connection';

const MIGRATION_LOCK = 'samobranka:migrate';

export async function migrate(databaseUrl: string): Promise<void> {
  const db = connect(databaseUrl);
  try {
    const lockHolder = await db.$client.connect();
    try {
      // Copies that start together take turns.
      await lockHolder.query('select pg_advisory_lock(hashtext($1))', [MIGRATION_LOCK]);
      await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => undefined) });
      await applyMigrations(db, { migrationsFolder: serverFile('migrations') });
    } finally {
      lockHolder.release(true);
    }
  } finally {
    await db.$client.end();
  }
}
