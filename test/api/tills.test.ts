import { readFile } from 'node:fs/promises';
import { meRoutes } from '@samobranka/core/contract/accounts';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { MAX_TILL_KEYS, tillRoutes } from '@samobranka/core/contract/tills';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import which from 'which';
import { apiClient } from '../support/api-client';
import { openBill, takeCash } from '../support/bills';
import { addManager } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

const makeKey = (manager) => manager.call(tillRoutes.create, { body: { name: 'Касса у бара' } });

async function venueWithTill() {
  const manager = await addManager(world, await addVenue(world));
  const { id, key } = await makeKey(manager);
  return { manager, id, key, till: apiClient(world.url, key) };
}

test('a till keeps its own bills, and can reach nothing else', async () => {
  const { manager, till } = await venueWithTill();
  const [own, waiters] = [await openBill(till), await openBill(manager)];

  expect((await takeCash(till, own, 100_000)).unpaid).toBe(200_000);
  expect((await till.call(staffBillRoutes.list)).items).toMatchObject([{ id: own.id }]);
  expect((await manager.call(staffBillRoutes.list)).items).toHaveLength(2);
  await expect(takeCash(till, waiters, 100_000)).rejects.toThrow('not_found');
  await expect(till.call(meRoutes.read)).rejects.toThrow('forbidden');
  await expect(makeKey(till)).rejects.toThrow('forbidden');
});

test('the list of keys tells when each last opened a bill, and never shows a key', async () => {
  const { manager, till, id } = await venueWithTill();
  const { createdAt } = await openBill(till);

  const { items } = await manager.call(tillRoutes.list);

  expect(items).toEqual([{ id, name: 'Касса у бара', createdAt, lastBillAt: createdAt }]);
});

test('a revoked key stops working at once, and its bills still name it', async () => {
  const { manager, till, id } = await venueWithTill();
  const bill = await openBill(till);
  const rival = await addManager(world, await addVenue(world));
  await expect(rival.call(tillRoutes.revoke, { params: { id } })).rejects.toThrow('not_found');

  await manager.call(tillRoutes.revoke, { params: { id } });

  await expect(openBill(till)).rejects.toThrow('signed_out');
  const history = await manager.call(staffBillRoutes.history, { params: { id: bill.id } });
  expect(history.items).toMatchObject([{ kind: 'opened', madeByName: 'Касса у бара' }]);
});

test('a venue has no more than its limit of keys', async () => {
  const { manager } = await venueWithTill();

  await Promise.allSettled(Array.from({ length: MAX_TILL_KEYS + 2 }, () => makeKey(manager)));

  expect((await manager.call(tillRoutes.list)).items).toHaveLength(MAX_TILL_KEYS);
});

const hasCurl = await which('curl', { nothrow: true });

test.runIf(hasCurl)('the example in the docs runs as it is written', async () => {
  const { key } = await venueWithTill();
  const page = await readFile(new URL('../../docs/till.md', import.meta.url), 'utf8');
  const [, script] = /```sh\n(.*?)```/s.exec(page);

  const { stdout } = await execa('sh', ['-ec', script], {
    env: { PATH: process.env.PATH, SAMOBRANKA_URL: world.url, SAMOBRANKA_KEY: key },
    extendEnv: false,
    lines: true,
  });

  expect(stdout.map((reply) => JSON.parse(reply))).toMatchObject([
    { state: 'open', total: 128_000 },
    { state: 'open', total: 148_000 },
    { state: 'open', total: 168_000 },
    { state: 'open', free: 168_000 },
    { state: 'paid', free: 0 },
    { state: 'closed', free: 0 },
  ]);
});
