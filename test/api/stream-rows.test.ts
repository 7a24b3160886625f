import { streamRows } from '@samobranka/server/db/stream-rows';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { worldForFile } from '../support/world-for-file';

const { db } = await worldForFile();

const countBusyConnections = () => db.$client.totalCount - db.$client.idleCount;

async function sumValues(query) {
  let total = 0;
  for await (const { value } of streamRows(db, query)) total += value;
  return total;
}

test('reads every row of several batches', async () => {
  expect(await sumValues(sql`select generate_series(1, 2000) as value`)).toBe(2_001_000);
});

test.for([
  ['the query fails', sql`1 / (index - 1000)`],
  ['the connection is lost', sql`(index = 1000 and pg_terminate_backend(pg_backend_pid()))::int`],
])('throws and releases the connection when %s', { timeout: 10_000 }, async ([, value]) => {
  const query = sql`select ${value} as value from generate_series(1, 2000) as index`;

  await expect(sumValues(query)).rejects.toThrow();

  expect(countBusyConnections()).toBe(0);
});
