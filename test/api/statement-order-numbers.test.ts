import { meRoutes } from '@samobranka/core/contract/accounts';
import { reportRoutes } from '@samobranka/core/contract/reports';
import { MINUTE } from '@samobranka/core/rules/time';
import { expect, test } from 'vitest';
import { atCounter, payingWorld, spoil, wait } from '../support/counter';
import { pay } from '../support/payments';

const world = await payingWorld();
const SUBJECT_COLUMN = 2;

async function readStatementSubjects(manager) {
  const query = { from: '2027-03-01', to: '2027-03-31' };
  const csv = await manager.call(reportRoutes.statement, { query });
  const entryRows = csv.trim().split('\r\n').slice(1, -1);
  return entryRows.map((row) => row.split(';')[SUBJECT_COLUMN]);
}

test('the statement identifies a paid order by its number', async () => {
  const { guest, manager, order } = await atCounter(world);
  await pay(world, guest, order);

  expect(await readStatementSubjects(manager)).toEqual(['Заказ № 1']);
});

test('the statement has a dash as the number of an order cancelled during capture', async () => {
  const { guest, manager, order } = await atCounter(world);
  spoil(world, 'capture', { acts: true, answer: 'lost' });
  await pay(world, guest, order);
  // Deleting the account cancels the order.
  await guest.call(meRoutes.erase);
  world.paymentService.behave();
  await wait(world, MINUTE);

  expect(await readStatementSubjects(manager)).toEqual(['Заказ № —', 'Заказ № —']);
});
