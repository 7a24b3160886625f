import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { MINUTE } from '@samobranka/core/rules/time';
import { paymentFigures } from '@samobranka/server/modules/payments/payment-figures';
import { expect, test } from 'vitest';
import { readBill } from '../../support/bills';
import { runOps } from '../../support/ops';
import { pay, startPayment } from '../../support/payments';
import { atCounter, payingWorld, read, spoil, wait } from '../../support/counter';

const world = await payingWorld();
const service = world.paymentService;
const refundOf = ({ id }) => ({ params: { id }, body: { reason: 'Суп был холодным' } });

test('a cancelled order returns the whole charge and exactly its points', async () => {
  const { guest, order, balance, ledger, orderStates } = await atCounter(world, { points: 800 });
  const payment = await pay(world, guest, order, { pointsUsed: 300, tip: 10_000 });
  expect(payment).toMatchObject({ total: 80_000, pointsEarned: 35 });

  await guest.call(preorderRoutes.cancel, { params: { id: order.id } });
  expect(await balance()).toMatchObject({ balance: 800, spendable: 800 });
  await world.runJobs();

  expect(service.ledger.payments(payment.id)[0].refunds).toMatchObject([{ amount: 80_000 }]);
  expect(await read(guest, payment)).toMatchObject({ state: 'refunded' });
  expect(await orderStates()).toEqual(['refunded']);
  expect(await ledger()).toEqual(['earn 800', 'spend -300', 'earn 35', 'refund 300', 'refund -35']);
});

test('an order paid with points is refunded without the service', async () => {
  const counter = await atCounter(world, { roubles: 500, points: 800, maxPointsPct: 100 });
  await service.setMode('unreachable');
  await startPayment(counter.guest, counter.order, { pointsUsed: 500 });

  await counter.guest.call(preorderRoutes.cancel, { params: { id: counter.order.id } });
  await world.runJobs();

  expect(await counter.orderStates()).toEqual(['refunded']);
  expect(await counter.balance()).toMatchObject({ balance: 800 });
});

test("an order's points can be spent once staff accept it", async () => {
  const { guest, manager, order, balance } = await atCounter(world);
  await pay(world, guest, order);
  expect(await balance()).toMatchObject({ balance: 50, pending: 50, spendable: 0 });

  await manager.call(preorderRoutes.accept, { params: { id: order.id } });
  await manager.call(preorderRoutes.ready, { params: { id: order.id } });
  expect(await balance()).toMatchObject({ balance: 50, pending: 0, spendable: 50 });
});

test("a manager's refund, pressed twice at once, returns the money once and leaves the bill paid", async () => {
  const { guest, manager, newBill, ledger } = await atCounter(world);
  const bill = await newBill(1000);
  const payment = await pay(world, guest, bill, { tip: 10_000 });

  const replies = await Promise.all(
    [1, 2].map(() => manager.call(paymentRoutes.refund, refundOf(payment))),
  );
  await world.runJobs();

  expect(replies[0]).toMatchObject({
    refund: { cause: 'manager', reason: 'Суп был холодным' },
    refundedByName: 'Марина',
    tipStaffName: 'Марина',
    payerName: 'Анна',
  });
  expect(service.ledger.charged(payment.id)).toBe(0);
  expect(await ledger()).toEqual(['earn 50', 'refund -50']);
  expect(await readBill(guest, bill)).toMatchObject({ state: 'paid', settled: 100_000 });
});

test("a manager cannot refund another venue's payment, an unfinished one, or an order in the queue", async () => {
  const { guest, manager, order, newBill } = await atCounter(world);
  const unfinished = await startPayment(guest, await newBill(1000));
  const queued = await pay(world, guest, order);
  const { dinner: foreign } = await atCounter(world, { points: 50 });

  const refusals = await Promise.all(
    [foreign, unfinished, queued].map((payment) =>
      manager.refusal(paymentRoutes.refund, refundOf(payment)),
    ),
  );

  expect(refusals.map(({ code }) => code)).toEqual(['not_found', 'not_found', 'order_in_queue']);
});

test('refunding points that were already spent leaves a debt, and nothing to spend', async () => {
  const { venue, guest, manager, dinner, order, newBill, balance } = await atCounter(world, {
    points: 300,
  });
  await pay(world, guest, await newBill(1000), { pointsUsed: 300 });
  await manager.call(paymentRoutes.refund, refundOf(dinner));

  expect(await balance()).toMatchObject({ balance: -265, spendable: 0 });
  expect((await guest.call(checkoutRoutes.quote, { body: { target: order } })).maxPoints).toBe(0);

  const page = (cursor?: string) =>
    guest.call(loyaltyRoutes.entries, {
      params: { venueId: venue.id },
      query: { limit: 3, cursor },
    });
  const first = await page();
  expect(first.items.map(({ delta }) => delta)).toEqual([-300, 35, -300]);
  expect(await page(first.nextCursor)).toMatchObject({ items: [{ delta: 300 }], nextCursor: null });
});

test('a refund whose reply is lost is not made twice', async () => {
  const { guest, manager, dinner } = await atCounter(world, { points: 50 });
  spoil(world, 'refund', { acts: true, answer: 'lost' });
  await manager.call(paymentRoutes.refund, refundOf(dinner));
  await world.runJobs();
  expect(await read(guest, dinner)).toMatchObject({
    state: 'captured',
    refund: { state: 'pending' },
  });

  service.behave();
  await wait(world, MINUTE);

  expect((await read(guest, dinner)).state).toBe('refunded');
  expect(service.ledger.payments(dinner.id)[0].refunds).toHaveLength(1);
});

test('a refund refused three times waits for the operator, who retries it', async () => {
  const { guest, manager, dinner } = await atCounter(world, { points: 50 });
  service.behave({ refundStatus: () => 'canceled' });
  await manager.call(paymentRoutes.refund, refundOf(dinner));
  for (let minutes = 0; minutes < 5; minutes++) await wait(world, MINUTE);

  expect(service.ledger.payments(dinner.id)[0].refunds).toHaveLength(3);
  expect(await paymentFigures(world)).toMatchObject({ failedRefunds: 1, pendingRefunds: 0 });
  const [listed, found, history] = await Promise.all([
    runOps(world, 'payments', 'refunds'),
    runOps(world, 'payments', 'find', guest.phone),
    runOps(world, 'payments', 'history', dinner.id),
  ]);
  expect(listed.stdout).toMatch(new RegExp(`^${dinner.id} .* refund failed general_decline$`));
  expect(found.stdout).toBe(listed.stdout);
  expect(history.stdout).toMatch(
    /created\n.*authorised.*\n.*captured.*\n.*Суп был холодным.*\n.*refund failed/,
  );

  service.behave();
  expect((await runOps(world, 'payments', 'retry', dinner.id)).exitCode).toBe(0);
  await world.runJobs();
  expect(service.ledger.charged(dinner.id)).toBe(0);
});

test('the figures give the age of the oldest unresolved payment', async () => {
  const { guest, order } = await atCounter(world);
  await startPayment(guest, order);
  world.clock.advance(2 * MINUTE);

  expect(await paymentFigures(world)).toMatchObject({ oldestUnresolvedSeconds: 120 });
});

test("a venue's payments are listed by its own calendar", async () => {
  world.clock.set('2027-03-12T14:00:00Z');
  const { manager } = await atCounter(world, { points: 50, timeZone: 'Asia/Vladivostok' });
  const on = async (day: string) =>
    (await manager.call(paymentRoutes.ofVenue, { query: { from: day, to: day } })).items.length;

  expect([await on('2027-03-12'), await on('2027-03-13')]).toEqual([0, 1]);
});
