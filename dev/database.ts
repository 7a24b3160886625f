import { administer, databaseUrl } from '@samobranka/test/support/databases';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

async function createIfMissing(url: string): Promise<void> {
  const client = new pg.Client(url);
  try {
    await client.connect();
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(client.database ?? '');
    await administer(`create database ${name} template template0 encoding 'UTF8'`);
  } finally {
    await client.end();
  }
}

/** Resolves to the database's address, or ends the process with advice. */
export async function ensureDevDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL ?? databaseUrl('samobranka_dev');
  try {
    await createIfMissing(url);
    return url;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or say where it is:`,
    );
    console.error('  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/samobranka_dev npm run dev');
    process.exit(1);
  }
}
