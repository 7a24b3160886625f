import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Executor = Database | Transaction;

interface ConnectionOptions {
  poolSize?: number;
  statementTimeoutMs?: number;
  onError?: (error: Error) => void;
}

const CONNECTION_WAIT_MS = 5000;

export function createPool(url: string, options: ConnectionOptions = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    statement_timeout: options.statementTimeoutMs,
    idle_in_transaction_session_timeout: options.statementTimeoutMs,
    // Compiling a report's query takes longer than running it.
    options: '-c jit=off',
  });
  // An unheard error event ends the process. The query under way, if any, fails by itself.
  pool.on('connect', (client) => client.on('error', (error) => options.onError?.(error)));
  pool.on('error', () => undefined);
  return pool;
}

const lastSteps = new WeakMap<Executor, (() => Promise<void>)[]>();

/** Makes `step` the transaction's last work before it commits. Outside one, runs it at once. */
export async function beforeCommit(db: Executor, step: () => Promise<void>): Promise<void> {
  const steps = lastSteps.get(db);
  if (steps) steps.push(step);
  else await step();
}

export function connect(url: string, options?: ConnectionOptions): Database {
  const pool = createPool(url, options);
  const db = drizzle({ client: pool, casing: 'snake_case' });
  const byClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

  // Drizzle's own never returns the connection when BEGIN fails, and so drains the pool for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const onClient = byClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
      byClient.set(client, onClient);
      return await onClient.transaction(async (tx) => {
        const steps: (() => Promise<void>)[] = [];
        lastSteps.set(tx, steps);
        const result = await work(tx);
        for (const step of steps) await step();
        return result;
      }, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Builds a hot query once per pool, or per connection in transactions, not once per request. */
export function prepared<Query>(build: (db: Executor) => Query): (db: Executor) => Query {
  const queries = new WeakMap<object, Query>();
  return (db) => {
    const query = queries.get(db._.session) ?? build(db);
    queries.set(db._.session, query);
    return query;
  };
}

/** The row of a statement that always returns one, such as an insert or an aggregate. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
