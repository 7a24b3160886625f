import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { reportRoutes } from '@samobranka/core/contract/reports';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { joinBill, openBill, takeCash, wholeBill } from '../support/bills';
import { atCounter } from '../support/counter';
import { runOps } from '../support/ops';
import { pay, startPayment } from '../support/payments';
import { addGuest, addManager, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** Two payments either side of Vladivostok's midnight, some cash, and a refund in the next week. */
async function busyVenue({ table = '7', waiterName = 'Олег', reason = 'Ошибка в счёте' } = {}) {
  const venue = await addVenue(world, { timeZone: 'Asia/Vladivostok' });
  const waiter = await addStaff(world, venue, { displayName: waiterName });
  const manager = await addManager(world, venue);
  const guest = await addGuest(world);

  world.clock.set('2027-03-12T13:59:59Z');
  const first = await joinBill(guest, await openBill(manager, [['Ужин', 2000.5]], '1'));
  await pay(world, guest, wholeBill(first), { tip: 10_000 });

  world.clock.set('2027-03-12T14:00:00Z');
  const second = await joinBill(guest, await openBill(waiter, [['Ужин', 1500]], table));
  await takeCash(waiter, second, 50_000);
  const refunded = await pay(world, guest, wholeBill(second), { tip: 5_025, pointsUsed: 100 });

  world.clock.set('2027-03-16T02:00:00Z');
  await manager.call(paymentRoutes.refund, { params: { id: refunded.id }, body: { reason } });
  const unpaid = await joinBill(guest, await openBill(waiter, [['Чай', 300]]));
  await startPayment(guest, wholeBill(unpaid));
  return { venue, waiter, manager };
}

const withoutIds = (csv) =>
  csv
    .trim()
    .split('\r\n')
    .map((line) => line.replace(/;[^;]*$/, ''));

test("takings fall on the venue's own days, and a refund on the day that it was made", async () => {
  const { manager, waiter } = await busyVenue();

  const query = { from: '2027-03-12', to: '2027-03-16' };
  expect(await manager.call(reportRoutes.takings, { query })).toEqual({
    takings: 250_050,
    card: 200_050,
    cash: 50_000,
    terminal: 0,
    tips: 10_000,
    refunded: 95_025,
    payout: 210_050,
    pointsGiven: 100,
    pointsSpent: 0,
    tipsByStaff: [{ id: manager.id, name: 'Марина', tips: 10_000 }],
    days: [
      { date: '2027-03-12', takings: 200_050, tips: 10_000 },
      { date: '2027-03-13', takings: 140_000, tips: 5_025 },
      { date: '2027-03-14', takings: 0, tips: 0 },
      { date: '2027-03-15', takings: 0, tips: 0 },
      { date: '2027-03-16', takings: -90_000, tips: -5_025 },
    ],
  });

  world.clock.set('2027-03-13T13:00:00Z');
  expect(await waiter.call(reportRoutes.today)).toEqual({ takings: 140_000, tips: 5_025 });
});

test('the statement adds up to the kopeck, and is the same from the app and from ops', async () => {
  await busyVenue();
  const { venue, manager } = await busyVenue();
  const response = await manager.send(reportRoutes.statement, { query: MARCH });
  const csv = Buffer.from(await response.arrayBuffer()).toString();

  expect(csv[0]).toBe('\ufeff');
  expect(withoutIds(csv)).toEqual([
    'Дата и время;Операция;За что;По меню, ₽;Баллами, ₽;В заведении, ₽;В приложении, ₽;Чаевые, ₽;К выплате, ₽;Начислено баллов;Примечание',
    '12.03.2027 23:59;Оплата;Стол 1;2000,50;0;0;2000,50;100;2100,50;100;Чаевые: Марина',
    '13.03.2027 00:00;Наличные;Стол 7;500;0;500;0;0;0;0;Сотрудник: Олег',
    '13.03.2027 00:00;Оплата;Стол 7;1000;100;0;900;50,25;950,25;45;Чаевые: Олег',
    '16.03.2027 12:00;Возврат;Стол 7;-1000;-100;0;-900;-50,25;-950,25;-45;Чаевые: Олег. Сотрудник: Марина. Причина: Ошибка в счёте',
    'Итого;;;2500,50;0;500;2000,50;100;2100,50;100;',
  ]);

  const file = join(tmpdir(), `${venue.id}.csv`);
  await runOps(world, 'statement', venue.id, MARCH.from, MARCH.to, '--out', file);
  expect(await readFile(file, 'utf8')).toBe(csv);
});

test('what people typed cannot become a formula, a date or another cell', async () => {
  const { manager } = await busyVenue({ table: '1-2', waiterName: '=1+1', reason: '";=SUM(A1)' });
  const lines = withoutIds(await manager.call(reportRoutes.statement, { query: MARCH }));

  expect(lines[4]).toContain(';Стол 1-2;');
  expect(lines[4]).toMatch(/;"Чаевые: =1\+1\. Сотрудник: Марина\. Причина: "";=SUM\(A1\)"$/);
});

test.each([
  { from: '2027-03-12', to: '2027-03-11' },
  { from: '2025-01-01', to: '2027-03-12' },
  { from: '12.03.2027', to: '2027-03-12' },
])('refuses to chart $from to $to', async (query) => {
  const manager = await addManager(world, await addVenue(world));
  expect(await manager.refusal(reportRoutes.takings, { query })).toMatchObject({ status: 400 });
});

test('a statement of two weeks makes as many queries as a statement of one day', async () => {
  const { manager } = await busyVenue();
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  async function countQueries(query) {
    querySpy.mockClear();
    await manager.call(reportRoutes.statement, { query });
    return querySpy.mock.calls.length;
  }

  const expected = await countQueries({ from: '2027-03-12', to: '2027-03-12' });

  expect(await countQueries(MARCH)).toBe(expected);
});

test("an order that reuses a bill's id is listed as an order", async () => {
  const { guest, manager, order, newBill } = await atCounter(world);
  const bill = await newBill(500);
  await pay(world, guest, { ...order, id: bill.id });

  const [, line] = withoutIds(await manager.call(reportRoutes.statement, { query: MARCH }));

  expect(line).toContain(';Заказ № 1;');
});
