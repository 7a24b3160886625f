import { healthRoutes } from '@samobranka/core/contract/health';
import { venueRoutes } from '@samobranka/core/contract/venues';
import { serverFile } from '@samobranka/server/server-file';
import { execa, execaNode } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../support/api-client';
import { freePort } from '../support/free-port';
import { addGuest } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();
await execa(process.execPath, ['--import', 'tsx', serverFile('build.ts')]);

const startBuild = (env) =>
  execaNode(serverFile('dist/main.js'), { env, extendEnv: false, nodeOptions: [], reject: false });

test('the built server names what is missing instead of starting', async () => {
  const { exitCode, stderr } = await startBuild({ DATABASE_URL: world.environment.DATABASE_URL });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/PUBLIC_URL: is not set.*PAYMENT_SECRET: is not set/s);
});

test('told to stop, the built server takes no new request and finishes the one under way', async () => {
  world.clock.set(new Date());
  const venue = await addVenue(world);
  const port = await freePort();
  const guest = apiClient(`http://127.0.0.1:${port}`, (await addGuest(world)).token);
  const isReady = () =>
    guest.send(healthRoutes.ready).then(
      ({ ok }) => ok,
      () => false,
    );

  const server = startBuild({ ...world.environment, PORT: String(port) });
  onTestFinished(() => void server.kill('SIGKILL'));
  await expect.poll(isReady, { timeout: 30_000 }).toBe(true);

  const blocker = await world.db.$client.connect();
  await blocker.query('begin; lock table venues');
  const slowRequest = guest.call(venueRoutes.detail, { params: { id: venue.id } });
  await guest.call(healthRoutes.ready);
  server.kill('SIGTERM');
  await expect.poll(isReady).toBe(false);
  blocker.release(true);

  expect(await slowRequest).toMatchObject({ name: 'Тесто и пар' });
  expect((await server).exitCode).toBe(0);
});
