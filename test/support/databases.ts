import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Any database on the server to use. Others are created and dropped through it. */
const serverUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@127.0.0.1:5432/postgres`;

export function databaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** In the locale `C`, where PostgreSQL knows nothing of Cyrillic: the harshest that operators have. */
export async function createScratchDatabase(template = 'template0'): Promise<ScratchDatabase> {
  const name = `samobranka_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${template} encoding 'UTF8' locale 'C'`);
  return {
    name,
    url: databaseUrl(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
