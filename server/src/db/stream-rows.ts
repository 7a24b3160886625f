import { PassThrough } from 'node:stream';
import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import QueryStream from 'pg-query-stream';
import type { Database } from './connection';

const BATCH_SIZE = 500;

const dialect = new PgDialect({ casing: 'snake_case' });

/** Reads one query through a cursor. It holds a pool connection until the iteration ends. */
export async function* streamRows<Row>(db: Database, query: SQL): AsyncGenerator<Row> {
  const { sql, params } = dialect.sqlToQuery(query);
  const cursor = new QueryStream(sql, params, { batchSize: BATCH_SIZE });
  const rows = new PassThrough({ objectMode: true });
  const failRows = (error: Error): void => void rows.destroy(error);

  const client = await db.$client.connect();
  // After a lost connection a QueryStream neither ends nor fails: only the client reports it.
  client.on('error', failRows);
  try {
    yield* client.query(cursor).on('error', failRows).pipe(rows);
  } finally {
    client.off('error', failRows);
    const hasOpenCursor = !rows.readableEnded;
    client.release(hasOpenCursor);
  }
}
