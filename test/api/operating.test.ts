import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { healthRoutes } from '@samobranka/core/contract/health';
import { migrate } from '@samobranka/server/db/migrate';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { administer, createScratchDatabase } from '../support/databases';
import { addGuest } from '../support/people';
import { worldForFile } from '../support/world-for-file';

const POOL_SIZE = 2;
const world = await worldForFile({
  DATABASE_POOL_SIZE: String(POOL_SIZE),
  MAX_QUEUED_QUERIES: '1',
  STATEMENT_TIMEOUT_MS: '700',
});
const pool = world.db.$client;
const database = new URL(world.environment.DATABASE_URL).pathname.slice(1);

test('without its database the server is alive but not ready, and then recovers by itself', async () => {
  await administer(`alter database ${database} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database}'`,
  );

  expect(await world.nobody.refusal(healthRoutes.ready)).toMatchObject({
    status: 503,
    code: 'busy',
  });
  expect(await world.nobody.call(healthRoutes.alive)).toEqual({ status: 'ok' });

  await administer(`alter database ${database} allow_connections true`);
  expect(await world.nobody.call(healthRoutes.ready)).toEqual({ status: 'ok' });
});

test('connections that die just as a transaction begins do not drain the pool', async () => {
  for (let lost = 0; lost <= POOL_SIZE; lost++) {
    pool.once('acquire', (client) => client.connection.stream.destroy());
    await expect(world.db.transaction(async () => 'done')).rejects.toThrow('begin');
  }
  expect(await world.db.transaction(async () => 'done')).toBe('done');
});

test('requests are refused with 503 while too many wait for the database', async () => {
  const held = await Promise.all(Array.from({ length: POOL_SIZE }, () => pool.connect()));
  const waiting = world.nobody.call(healthRoutes.ready);
  await expect.poll(() => pool.waitingCount).toBe(1);

  const shed = await world.nobody.send(healthRoutes.ready);
  expect([shed.status, shed.headers.get('retry-after')]).toEqual([503, '10']);
  expect(await world.nobody.call(healthRoutes.alive)).toEqual({ status: 'ok' });

  held.forEach((client) => client.release());
  expect(await waiting).toEqual({ status: 'ok' });
});

test('a statement that runs too long is cancelled', async () => {
  await expect(world.db.execute(sql`select pg_sleep(5)`)).rejects.toMatchObject({
    cause: { code: '57014' },
  });
});

test('a failed query is logged without its values', async () => {
  const err = await world.db
    .execute(sql`select ${'Анна +79001234567'}::int`)
    .catch((error) => error);
  world.context.log.error({ err }, 'A request failed');

  expect(world.logLines.at(-1)).toContain('22P02');
  expect(world.logLines.at(-1)).not.toMatch(/79001234567|Анна/);
});

test('a refusal comes in Russian unless English is asked for', async () => {
  const absent = { ...healthRoutes.ready, path: '/nowhere' };
  const inEnglish = await world.nobody.send(absent, {}, { 'accept-language': 'en-GB,en;q=0.9' });

  expect(await world.nobody.refusal(absent)).toEqual({
    status: 404,
    code: 'not_found',
    message: 'Не нашли того, что вы ищете',
  });
  expect(await inEnglish.json()).toEqual({ code: 'not_found', message: 'We could not find that' });
});

test('copies that start together migrate one empty database without colliding', async () => {
  const empty = await createScratchDatabase();
  onTestFinished(() => empty.drop());

  const outcomes = await Promise.allSettled([
    migrate(empty.url),
    migrate(empty.url),
    migrate(empty.url),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test.each([
  ['application/json', undefined],
  ['application/json', {}],
  ['application/x-www-form-urlencoded', undefined],
])('a route that takes no body works when sent %s with %j', async (type, body) => {
  for (const route of [authRoutes.signOut, meRoutes.erase]) {
    const guest = await addGuest(world);
    const response = await guest.send(route, { body }, { 'content-type': type });
    expect(response.status).toBe(204);
  }
});
